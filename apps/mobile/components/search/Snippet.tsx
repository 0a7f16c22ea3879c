import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { useSnippet } from '../../hooks/useSearch';
import { typeScale } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';

type Props = { documentId: string; pageId: string; terms: string[] };

const LINES = 2;

export function Snippet({ documentId, pageId, terms }: Props): ReactNode {
  const marked = { backgroundColor: usePalette().tones.text.border };
  return (
    <Text variant="detail" tone="secondary" numberOfLines={LINES} style={styles.snippet}>
      {useSnippet(documentId, pageId, terms).map(({ text, found }, index) =>
        found ? (
          <Text key={index} variant="detail" weight={600} style={marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

// The room is kept while the page's words load, so that the list does not jump.
const styles = StyleSheet.create({
  snippet: { minHeight: LINES * typeScale.detail.lineHeight, marginTop: 4 },
});
