import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { bestPageId, type Hit } from '../../lib/features/search/searchIndex';
import { strings } from '../../lib/i18n';
import { CoverPicture } from '../library/CoverPicture';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Snippet } from './Snippet';

type Props = Hit & { terms: string[] };

export const HitRow = memo(function HitRow({ summary, pages, terms }: Props): ReactNode {
  const { secondary } = usePalette();
  const { id, title, pageCount, updatedAt } = summary;
  const page = bestPageId(pages, terms);
  const params = page ? { id, page, find: terms.join(' ') } : { id };
  return (
    <Card>
      <Touchable
        onPress={() => router.navigate({ pathname: '/document/[id]', params })}
        style={[layout.row, styles.row]}
      >
        <CoverPicture summary={summary} />
        <View style={layout.fill}>
          <Text weight={600} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="secondary">
            {strings.library.details(pageCount, updatedAt)}
          </Text>
          {page && <Snippet documentId={id} pageId={page} terms={terms} />}
        </View>
        <Icon name="chevron-right" size={18} colour={secondary} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({ row: { padding: 12 } });
