import { useNetworkState } from 'expo-network';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { JobRow } from '../../components/fax/JobRow';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { layout } from '../../components/ui/layout';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { TopHeader } from '../../components/ui/TopHeader';
import { useServices } from '../../context/ServicesContext';
import { useListing } from '../../hooks/useDocuments';
import { useOutbox } from '../../hooks/useOutbox';
import { useStoredValue } from '../../hooks/useStoredValue';
import { strings } from '../../lib/i18n';

const { history: words, noServer } = strings.fax;

export default function FaxesRoute(): ReactNode {
  const { serverUrl } = useServices();
  const { data: jobs, error, isPending, refetch } = useStoredValue(useOutbox().jobs);
  const documents = useListing().data?.documents;
  const titles = useMemo(
    () => new Map(documents?.map(({ id, title }) => [id, title])),
    [documents],
  );
  const offline = useNetworkState().isConnected === false;
  return (
    <Screen>
      <TopHeader title={words.title} count={jobs?.length} />
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {jobs && (
        <FlatList
          data={[...jobs].reverse()}
          windowSize={5}
          contentContainerStyle={[layout.column, styles.list]}
          ListHeaderComponent={
            serverUrl ? null : <Banner tone="warning" message={noServer.message} />
          }
          ListEmptyComponent={
            <EmptyState icon="fax" tone="fax" title={words.empty} message={words.emptyMessage}>
              <Button tone="fax" label={words.toLibrary} onPress={() => router.navigate('/')} />
            </EmptyState>
          }
          renderItem={({ item }) => (
            <JobRow job={item} title={titles.get(item.documentId)} offline={offline} />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
