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

export function middleOf({ top, bottom }: Bounds): number {
  return (top + bottom) / 2;
}

/** How many rows two shapes share. Negative for the gap between them. */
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
