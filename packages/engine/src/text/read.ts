import { turnBy } from '../geometry/quad';
import type { GreyRaster } from '../image/raster';
import type { Rotation } from '../model/plane';
import type { Word } from '../model/words';
import { inReadingOrder } from './order';
import type { Phrase } from './phrases';
import { sumOf } from './statistics';
import { cutStrip } from './strips';
import type { LineReader, Reading } from './tesseract';
import { findText, type View } from './view';

/** Phrases that are read in one go, and what follows them. */
interface Passage {
  phrases: Phrase[];
  after: Word['after'];
  words?: ReadWord[];
}

type ReadWord = Word & Pick<Reading, 'confidence'>;

// Tesseract's confidence, from 0 to 100.
const CLEARLY_TEXT = 75;
const NOISE = 40;

const TRIAL_PASSAGES = 3;
const UNSPACED = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff00-\uffef]/u;

export function confidenceOf(words: Pick<Reading, 'text' | 'confidence'>[]): number {
  const letters = sumOf(words, ({ text }) => text.length);
  return letters && sumOf(words, ({ text, confidence }) => text.length * confidence) / letters;
}

function belongTogether(a: Phrase, b: Phrase): boolean {
  const [small, large] = [Math.min(a.size, b.size), Math.max(a.size, b.size)];
  return b.left - a.right < 3 * large && large < 1.7 * small;
}

function toPassages({ phrases }: View): Passage[] {
  const passages: Passage[] = [];
  const last = (): Passage => passages[passages.length - 1];
  for (const paragraph of inReadingOrder(phrases)) {
    for (const row of paragraph) {
      row.forEach((phrase, i) => {
        if (i > 0 && belongTogether(row[i - 1], phrase)) last().phrases.push(phrase);
        else passages.push({ phrases: [phrase], after: ' ' });
      });
      last().after = '\n';
    }
    last().after = '\n\n';
  }
  return passages;
}

function spaceBetween(word: string, next: string): Word['after'] {
  return UNSPACED.test(word.slice(-1)) || UNSPACED.test(next[0]) ? '' : ' ';
}

function readPassage({ phrases, after }: Passage, view: View, read: LineReader): ReadWord[] {
  const { picture, locate } = cutStrip(view.picture, phrases);
  return read(picture).map(({ text, left, right, confidence }, i, all) => ({
    text,
    confidence,
    box: view.toPage(locate(left, right)),
    turn: view.turn,
    after: i + 1 < all.length ? spaceBetween(text, all[i + 1].text) : after,
  }));
}

/** The words of a corrected page. `likelyTurn` is tried first, if the lines run its way. */
export function readPage(
  page: GreyRaster,
  likelyTurn: Rotation,
  read: LineReader,
  progress: (fraction: number) => void,
): Word[] {
  const text = findText(page);
  if (!text) return [];
  const first = turnBy(likelyTurn, text.sideways === (likelyTurn % 180 !== 0) ? 0 : 90);
  let best: { view: View; passages: Passage[]; score: number } | undefined;
  for (const extra of [0, 180, 90, 270]) {
    const view = text.view(turnBy(first, extra));
    const passages = toPassages(view);
    const length = (passage: Passage): number => sumOf(passage.phrases, (p) => p.letters.length);
    const trial = passages.toSorted((a, b) => length(b) - length(a)).slice(0, TRIAL_PASSAGES);
    const score = confidenceOf(trial.flatMap((p) => (p.words = readPassage(p, view, read))));
    if (!best || score > best.score + 5) best = { view, passages, score };
    if (best.score >= CLEARLY_TEXT) break;
  }
  if (!best) return [];

  const { view, passages } = best;
  const words: Word[] = [];
  passages.forEach((passage, i) => {
    const found = passage.words ?? readPassage(passage, view, read);
    const last = words.at(-1);
    if (confidenceOf(found) >= NOISE) {
      words.push(...found.map(({ text, box, turn, after }) => ({ text, box, turn, after })));
    } else if (last && passage.after !== ' ' && last.after !== '\n\n') {
      last.after = passage.after;
    }
    progress((i + 1) / passages.length);
  });
  return words;
}
