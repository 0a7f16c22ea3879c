import { useCallback, useState } from 'react';

/**
 * The index of the page in view. It goes to the page that is named or that was just added,
 * and otherwise follows its own page through a reorder.
 */
export function useCurrentPage(order: string[], named = ''): [number, (index: number) => void] {
  const [seen, setSeen] = useState({ order, named, index: Math.max(0, order.indexOf(named)) });

  let index = Math.min(seen.index, order.length - 1);
  if (seen.order !== order || seen.named !== named) {
    const known = new Set(seen.order);
    const arrived = named && named !== seen.named ? named : order.find((id) => !known.has(id));
    const found = order.indexOf(arrived ?? seen.order[seen.index]);
    if (found >= 0) index = found;
    setSeen({ order, named, index });
  }

  const turnTo = useCallback(
    (next: number) => setSeen((before) => ({ ...before, index: next })),
    [],
  );
  return [index, turnTo];
}
