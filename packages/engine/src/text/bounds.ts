/** Pixels. `right` and `bottom` are just outside. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function widthOf({ left, right }: Bounds): number {
  return right - left;
}

export function heightOf({ top, bottom }: Bounds): number {
  return bottom - top;
}

export function areaOf(bounds: Bounds): number {
  return widthOf(bounds) * heightOf(bounds);
}

/** Halfway across. */
export function centreOf({ left, right }: Pick<Bounds, 'left' | 'right'>): number {
  return (left + right) / 2;
}

/** Halfway down. */
export function middleOf({ top, bottom }: Bounds): number {
  return (top + bottom) / 2;
}

/** How many columns two shapes share. Negative for the gap between them. */
export function sharedWidth(a: Bounds, b: Bounds): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function sharedHeight(a: Bounds, b: Bounds): number {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
}

export function enclose(parts: Bounds[]): Bounds {
  const whole = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const part of parts) extend(whole, part);
  return whole;
}

export function extend(whole: Bounds, part: Bounds): void {
  whole.left = Math.min(whole.left, part.left);
  whole.top = Math.min(whole.top, part.top);
  whole.right = Math.max(whole.right, part.right);
  whole.bottom = Math.max(whole.bottom, part.bottom);
}

/** Finds quickly the items within `reach` above or below a shape, and a few more. */
export function indexByRow<Item extends Bounds>(
  items: Item[],
  reach: number,
): (shape: Bounds) => Item[] {
  const rows: Item[][] = [];
  const rowAt = (y: number): number => Math.max(0, Math.floor(y / reach));
  for (const item of items) {
    for (let row = rowAt(item.top); row <= rowAt(item.bottom); row++) (rows[row] ??= []).push(item);
  }
  return ({ top, bottom }) => [
    ...new Set(rows.slice(rowAt(top - reach), rowAt(bottom + reach) + 1).flat()),
  ];
}
