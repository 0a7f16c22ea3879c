import { turnBy } from '../geometry/quad';
import type { GreyRaster } from '../image/raster';
import type { Rotation } from '../model/plane';
import type { Word } from '../model/words';
import { inReadingOrder } from './order';
import type { Phrase } from './phrases';
import { confidenceOf, isLegible, lettersIn, proofread, skim } from './proofread';
import { runsOn, splitRun } from './spacing';
import { bestOf, sumOf } from './statistics';
import { cutStrip, type Strip } from './strips';
import type { LineReader, Reading } from './tesseract';
import { findText, type PageText, type View } from './view';

/** Neighbours in a row, which are read in one go. */
type Passage = Phrase[];

interface Transcript {
  passage: Passage;
  strip: Strip;
  words: Reading[];
}

/** A view, its passages from longest to shortest, and a first reading of the first few. */
interface Trial {
  view: View;
  passages: Passage[];
  drafts: Transcript[];
  confidence: number;
}

const LETTER_HEIGHT = 20;
const TRIAL_PASSAGES = 4;
/** Smudges, and lines that are upside down or sideways, are not read this confidently. */
const CLEARLY_TEXT = 0.75;
/** With this much more noise than text, only the grain of a picture is left to read. */
const PATIENCE = 60;

const lengthOf = (passage: Passage): number => sumOf(passage, ({ letters }) => letters.length);

function belongTogether(a: Phrase, b: Phrase): boolean {
  const [small, large] = [Math.min(a.size, b.size), Math.max(a.size, b.size)];
  return b.left - a.right < 3 * large && large < 1.7 * small;
}

function toPassages(phrases: Phrase[]): Passage[] {
  const passages: Passage[] = [];
  for (const row of inReadingOrder(phrases).flat()) {
    row.forEach((phrase, i) => {
      if (i === 0 || !belongTogether(row[i - 1], phrase)) passages.push([]);
      passages[passages.length - 1].push(phrase);
    });
  }
  return passages.sort((a, b) => lengthOf(b) - lengthOf(a));
}

function draft(passage: Passage, view: View, read: LineReader): Transcript {
  const strip = cutStrip(view.picture, passage);
  return { passage, strip, words: skim(strip, read) };
}

/** Tries the four turns on a few lines, the likeliest first, until one is clearly right. */
function chooseTurn(text: PageText, likelyTurn: Rotation, read: LineReader): Trial | undefined {
  const first = turnBy(likelyTurn, text.sideways === (likelyTurn % 180 !== 0) ? 0 : 90);
  const trials: Trial[] = [];
  for (const further of [0, 180, 90, 270]) {
    const view = text.view(turnBy(first, further), LETTER_HEIGHT);
    const passages = toPassages(view.phrases);
    const drafts = passages.slice(0, TRIAL_PASSAGES).map((passage) => draft(passage, view, read));
    const words = drafts.flatMap(({ words }) => words);
    // A letter or two can look right by chance.
    const confidence = (confidenceOf(words) * lettersIn(words)) / (lettersIn(words) + 3);
    trials.push({ view, passages, drafts, confidence });
    if (confidence >= CLEARLY_TEXT) break;
  }
  return bestOf(trials, ({ view, confidence }) => confidence * (view.turn === first ? 1.05 : 1));
}

function transcribe(
  { view, passages, drafts }: Trial,
  read: LineReader,
  progress: (fraction: number) => void,
): Transcript[] {
  const total = sumOf(passages, lengthOf);
  const legible: Transcript[] = [];
  let [done, noise] = [0, 0];
  for (const [i, passage] of passages.entries()) {
    const { strip, words: skimmed } = drafts[i] ?? draft(passage, view, read);
    const words = proofread(skimmed, strip, read);
    const isText = isLegible(words);
    if (isText) legible.push({ passage, strip, words });
    noise = isText ? Math.max(0, noise - lettersIn(words)) : noise + 1;
    if (noise > PATIENCE) break;
    done += lengthOf(passage);
    progress(done / total);
  }
  // Among much noise, some passes for text by chance.
  const mostlyNoise = legible.length < passages.length / 3;
  return legible.filter(
    ({ words }) => !mostlyNoise || (lettersIn(words) > 3 && confidenceOf(words) > CLEARLY_TEXT),
  );
}

/** Without serifs, "I" and "Il" are bare strokes, which Tesseract takes for bars. */
function spelling({ text }: Reading, next: Reading | undefined): string {
  return /^\|\|?$/.test(text) && /^\p{Ll}+[,.]?$/u.test(next?.text ?? '')
    ? 'Il'.slice(0, text.length)
    : text;
}

function endWith(after: Word['after'], words: Word[]): Word[] {
  return words.map((word, i) => (i === words.length - 1 ? { ...word, after } : word));
}

/** The words of a corrected page, in reading order, whichever way it lies. */
export function readPage(
  page: GreyRaster,
  likelyTurn: Rotation,
  read: LineReader,
  progress: (fraction: number) => void,
): Word[] {
  const text = findText(page);
  const trial = text && chooseTurn(text, likelyTurn, read);
  if (!trial) return [];

  const { turn, toPage } = trial.view;
  const transcripts = transcribe(trial, read, progress);
  const wordsFrom = new Map(
    transcripts.map(({ passage, strip, words }) => [
      passage[0],
      words.flatMap(splitRun).map((word, i, all): Word => {
        const [box, next] = [toPage(strip.locate(word)), all.at(i + 1)];
        return {
          text: spelling(word, next),
          box,
          turn,
          after: next && runsOn(word, next, strip.height) ? '' : ' ',
        };
      }),
    ]),
  );
  // Ordered afresh, now that no smudge stands in the gap between two columns.
  const rowOf = (row: Phrase[]): Word[] =>
    endWith(
      '\n',
      row.flatMap((phrase) => wordsFrom.get(phrase) ?? []),
    );
  return inReadingOrder(transcripts.flatMap(({ passage }) => passage)).flatMap((paragraph) =>
    endWith('\n\n', paragraph.flatMap(rowOf)),
  );
}
