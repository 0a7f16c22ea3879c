import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Listing } from '../lib/features/documents/catalogue';
import { DocumentLockedError } from '../lib/features/documents/errors';
import type { DocumentDetails, ScanDocument } from '../lib/features/documents/types';

export function useListing(): UseQueryResult<Listing> {
  const { library } = useServices();
  // An unchanged summary is the same object already, so there is nothing to compare.
  return useQuery({ queryKey: ['library'], queryFn: library.list, structuralSharing: false });
}

export function useDocumentDetails(id: string): UseQueryResult<DocumentDetails> {
  const { library } = useServices();
  return useQuery({
    queryKey: ['document', id, 'details'],
    queryFn: () => library.details(id),
    gcTime: 0,
  });
}

/** Null while the document is locked. Each screen reads its own copy, which leaves memory with it. */
export function useDocument(id: string): UseQueryResult<ScanDocument | null> {
  const { library } = useServices();
  const client = useQueryClient();
  const reader = useId();
  useEffect(
    () => () => client.removeQueries({ queryKey: ['document', id, reader] }),
    [client, id, reader],
  );
  return useQuery({
    queryKey: ['document', id, reader],
    queryFn: () =>
      library
        .open(id)
        .load()
        .catch((error: unknown) => {
          if (error instanceof DocumentLockedError) return null;
          throw error;
        }),
    gcTime: 0,
  });
}
