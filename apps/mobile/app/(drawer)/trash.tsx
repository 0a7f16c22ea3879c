import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { TrashRow } from '../../components/library/TrashRow';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { layout } from '../../components/ui/layout';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { TopHeader } from '../../components/ui/TopHeader';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useListing } from '../../hooks/useDocuments';
import { useTask } from '../../hooks/useTask';
import { TRASH_DAYS } from '../../lib/features/documents/trash';
import { trashedDocuments } from '../../lib/features/library/browse';
import { strings } from '../../lib/i18n';

const words = strings.library.trash;

export default function TrashRoute(): ReactNode {
  const { data, error, isPending, refetch } = useListing();
  const trashed = useMemo(() => trashedDocuments(data?.documents ?? []), [data]);
  const { restore, destroy } = useDocumentActions();
  const { run, busy } = useTask();
  const rule = words.rule(TRASH_DAYS);
  const any = trashed.length > 0;
  return (
    <Screen>
      <TopHeader
        title={words.title}
        count={trashed.length}
        actions={
          any && (
            <Button
              variant="quiet"
              tone="danger"
              label={words.emptyAction}
              disabled={busy}
              onPress={() => run(() => destroy(trashed))}
            />
          )
        }
      />
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {data && (
        <FlatList
          data={trashed}
          windowSize={5}
          contentContainerStyle={[layout.column, styles.list]}
          ListHeaderComponent={any ? <Banner tone="neutral" message={rule} /> : null}
          ListEmptyComponent={
            <EmptyState
              icon="trash-can-outline"
              tone="neutral"
              title={words.empty}
              message={rule}
            />
          }
          renderItem={({ item }) => (
            <TrashRow
              summary={item}
              onRestore={() => run(() => restore([item.id]))}
              onDelete={() => run(() => destroy([item]))}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
