import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { findPage } from '../lib/features/documents/page';
import { readWords } from '../lib/features/documents/pageText';
import type { DocumentSummary } from '../lib/features/documents/summary';
import { snippetOf, termsOf, type SnippetPart } from '../lib/features/search/match';
import { SearchIndex, type Hit } from '../lib/features/search/searchIndex';
import { logFault } from '../lib/platform/log';

interface Search {
  terms: string[];
  hits: Hit[];
  /** Text is still being loaded, so more hits may come. */
  partial: boolean;
}

/** The index is loaded when this mounts, and leaves memory with it. */
export function useSearch(documents: DocumentSummary[], query: string): Search {
  const { library } = useServices();
  const [index] = useState(() => new SearchIndex(library));
  // A new object for each batch that arrives, so that the hits are found again.
  const [{ partial }, setLoading] = useState({ partial: true });
  useEffect(() => {
    const life = new AbortController();
    index
      .follow(documents, life.signal, (left) => setLoading({ partial: left > 0 }))
      .catch(logFault);
    return () => life.abort();
  }, [index, documents]);

  const terms = useMemo(() => termsOf(query), [query]);
  return { terms, hits: index.find(documents, terms), partial };
}

/** The index holds text only as it is searched, so a row on screen reads its page as printed. */
export function useSnippet(id: string, pageId: string, terms: string[]): SnippetPart[] {
  const { library } = useServices();
  const { data: words } = useQuery({
    queryKey: ['document', id, 'words', pageId],
    async queryFn() {
      const door = library.open(id);
      return readWords(door, findPage(await door.load(), pageId));
    },
    gcTime: 0,
  });
  return useMemo(() => snippetOf(words ?? [], terms), [words, terms]);
}
