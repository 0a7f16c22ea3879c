import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePrompts } from '../../context/PromptsContext';
import { useSignatureActions } from '../../hooks/useSignatures';
import { useTask } from '../../hooks/useTask';
import { INKS } from '../../lib/features/markup/colours';
import { inkDrawing, type InkPoint } from '../../lib/features/markup/ink';
import type { Signature } from '../../lib/features/markup/signatures';
import { strings } from '../../lib/i18n';
import { ColourDots } from '../markup/ColourDots';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { InkPad } from './InkPad';

type Props = { onSaved: (signature: Signature) => void; onClose: () => void };

const words = strings.markup.pad;

/** Where a new signature is drawn. */
export function PadSheet({ onSaved, onClose }: Props): ReactNode {
  const { create } = useSignatureActions();
  const { confirm } = usePrompts();
  const { run, busy } = useTask();
  const [strokes, setStrokes] = useState<InkPoint[][]>([]);
  const [colour, setColour] = useState<string>(INKS.black);
  const empty = strokes.length === 0;

  async function close(): Promise<void> {
    if (empty || (await confirm({ ...words.discard, destructive: true }))) onClose();
  }

  return (
    <Sheet
      title={strings.markup.signatures.add}
      onClose={() => void close()}
      footer={
        <Button
          icon="check"
          tone="sign"
          label={words.save}
          busy={busy}
          disabled={empty}
          onPress={() => run(() => create(inkDrawing(strokes), colour).then(onSaved))}
        />
      }
    >
      <InkPad
        strokes={strokes}
        colour={colour}
        onStroke={(stroke) => setStrokes((all) => [...all, stroke])}
      />
      <View style={styles.controls}>
        <ColourDots
          label={words.ink}
          colours={INKS}
          chosen={colour}
          tone="sign"
          onChoose={setColour}
        />
        <View style={layout.fill} />
        <Chip
          icon="undo"
          label={strings.common.undo}
          disabled={empty}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
        <Chip icon="eraser" label={words.clear} disabled={empty} onPress={() => setStrokes([])} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
