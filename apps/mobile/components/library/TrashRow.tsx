import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysLeft } from '../../lib/features/documents/trash';
import type { TrashedDocument } from '../../lib/features/library/browse';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/RowCard';
import { CoverPicture } from './CoverPicture';

type Props = { summary: TrashedDocument; onRestore: () => void; onDelete: () => void };

const words = strings.library.trash;

export function TrashRow({ summary, onRestore, onDelete }: Props): ReactNode {
  const { title, pageCount, deletedAt } = summary;
  return (
    <RowCard
      leading={<CoverPicture summary={summary} />}
      title={title}
      detail={words.details(pageCount, daysLeft(deletedAt))}
    >
      <View style={styles.actions}>
        <Button
          variant="quiet"
          tone="danger"
          icon="delete-forever-outline"
          label={words.deleteNow}
          aria-label={words.deleteNamed(title)}
          onPress={onDelete}
        />
        <Button
          variant="quiet"
          icon="restore"
          label={words.restore}
          aria-label={words.restoreNamed(title)}
          onPress={onRestore}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    margin: -8,
    marginTop: -12,
  },
});
