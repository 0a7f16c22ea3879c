import { sumOf } from './statistics';
import type { Reading } from './tesseract';

// Japanese and Chinese have no spaces. Tesseract parts them into words at random and is vague about
// where those lie, but their characters are all equally wide.

const SQUARE = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff00-\uffef`;
const IS_SQUARE = new RegExp(`[${SQUARE}]`, 'u');
const UNITS = new RegExp(`[${SQUARE}]|[^${SQUARE}]+`, 'gu');

/** Whether no space stands between two words. A gap wider than a character is one. */
export function runsOn(word: Reading, next: Reading, lineHeight: number): boolean {
  return next.left - word.right < lineHeight && IS_SQUARE.test(word.text.slice(-1) + next.text[0]);
}

export function joinRuns(words: Reading[], lineHeight: number): Reading[] {
  const runs: Reading[] = [];
  for (const word of words) {
    const run = runs.at(-1);
    if (run && runsOn(run, word, lineHeight)) {
      run.text += word.text;
      run.right = word.right;
      run.confidence += ((word.confidence - run.confidence) * word.text.length) / run.text.length;
    } else {
      runs.push({ ...word });
    }
  }
  return runs;
}

/** Gives each square character its own place, for search hits and redactions. */
export function splitRun(run: Reading): Reading[] {
  const units: string[] = run.text.match(UNITS) ?? [];
  const ems = (unit: string): number => (IS_SQUARE.test(unit) ? 1 : unit.length / 2);
  const em = (run.right - run.left) / sumOf(units, ems);
  let x = run.left;
  return units.map((text) => ({ ...run, text, left: x, right: (x += em * ems(text)) }));
}
