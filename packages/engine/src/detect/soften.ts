/** Blurs in place with weights 1, 2, 1 each way. */
export function soften(plane: Float32Array, width: number): void {
  for (let start = 0; start < plane.length; start += width) {
    let before = plane[start];
    for (let i = start; i < start + width - 1; i++) {
      const here = plane[i];
      plane[i] = (before + 2 * here + plane[i + 1]) / 4;
      before = here;
    }
  }
  const above = plane.slice(0, width);
  for (let start = 0; start < plane.length - width; start += width) {
    for (let x = 0; x < width; x++) {
      const here = plane[start + x];
      plane[start + x] = (above[x] + 2 * here + plane[start + x + width]) / 4;
      above[x] = here;
    }
  }
}
