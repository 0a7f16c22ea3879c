import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useSearch } from '../../hooks/useSearch';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import type { Hit } from '../../lib/features/search/searchIndex';
import { strings } from '../../lib/i18n';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { LiveText } from '../ui/LiveText';
import { HitRow } from './HitRow';

type Props = { documents: DocumentSummary[]; query: string };

const words = strings.library;

export function SearchResults({ documents, query }: Props): ReactNode {
  const { terms, hits, partial } = useSearch(documents, query);
  const list = useRef<FlatList<Hit>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [terms]);

  const results = words.results(hits.length);
  const count = partial ? strings.recognition.searching(results) : results;
  return (
    <FlatList
      ref={list}
      data={hits}
      keyExtractor={({ summary }) => summary.id}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.column}
      ListHeaderComponent={
        <LiveText variant="label" tone="secondary">
          {terms.length > 0 ? count : strings.common.documents(hits.length)}
        </LiveText>
      }
      ListEmptyComponent={
        partial ? null : (
          <EmptyState
            icon="text-search"
            tone="neutral"
            title={words.noResults}
            message={words.noResultsAdvice}
          />
        )
      }
      renderItem={({ item }) => <HitRow {...item} terms={terms} />}
    />
  );
}
