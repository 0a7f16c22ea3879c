import { useMemo, useState } from 'react';

import { serviceHook } from '../context/ServicesContext';
import type { DocumentSummary } from '../lib/features/documents/summary';
import { foldersOf, keptDocuments, orderSchema, type Order } from '../lib/features/library/browse';
import { createStoredValue } from '../lib/features/storage/storedValue';
import { useListing } from './useDocuments';
import { useStoredValue } from './useStoredValue';

export interface LibraryView {
  loading: boolean;
  error: Error | null;
  retry: () => void;
  unreadable: string[];
  all: DocumentSummary[];
  /** Those in the open folder. */
  shown: DocumentSummary[];
  folders: string[];
  folder: string | null;
  openFolder: (folder: string | null) => void;
  order: Order;
  setOrder: (order: Order) => Promise<unknown>;
}

const useStoredOrder = serviceHook((services) =>
  createStoredValue<Order>(services, 'libraryOrder', orderSchema, 'newest'),
);

export function useLibraryView(): LibraryView {
  const listing = useListing();
  const storedOrder = useStoredOrder();
  const { data: order = 'newest', isPending } = useStoredValue(storedOrder);
  const [opened, openFolder] = useState<string | null>(null);

  const all = useMemo(
    () => keptDocuments(listing.data?.documents ?? [], order),
    [listing.data, order],
  );
  const folders = useMemo(() => foldersOf(all), [all]);
  const folder = folders.find((name) => name === opened) ?? null;
  const shown = useMemo(
    () => (folder === null ? all : all.filter((summary) => summary.folder === folder)),
    [all, folder],
  );

  return {
    loading: listing.isPending || isPending,
    error: listing.error,
    retry: () => void listing.refetch(),
    unreadable: listing.data?.unreadable ?? [],
    all,
    shown,
    folders,
    folder,
    openFolder,
    order,
    setOrder: (next) => storedOrder.update(() => next),
  };
}
