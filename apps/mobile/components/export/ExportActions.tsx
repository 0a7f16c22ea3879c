import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoAccess } from '../../hooks/usePhotoAccess';
import { strings } from '../../lib/i18n';
import type { Outlet } from '../../lib/platform/outlets/types';
import { Button } from '../ui/Button';

const words = strings.export;

type Props = { printing: boolean; disabled: boolean; onStart: (outlet: Outlet) => void };

export function ExportActions({ printing, disabled, onStart }: Props): ReactNode {
  const photos = usePhotoAccess();
  const print = {
    label: words.print,
    icon: 'printer-outline',
    disabled,
    onPress: () => onStart('print'),
  } as const;
  if (printing) return <Button {...print} tone="print" />;
  return (
    <>
      <Button
        label={words.share}
        icon="share-variant-outline"
        disabled={disabled}
        onPress={() => onStart('share')}
      />
      <View style={styles.others}>
        <Button
          variant="outline"
          label={photos ? words.saveToPhotos : words.download}
          icon={photos ? 'image-outline' : 'tray-arrow-down'}
          disabled={disabled || photos?.denied}
          onPress={() => onStart('save')}
          style={styles.other}
        />
        <Button {...print} variant="outline" style={styles.other} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  other: { flexGrow: 1, paddingVertical: 8 },
});
