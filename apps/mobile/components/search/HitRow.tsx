import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { bestPages, type Hit } from '../../lib/features/search/searchIndex';
import { strings } from '../../lib/i18n';
import { CoverPicture } from '../library/CoverPicture';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FoundPages } from './FoundPages';
import { Snippet } from './Snippet';

type Props = Hit & { terms: string[] };

export const HitRow = memo(function HitRow({ summary, pages, terms }: Props): ReactNode {
  const { secondary } = usePalette();
  const { id, title, pageCount, updatedAt } = summary;
  const found = bestPages(pages, terms);
  const best = found.at(0)?.id;
  const open = (page?: string): void =>
    router.navigate({
      pathname: '/document/[id]',
      params: page ? { id, page, find: terms.join(' ') } : { id },
    });
  return (
    <Card>
      <Touchable onPress={() => open(best)} style={[layout.row, styles.row]}>
        <CoverPicture summary={summary} />
        <View style={layout.fill}>
          <Text weight={600} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="secondary">
            {strings.library.details(pageCount, updatedAt)}
          </Text>
          {best && <Snippet documentId={id} pageId={best} terms={terms} />}
        </View>
        <Icon name="chevron-right" size={18} colour={secondary} />
      </Touchable>
      {found.length > 1 && <FoundPages pages={found} onOpen={open} />}
    </Card>
  );
});

const styles = StyleSheet.create({ row: { padding: 12 } });
