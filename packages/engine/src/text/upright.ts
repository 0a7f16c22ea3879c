import { turnBy } from '../geometry/quad';
import type { GreyRaster } from '../image/raster';
import type { Rotation } from '../model/plane';
import { confidenceOf } from './read';
import { cutStrip } from './strips';
import type { LineReader } from './tesseract';
import { findText } from './view';

/** The turn that sets a corrected page upright, or 0 when unsure. */
export async function uprightTurn(
  page: GreyRaster,
  openReader: () => Promise<LineReader>,
): Promise<Rotation> {
  const text = findText(page);
  if (!text) return 0;
  const { picture, phrases, turn } = text.view(text.sideways ? 90 : 0);
  const samples = phrases
    .filter(({ letters }) => letters.length >= 6)
    .sort((a, b) => b.letters.length - a.letters.length)
    .slice(0, 4)
    .map((phrase) => ({ ...phrase, letters: phrase.letters.slice(0, 16), marks: [] }))
    .map((phrase) => cutStrip(picture, [phrase]).picture);
  if (samples.length < 2) return 0;
  const read = await openReader();
  const asIs = confidenceOf(samples.flatMap(read));
  const over = confidenceOf(samples.flatMap((s) => read({ ...s, data: s.data.toReversed() })));
  if (Math.max(asIs, over) < 60 || Math.abs(asIs - over) < 20) return 0;
  return turnBy(turn, asIs > over ? 0 : 180);
}
