import { turnBy } from '../geometry/quad';
import type { GreyRaster } from '../image/raster';
import type { Rotation } from '../model/plane';
import { centreOf, heightOf, middleOf, sharedHeight, widthOf } from './bounds';
import type { Blot } from './ink';
import { bandNear, type Phrase } from './phrases';
import { confidenceOf, skim } from './proofread';
import { sumOf } from './statistics';
import { cutStrip } from './strips';
import type { LineReader } from './tesseract';
import { findText, type View } from './view';

/** 1 for upright, -1 for upside down, 0 for no telling. */
type Verdict = number;

const LETTER_HEIGHT = 14;
const SHORTEST_LINE = 6;
/** Standard deviations. Chance gets so far once in a thousand pages. */
const BEYOND_CHANCE = 3.3;
const SAMPLE_LINES = 6;
const SAMPLE_LETTERS = 16;

function isDot(mark: Blot, { size }: Phrase): boolean {
  const sides = [widthOf(mark), heightOf(mark)];
  return Math.min(...sides) >= 2 && Math.max(...sides) <= 0.45 * size;
}

/** Dots and accents sit over their letter. */
function judgeAccent(mark: Blot, { letters }: Phrase): Verdict {
  const letter = letters.find(
    ({ left, right }) => left <= centreOf(mark) && centreOf(mark) <= right,
  );
  return letter && sharedHeight(letter, mark) <= 0 ? Math.sign(letter.top - mark.top) : 0;
}

/**
 * Stops and commas sit low with a space after them. Null for a mark that is beside no space; 0 for
 * one that fits neither way up, as closing quotes and the stops of vertical Japanese do.
 */
function judgeStop(mark: Blot, { letters, marks, size }: Phrase): Verdict | null {
  const drop = (middleOf(mark) - middleOf(bandNear(letters, mark.left))) / size;
  let [before, after] = [size, size];
  for (const other of [...letters, ...marks].filter((shape) => shape !== mark)) {
    if (centreOf(other) < centreOf(mark)) before = Math.min(before, mark.left - other.right);
    else after = Math.min(after, other.left - mark.right);
  }
  const [near, far] = [Math.min(before, after), Math.max(before, after)];
  if (near <= 0 || far < Math.max(0.25 * size, 2 * near) || Math.abs(drop) < 0.2) return null;
  return (Math.sign(drop) + Math.sign(after - before)) / 2;
}

/** The side that leads by over half of the votes, and by as many standard deviations as asked. */
function majority(votes: Verdict[], deviations: number): Verdict {
  const lead = sumOf(votes, (vote) => vote);
  const needed = Math.max(0.55 * votes.length, deviations * Math.sqrt(votes.length));
  return Math.abs(lead) > needed ? Math.sign(lead) : 0;
}

function judgeByMarks(lines: Phrase[]): Verdict {
  const stops: Verdict[] = [];
  const dots: Verdict[] = [];
  for (const line of lines) {
    for (const mark of line.marks.filter((mark) => isDot(mark, line))) {
      const stop = judgeStop(mark, line);
      if (stop !== null) stops.push(stop);
      dots.push(stop ?? judgeAccent(mark, line));
    }
  }
  // Strokes of Chinese characters can pass for accents, so accents only confirm what stops hint at.
  const hint = majority(stops, 1);
  return majority(stops, BEYOND_CHANCE) || (majority(dots, BEYOND_CHANCE) === hint ? hint : 0);
}

/** For capitals and figures, which have few marks. Other scripts are illegible both ways up. */
function judgeByReading({ picture }: View, lines: Phrase[], read: LineReader): Verdict {
  let [up, down] = [0, 0];
  for (const line of lines.slice(0, SAMPLE_LINES)) {
    const strip = cutStrip(picture, [
      { ...line, letters: line.letters.slice(0, SAMPLE_LETTERS), marks: [] },
    ]);
    const asItLies = confidenceOf(skim(strip, read));
    const turnedOver = confidenceOf(skim({ ...strip, data: strip.data.toReversed() }, read));
    if (asItLies > Math.max(0.8, turnedOver + 0.2)) up++;
    if (turnedOver > Math.max(0.8, asItLies + 0.2)) down++;
    if (up + down === 3) break;
  }
  return Math.abs(up - down) >= 2 ? Math.sign(up - down) : 0;
}

/** The turn that sets a corrected page upright, or 0 when unsure. Most pages need no reader. */
export async function uprightTurn(
  page: GreyRaster,
  openReader: () => Promise<LineReader>,
): Promise<Rotation> {
  const text = findText(page);
  if (!text) return 0;
  const view = text.view(text.sideways ? 90 : 0, LETTER_HEIGHT);
  const lines = view.phrases
    .filter(({ letters }) => letters.length >= SHORTEST_LINE)
    .sort((a, b) => b.letters.length - a.letters.length);
  if (lines.length < 2) return 0;
  const verdict = judgeByMarks(lines) || judgeByReading(view, lines, await openReader());
  return verdict === 0 ? 0 : turnBy(view.turn, verdict > 0 ? 0 : 180);
}
