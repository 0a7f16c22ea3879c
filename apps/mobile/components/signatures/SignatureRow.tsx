import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { useSignatureActions, useSignatureUri } from '../../hooks/useSignatures';
import { useTask } from '../../hooks/useTask';
import type { Signature } from '../../lib/features/markup/signatures';
import { strings } from '../../lib/i18n';
import { fixedColours, radii } from '../../lib/theme/tokens';
import { UncachedImage } from '../page/UncachedImage';
import { IconButton } from '../ui/IconButton';
import { RowCard } from '../ui/RowCard';

type Props = { signature: Signature; onPress?: () => void };

export function SignatureRow({ signature, onPress }: Props): ReactNode {
  const { hairline } = usePalette();
  const uri = useSignatureUri(signature);
  const { manage } = useSignatureActions();
  const { run } = useTask();
  return (
    <RowCard
      title={signature.name}
      detail={format(signature.createdAt, 'd MMM yyyy')}
      onPress={onPress}
      leading={
        <View style={[styles.paper, { borderColor: hairline }]}>
          {uri && <UncachedImage uri={uri} fit="contain" />}
        </View>
      }
      actions={
        <IconButton
          icon="dots-vertical"
          tone="neutral"
          label={strings.markup.signatures.options(signature.name)}
          onPress={() => run(() => manage(signature))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '48%',
    maxWidth: 180,
    height: 68,
    padding: 8,
    borderWidth: 1,
    borderRadius: radii.chip,
    backgroundColor: fixedColours.paper,
  },
});
