import type { GreyRaster } from '../image/raster';
import type { InkMask } from './ink';

// In letter heights.
const SHORTEST_RULE = 4;
const THICKEST_RULE = 0.35;

/** The pixels of rules that run in steps of `along` through the mask; `across` steps off them. */
function findRules({ data }: InkMask, along: number, across: number, letter: number): number[] {
  const found: number[] = [];
  const [shortest, thickest] = [SHORTEST_RULE * letter, THICKEST_RULE * letter];
  for (let start = data.indexOf(1); start >= 0; start = data.indexOf(1, start + 1)) {
    if (start >= along && data[start - along]) continue;
    let end = start;
    while (end < data.length && data[end]) end += along;
    if ((end - start) / along < shortest) continue;

    for (let at = start; at < end; at += along) {
      let [before, after] = [1, 1];
      while (before < shortest && data[at - before * across]) before++;
      while (after < shortest && data[at + after * across]) after++;
      // Where the ink is thicker, the rule is crossed: by a letter, which stays, or by a rule.
      const thickness = before + after - 1;
      if (thickness > thickest && thickness < shortest) continue;
      if (thickness > thickest) before = after = 1;
      for (let i = -before; i <= after; i++) found.push(at + i * across);
    }
  }
  return found;
}

/** Rubs underlines and the lines of tables and forms out of a level picture and of its mask. */
export function eraseRules(picture: GreyRaster, ink: InkMask, letterHeight: number): void {
  const level = findRules(ink, 1, ink.width, letterHeight);
  const upright = findRules(ink, ink.width, 1, letterHeight);
  for (const at of level.concat(upright)) {
    picture.data[at] = 255;
    ink.data[at] = 0;
  }
}
