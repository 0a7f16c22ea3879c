/** Blurs in place with weights 1, 2, 1 each way. */
export function soften(plane: Int16Array, width: number): void {
  const above = plane.slice(0, width);
  for (let start = 0; start < plane.length; start += width) {
    const below = Math.min(start + width, plane.length - width);
    let here = above[0] + 2 * plane[start] + plane[below];
    let before = here;
    above[0] = plane[start];
    for (let x = 1; x < width; x++) {
      const level = plane[start + x];
      const next = above[x] + 2 * level + plane[below + x];
      above[x] = level;
      plane[start + x - 1] = (before + 2 * here + next + 8) >> 4;
      before = here;
      here = next;
    }
    plane[start + width - 1] = (before + 3 * here + 8) >> 4;
  }
}
