import { useState } from 'react';

/** The index of the page in view. It follows its page through a reorder, and goes to a page that was just added. */
export function useCurrentPage(
  order: string[],
  firstId?: string,
): [number, (index: number) => void] {
  const [index, setIndex] = useState(() => Math.max(0, order.indexOf(firstId ?? '')));
  const [known, setKnown] = useState(order);
  if (known === order) return [index, setIndex];

  const before = new Set(known);
  const followed = order.indexOf(order.find((id) => !before.has(id)) ?? known[index]);
  const next = followed >= 0 ? followed : Math.min(index, order.length - 1);
  setKnown(order);
  setIndex(next);
  return [next, setIndex];
}
