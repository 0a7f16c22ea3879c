import type { Word } from '@flatleaf/engine/model/words';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCovered } from '../context/CoveredContext';
import { useServices } from '../context/ServicesContext';
import { readWords } from '../lib/features/documents/pageText';
import type { Page } from '../lib/features/documents/types';

/** A page's words, without the redacted ones. There is no data while the page is unread. */
export function usePageWords(page: Page): UseQueryResult<Word[]> {
  const { library } = useServices();
  const covered = useCovered();
  return useQuery({
    // A text file never changes, so saving one page does not make the others load again.
    queryKey: ['words', page.textPath, page.marks.filter(({ kind }) => kind === 'redaction')],
    queryFn: () => readWords(library.open(page.documentId), page),
    enabled: page.textPath !== null && !covered,
    gcTime: 0,
  });
}
