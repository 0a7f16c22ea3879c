import { useLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';

import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { useSignatures } from '../../hooks/useSignatures';
import { useTask } from '../../hooks/useTask';
import type { Signature } from '../../lib/features/markup/signatures';
import {
  REDACTION,
  signatureStamp,
  type Stamp,
  textProblem,
  textStamp,
  TICK,
  writtenDate,
} from '../../lib/features/markup/stamps';
import { strings } from '../../lib/i18n';
import { PadSheet } from '../signatures/PadSheet';
import { SignatureList } from '../signatures/SignatureList';
import { ActionBar, type BarAction } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

type Props = { disabled: boolean; onStamp: (stamp: Stamp) => void };

const { sign: words, signatures } = strings.markup;

/** Everything that can be put on a page. */
export function StampBar({ disabled, onStamp }: Props): ReactNode {
  const { engine } = useServices();
  const { ask } = usePrompts();
  const { run } = useTask();
  const [{ languageTag }] = useLocales();
  const hasNone = useSignatures().data?.length === 0;
  const [sheet, setSheet] = useState<'list' | 'pad' | null>(null);
  const close = (): void => setSheet(null);

  function sign(signature: Signature): void {
    close();
    onStamp(signatureStamp(signature));
  }
  async function write(text: string | null): Promise<void> {
    if (text !== null) onStamp(await textStamp(engine, text));
  }

  const actions: BarAction[] = [
    { label: words.signature, icon: 'draw', onPress: () => setSheet(hasNone ? 'pad' : 'list') },
    {
      label: words.text,
      icon: 'format-text',
      onPress: () => run(() => ask({ ...words.addText, validate: textProblem }).then(write)),
    },
    {
      label: words.date,
      icon: 'calendar-today',
      onPress: () => run(() => write(writtenDate(new Date(), languageTag))),
    },
    { label: words.tick, icon: 'check-bold', onPress: () => onStamp(TICK) },
    {
      label: words.redact,
      icon: 'eye-off-outline',
      tone: 'neutral',
      onPress: () => onStamp(REDACTION),
    },
  ];
  return (
    <>
      <ActionBar
        label={words.tools}
        actions={actions.map((action) => ({ tone: 'sign', disabled, ...action }))}
      />
      {sheet === 'pad' && <PadSheet onSaved={sign} onClose={close} />}
      {sheet === 'list' && (
        <Sheet
          title={signatures.choose}
          onClose={close}
          footer={
            <Button
              variant="outline"
              icon="plus"
              tone="sign"
              label={signatures.add}
              onPress={() => setSheet('pad')}
            />
          }
        >
          <SignatureList onChoose={sign} />
        </Sheet>
      )}
    </>
  );
}
