import { type ReactNode, useState } from 'react';

import { PadSheet } from '../../components/signatures/PadSheet';
import { SignatureList } from '../../components/signatures/SignatureList';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { TopHeader } from '../../components/ui/TopHeader';
import { useSignatures } from '../../hooks/useSignatures';
import { strings } from '../../lib/i18n';

const words = strings.markup.signatures;

export default function SignaturesRoute(): ReactNode {
  const { data } = useSignatures();
  const [drawing, setDrawing] = useState(false);
  const close = (): void => setDrawing(false);
  return (
    <Screen>
      <TopHeader title={words.title} count={data?.length} />
      <ScrollBody
        footer={
          <Button icon="plus" tone="sign" label={words.add} onPress={() => setDrawing(true)} />
        }
      >
        <SignatureList />
      </ScrollBody>
      {drawing && <PadSheet onSaved={close} onClose={close} />}
    </Screen>
  );
}
