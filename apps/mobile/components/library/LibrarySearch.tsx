import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { fold } from '../../lib/features/library/fold';
import { strings } from '../../lib/i18n';
import { EmptyState } from '../ui/EmptyState';
import { HeaderBar } from '../ui/HeaderBar';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { RowCard } from '../ui/RowCard';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { CoverPicture } from './CoverPicture';
import { openDocument } from './openDocument';

type Props = { documents: DocumentSummary[]; onClose: () => void };

const words = strings.library;

export function LibrarySearch({ documents, onClose }: Props): ReactNode {
  const [query, setQuery] = useState('');
  useAndroidBack(onClose);
  const wanted = fold(query.trim());
  const results = documents.filter(({ title }) => fold(title).includes(wanted));
  return (
    <>
      <HeaderBar>
        <IconButton icon="arrow-left" label={strings.common.back} onPress={onClose} />
        <View style={styles.field}>
          <SearchField label={words.searchField} value={query} onChange={setQuery} autoFocus />
        </View>
      </HeaderBar>
      <FlatList
        data={results}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.column}
        ListHeaderComponent={
          <Text aria-live="polite" variant="label" tone="secondary">
            {(wanted ? words.results : strings.common.documents)(results.length)}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon="text-search"
            tone="neutral"
            title={words.noResults}
            message={words.noResultsAdvice}
          />
        }
        renderItem={({ item }) => (
          <RowCard
            leading={<CoverPicture summary={item} />}
            title={item.title}
            detail={words.details(item.pageCount, item.updatedAt)}
            onPress={() => openDocument(item.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, marginRight: 11 } });
