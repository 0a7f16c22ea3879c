import { centreOf } from './bounds';
import { type Lens, readThrough } from './lenses';
import { bestOf, sumOf } from './statistics';
import type { Strip } from './strips';
import type { LineReader, Reading } from './tesseract';

const FIRST_LENS: Lens = { stretch: (asked) => asked, margin: 0.2, gamma: 1.4 };
// Letters that touch pass for wide ones, so these never narrow a strip.
const OTHER_LENSES: Lens[] = [
  { stretch: (asked) => 1.3 * Math.max(1, asked), margin: 0.3, gamma: 1 },
  { stretch: (asked) => 1.15 * Math.max(1, asked), margin: 0.12, gamma: 2 },
];

// Confidences.
const BEYOND_DOUBT = 0.93;
/** A draft further than this from legible is noise, and more readings would only flatter it. */
const MOST_GAIN = 0.15;
/** What a reading counts for where it saw nothing. */
const BLANK = 0.7;

const spell = (words: Reading[]): string => words.map(({ text }) => text).join(' ');

export function lettersIn(words: Reading[]): number {
  return sumOf(words, ({ text }) => text.length);
}

export function confidenceOf(words: Reading[]): number {
  return sumOf(words, ({ text, confidence }) => text.length * confidence) / (lettersIn(words) || 1);
}

/** Above zero for text. The shorter a line, the more easily a smudge passes for it. */
function legibility(words: Reading[]): number {
  return confidenceOf(words) - 0.45 - 0.4 / Math.sqrt(lettersIn(words));
}

export function isLegible(words: Reading[]): boolean {
  return legibility(words) > 0 && /[\p{L}\p{N}\p{Sc}]/u.test(spell(words));
}

/** Groups the words of all readings between the places where every reading has a space. */
function groupByPlace(readings: Reading[][]): Reading[][] {
  const groups: Reading[][] = [];
  let end = -Infinity;
  for (const word of readings.flat().sort((a, b) => a.left - b.left)) {
    // Where words touch, readings part them a little differently.
    const slack = 0.2 * (word.right - word.left);
    if (word.left + slack >= end) groups.push([]);
    groups[groups.length - 1].push(word);
    end = Math.max(end, word.right - slack);
  }
  return groups;
}

function elect(options: Reading[][]): Reading[] {
  const weigh = (option: Reading[]): number => (confidenceOf(option) || BLANK) ** 4;
  const alike = (option: Reading[]): Reading[][] =>
    options.filter((other) => spell(other) === spell(option));
  const winner = bestOf(options, (option) => sumOf(alike(option), weigh)) ?? [];
  // Agreement halves the doubt, which saves a lone figure from being taken for a smudge.
  if (alike(winner).length === options.length) {
    return winner.map((word) => ({ ...word, confidence: (1 + word.confidence) / 2 }));
  }
  // A decimal point is missed far more often than it is imagined.
  const pointed = options.find(
    (option) =>
      spell(option) !== spell(winner) &&
      spell(option).replace(/(\d)[.,](\d+)$/, '$1$2') === spell(winner),
  );
  return pointed ?? winner;
}

/** Takes each part of a line from the readings that agree most, and most confidently. */
export function vote(readings: Reading[][]): Reading[] {
  return groupByPlace(readings).flatMap((group) =>
    elect(readings.map((words) => words.filter((word) => group.includes(word)))),
  );
}

export function skim(strip: Strip, read: LineReader): Reading[] {
  return readThrough(FIRST_LENS, strip, { left: 0, right: strip.width }, read);
}

/** No dictionary vouches for a number, and it looks as good without its decimal point. */
function inDoubt({ text, confidence }: Reading): boolean {
  return confidence < BEYOND_DOUBT || /^\d{3,}$/.test(text);
}

/** Reads the doubtful part of a skimmed line again, through other lenses. */
export function proofread(draft: Reading[], strip: Strip, read: LineReader): Reading[] {
  const [first, last] = [draft.findIndex(inDoubt), draft.findLastIndex(inDoubt)];
  if (first < 0 || legibility(draft) < -MOST_GAIN) return draft;

  // A sure word on either side gives the reader its bearings.
  const [before, after] = [draft.slice(0, first), draft.slice(last + 1)];
  const lead = before.at(-1) ?? { left: 0, right: 0 };
  const tail = after.at(0) ?? { left: strip.width, right: strip.width };
  if (lead.right >= tail.left) return draft;
  const others = OTHER_LENSES.map((lens) =>
    readThrough(lens, strip, { left: lead.left, right: tail.right }, read).filter(
      (word) => centreOf(word) > lead.right && centreOf(word) < tail.left,
    ),
  );
  return [...before, ...vote([draft.slice(first, last + 1), ...others]), ...after];
}
