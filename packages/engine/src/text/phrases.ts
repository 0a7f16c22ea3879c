import { quantile } from '../image/grid';
import {
  type Bounds,
  areaOf,
  enclose,
  extend,
  heightOf,
  indexByRow,
  middleOf,
  sharedHeight,
  sharedWidth,
  widthOf,
} from './bounds';
import type { Blot } from './ink';
import { bestOf, medianOf, sumOf } from './statistics';

/** Words that follow each other closely: a line of one column, or of a table's cell. */
export interface Phrase extends Bounds {
  /** From left to right. */
  letters: Blot[];
  /** Dots, accents, punctuation and crumbs of broken letters. */
  marks: Blot[];
  /** The height of its type, whatever its slope. */
  size: number;
}

/** In sizes of the type: wider than a space, narrower than the gap between columns. */
const WIDEST_SPACE = 1.1;
const LETTERS_IN_BAND = 5;

export const leftToRight = (a: Bounds, b: Bounds): number => a.left - b.left;

/** A piece may belong to a line but cannot start one: a crumb, or what may be a crease. */
function kindOf(blot: Blot, letterHeight: number): 'letter' | 'piece' | 'dot' | 'other' {
  const [width, height] = [widthOf(blot) / letterHeight, heightOf(blot) / letterHeight];
  if (height > 10 || blot.area < 0.1 * areaOf(blot) || (height < 0.45 && width > 3)) return 'other';
  if (blot.area < 0.01 * letterHeight ** 2) return 'other';
  if (height < 0.25) return 'dot';
  return height < 0.45 || height > Math.max(1.3, 6 * width) ? 'piece' : 'letter';
}

/** Where a line runs near `x`. Shapes of an odd height or off the line do not count. */
export function bandNear(letters: Blot[], x: number): Bounds {
  const after = letters.findLastIndex(({ left }) => left <= x) + 3;
  const near = letters.slice(0, Math.max(after, LETTERS_IN_BAND)).slice(-LETTERS_IN_BAND);
  const [height, middle] = [medianOf(near, heightOf, widthOf), medianOf(near, middleOf)];
  const usual = near.filter(
    (letter) => heightOf(letter) < 2 * height && Math.abs(middleOf(letter) - middle) < height / 2,
  );
  return enclose(usual.length > 0 ? usual : near);
}

function affinity(band: Bounds, letter: Blot): number {
  const shared = sharedHeight(band, letter);
  const low = Math.min(heightOf(band), heightOf(letter));
  const high = Math.max(heightOf(band), heightOf(letter));
  const near = letter.left - band.right < WIDEST_SPACE * high;
  return near && shared > low / 2 && high < 2.2 * low ? shared / high : 0;
}

/** Sweeps across the page, adding each letter to the line that it continues best. */
function chain(letters: Blot[]): Blot[][] {
  const chains: Blot[][] = [];
  let open: { members: Blot[]; band: Bounds }[] = [];
  for (const letter of letters.toSorted(leftToRight)) {
    const line = bestOf(open, ({ band }) => affinity(band, letter));
    if (line) {
      line.members.push(letter);
      line.band = bandNear(line.members, letter.left);
    } else {
      const members = [letter];
      chains.push(members);
      open = open.filter(({ band }) => letter.left - band.right < 3 * heightOf(band));
      open.push({ members, band: letter });
    }
  }
  return chains;
}

function toPhrase(letters: Blot[]): Phrase {
  const bands = letters.map(({ left }) => bandNear(letters, left));
  return { ...enclose(letters), letters, marks: [], size: quantile(bands.map(heightOf), 0.7) };
}

/** Takes in whatever lies on the same line, which mends one that faded print broke up. */
function grow(phrase: Phrase, nearby: Phrase[], taken: Set<Phrase>, size: number): void {
  for (let before = -1; taken.size > before;) {
    before = taken.size;
    for (const piece of nearby) {
      if (-sharedWidth(phrase, piece) > WIDEST_SPACE * size || taken.has(piece)) continue;
      const x = (Math.max(piece.left, phrase.left) + Math.min(piece.right, phrase.right)) / 2;
      const together = enclose([bandNear(phrase.letters, x), bandNear(piece.letters, x)]);
      if (heightOf(together) > 1.35 * size) continue;
      taken.add(piece);
      extend(phrase, piece);
      if (piece.size < 0.7 * phrase.size) phrase.marks.push(...piece.letters);
      else phrase.letters = [...phrase.letters, ...piece.letters].sort(leftToRight);
    }
  }
}

/** Above zero when a mark lies in or just beside a phrase; higher when nearer its middle. */
function claim(phrase: Phrase, mark: Bounds): number {
  const gap = Math.max(0, -sharedWidth(phrase, mark)) / phrase.size;
  if (gap > 1 || heightOf(mark) > 0.6 * phrase.size) return 0;
  const band = bandNear(phrase.letters, mark.left);
  // Only accents lie clear of the line, and those are over its letters.
  return (gap > 0 ? 0.6 : 0.9) - Math.abs(middleOf(mark) - middleOf(band)) / phrase.size;
}

/** Groups the blots of a level page. */
export function findPhrases(blots: Blot[], letterHeight: number): Phrase[] {
  const all = (kind: ReturnType<typeof kindOf>): Blot[] =>
    blots.filter((blot) => kindOf(blot, letterHeight) === kind);
  const weight = ({ letters }: Phrase): number =>
    sumOf(letters, (letter) => Math.min(heightOf(letter), letterHeight) ** 2);

  const seeds = chain(all('letter')).map(toPhrase);
  const pieces = all('piece').map((blot) => toPhrase([blot]));
  const piecesNear = indexByRow([...seeds, ...pieces], letterHeight);
  const taken = new Set<Phrase>();
  const phrases: Phrase[] = [];
  for (const seed of seeds.sort((a, b) => weight(b) - weight(a))) {
    if (taken.has(seed)) continue;
    // A few blots may be halves of letters, and so say little about the size.
    const size =
      seed.letters.length > LETTERS_IN_BAND ? seed.size : Math.max(seed.size, letterHeight);
    grow(seed, piecesNear(seed), taken.add(seed), size);
    // A lone upright stroke is what is left of a rule.
    if (widthOf(seed) > seed.size / 4) phrases.push(seed);
  }

  const phrasesNear = indexByRow(phrases, letterHeight);
  const attach = (mark: Blot): boolean => {
    const owner = bestOf(phrasesNear(mark), (phrase) => claim(phrase, mark));
    owner?.marks.push(mark);
    return owner !== undefined;
  };
  all('dot').forEach(attach);
  for (const piece of pieces) if (!taken.has(piece)) attach(piece.letters[0]);
  // An accent as large as the ring of å has passed for a phrase so far.
  return phrases.filter(
    ({ letters, marks }) => letters.length + marks.length > 1 || !attach(letters[0]),
  );
}
