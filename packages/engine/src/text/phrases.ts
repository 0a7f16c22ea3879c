import { type Bounds, enclose, extend, heightOf, middleOf, sharedHeight, widthOf } from './bounds';
import type { Blot } from './ink';
import { bestOf, medianOf } from './statistics';

/** Words that follow each other closely: a line of one column, or of a table's cell. */
export interface Phrase extends Bounds {
  /** From left to right. */
  letters: Blot[];
  /** Dots, accents, punctuation and crumbs of broken letters. */
  marks: Blot[];
  /** The height of its type, whatever its slope. */
  size: number;
}

// In the page's letter heights.
const SMALLEST_LETTER = 0.45;
const LARGEST_LETTER = 10;

/** In the phrase's own size: wider than a space, narrower than the gap between columns. */
const WIDEST_SPACE = 1.1;
const RECENT_LETTERS = 5;

/** Where the line runs at a letter. Leaving out the extremes keeps one odd shape from bending it. */
export function bandAt(letters: Blot[], index: number): Bounds {
  const start = Math.max(0, Math.min(index - 2, letters.length - RECENT_LETTERS));
  const near = letters.slice(start, start + RECENT_LETTERS);
  const usual = medianOf(near, heightOf);
  return enclose(near.filter((letter) => heightOf(letter) < 2 * usual));
}

function affinity(band: Bounds, letter: Blot): number {
  const [low, high] = [heightOf(band), heightOf(letter)].sort((a, b) => a - b);
  const shared = sharedHeight(band, letter);
  const near = letter.left - band.right < WIDEST_SPACE * high;
  return near && shared > low / 2 && high < 3 * low ? shared / high : 0;
}

function chain(letters: Blot[]): Blot[][] {
  const chains: Blot[][] = [];
  let open: { members: Blot[]; band: Bounds }[] = [];
  for (const letter of letters.toSorted((a, b) => a.left - b.left)) {
    const level = open.filter(({ band }) => sharedHeight(band, letter) > 0);
    const line = bestOf(level, ({ band }) => affinity(band, letter));
    if (line) {
      line.band = bandAt(line.members, line.members.push(letter));
    } else {
      const members = [letter];
      chains.push(members);
      open = open.filter(({ band }) => letter.left - band.right < 4 * heightOf(band));
      open.push({ members, band: letter });
    }
  }
  return chains;
}

/** Above zero when a small shape lies in or just beside a phrase; higher when nearer its middle. */
function claim(phrase: Phrase, shape: Bounds): number {
  const { size, letters } = phrase;
  if (shape.top > phrase.bottom + size || shape.bottom < phrase.top - size) return 0;
  if (shape.left > phrase.right + size || shape.right < phrase.left - size) return 0;
  const next = letters.findIndex(({ left }) => left >= shape.left);
  const band = bandAt(letters, next < 0 ? letters.length : next);
  return 0.8 - Math.abs(middleOf(shape) - middleOf(band)) / size;
}

function toPhrase(letters: Blot[]): Phrase {
  const bands = letters.map((_, i) => bandAt(letters, i));
  return { ...enclose(letters), letters, marks: [], size: medianOf(bands, heightOf) };
}

/** Groups the blots of a level page. */
export function findPhrases(blots: Blot[], letterHeight: number): Phrase[] {
  const isSmall = (blot: Blot): boolean => heightOf(blot) < SMALLEST_LETTER * letterHeight;
  const isLetter = (blot: Blot): boolean =>
    !isSmall(blot) &&
    heightOf(blot) < LARGEST_LETTER * letterHeight &&
    blot.area > 0.1 * widthOf(blot) * heightOf(blot);

  const phrases: Phrase[] = [];
  const marks = blots.filter((blot) => isSmall(blot) && widthOf(blot) < 3 * letterHeight);
  const chains = chain(blots.filter(isLetter)).map(toPhrase);
  for (const phrase of chains.sort((a, b) => widthOf(b) - widthOf(a))) {
    const isPart = phrases.some(
      (whole) =>
        phrase.left > whole.left - whole.size &&
        phrase.right < whole.right + whole.size &&
        phrase.size < 1.2 * whole.size &&
        claim(whole, phrase) > 0.1,
    );
    if (isPart) marks.push(...phrase.letters);
    else phrases.push(phrase);
  }

  const owners = marks.map((mark) => bestOf(phrases, (phrase) => claim(phrase, mark)));
  owners.forEach((owner, i) => {
    if (!owner) return;
    owner.marks.push(marks[i]);
    extend(owner, marks[i]);
  });
  return phrases;
}
