import { useCallback, useMemo, useState } from 'react';

export interface Selection<Item> {
  /** In the order they were picked, without any that have gone since. */
  items: Item[];
  ids: ReadonlySet<string>;
  isAll: boolean;
  toggle: (id: string) => void;
  toggleAll: () => void;
  clear: () => void;
}

export function useSelection<Item extends { id: string }>(all: Item[]): Selection<Item> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  return useMemo(() => {
    const picked = new Map(all.filter(({ id }) => ids.has(id)).map((item) => [item.id, item]));
    const isAll = picked.size === all.length;
    return {
      items: [...ids].flatMap((id) => picked.get(id) ?? []),
      ids,
      isAll,
      toggle,
      toggleAll: () => setIds(new Set(isAll ? [] : all.map(({ id }) => id))),
      clear: () => setIds(new Set()),
    };
  }, [all, ids, toggle]);
}
