import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

type Props = { uri: string; fit: ImageContentFit; label?: string };

/** Fills its parent and leaves no copy on disk. It loads at once, while its address still holds. */
export function UncachedImage({ uri, fit, label = '' }: Props): ReactNode {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="none"
      loading="eager"
      contentFit={fit}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
});
