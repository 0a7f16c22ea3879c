import { boundingBox, clamp, turnBy } from '../../geometry/quad';
import type { Box, Point, Size } from '../../model/plane';
import type { Word } from '../../model/words';

/** Text set along one baseline. Lengths are in points on the upright page, whose y runs down. */
export interface TextRun {
  text: string;
  /** Where the baseline starts, at the left for every script. */
  origin: Point;
  /** Radians clockwise. */
  angle: number;
  length: number;
  fontSize: number;
  rightToLeft: boolean;
  /** A character's advance as a fraction of the font size. */
  advanceOf: (character: string) => number;
}

const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}';
const WORD = new RegExp(`[${UNSPACED}]|[^\\s\\p{Cc}${UNSPACED}]+`, 'gu');
const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`, 'u');

// Fractions of the font size.
const ASCENT = 0.8;
const DESCENT = 0.2;
const NARROWEST_SPACE = 0.12;
const WIDEST_SPACE = 0.65;
const SUPERSCRIPT_RISE = 0.15;
const LINE_STEP = 0.6;
const PARAGRAPH_STEP = 1.8;

interface Placed extends Omit<Word, 'box'> {
  corners: Point[];
}

export function splitWords(text: string): RegExpExecArray[] {
  return [...text.matchAll(WORD)];
}

/** How far along the baseline each UTF-16 unit starts. Justified lines stretch only their spaces. */
function offsetsOf({ text, length, fontSize, advanceOf }: TextRun): number[] {
  const characters = [...text];
  const letters = characters.filter((character) => character !== ' ');
  const inked = letters.reduce((total, letter) => total + advanceOf(letter), 0);
  const spaces = characters.length - letters.length;
  const space = clamp((length / fontSize - inked) / (spaces || 1), NARROWEST_SPACE, WIDEST_SPACE);
  const scale = length / (inked + space * spaces || 1);

  const offsets = [0];
  for (const character of characters) {
    const end = offsets.at(-1)! + scale * (character === ' ' ? space : advanceOf(character));
    offsets.push(...Array<number>(character.length).fill(end));
  }
  return offsets;
}

function placeWords(run: TextRun): Placed[] {
  const offsets = offsetsOf(run).map((at) => (run.rightToLeft ? run.length - at : at));
  const [cos, sin] = [Math.cos(run.angle), Math.sin(run.angle)];
  const edgeAt = (along: number): Point[] =>
    [-ASCENT, DESCENT].map((down) => ({
      x: run.origin.x + along * cos - down * run.fontSize * sin,
      y: run.origin.y + along * sin + down * run.fontSize * cos,
    }));

  return splitWords(run.text).map(({ 0: text, index }) => ({
    text,
    corners: [...edgeAt(offsets[index]), ...edgeAt(offsets[index + text.length])],
    turn: turnBy(0, -90 * Math.round(run.angle / (Math.PI / 2))),
    after: /\s/.test(run.text.charAt(index + text.length)) ? ' ' : '',
  }));
}

function breakBetween(run: TextRun, next: TextRun): Word['after'] {
  const [cos, sin] = [Math.cos(run.angle), Math.sin(run.angle)];
  const [x, y] = [next.origin.x - run.origin.x, next.origin.y - run.origin.y];
  const size = Math.max(run.fontSize, next.fontSize);
  const drop = (y * cos - x * sin) / size;
  if (drop > PARAGRAPH_STEP || drop < -LINE_STEP) return '\n\n';
  if (drop > LINE_STEP) return '\n';
  // A footnote's number must not become a digit of the amount before it.
  if (drop < -SUPERSCRIPT_RISE) return ' ';
  const along = x * cos + y * sin;
  const gap = Math.abs(run.rightToLeft ? along + next.length : along - run.length) / size;
  return gap > NARROWEST_SPACE || /\s$/.test(run.text) || /^\s/.test(next.text) ? ' ' : '';
}

export function boxAround(corners: Point[], { width, height }: Size): Box {
  return boundingBox(
    corners.map(({ x, y }) => ({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) })),
  );
}

/** The words that show on a page, in the order that the PDF sets them, which follows columns. */
export function wordsOfRuns(allRuns: TextRun[], page: Size): Word[] {
  const runs = allRuns.filter(({ text, fontSize }) => fontSize > 0 && text.search(WORD) >= 0);
  const placed: Placed[] = [];
  for (const [index, run] of runs.entries()) {
    const words = placeWords(run);
    const next = runs.at(index + 1);
    words[words.length - 1].after = next ? breakBetween(run, next) : '\n\n';
    const last = placed.at(-1);
    // A change of font starts a new run, even inside a word.
    if (last?.after === '' && !HAS_UNSPACED.test(last.text + words[0].text)) {
      const [{ text, corners, after }] = words.splice(0, 1);
      Object.assign(last, { text: last.text + text, after });
      last.corners.push(...corners);
    }
    placed.push(...words);
  }
  return placed
    .map(({ corners, ...word }) => ({ ...word, box: boxAround(corners, page) }))
    .filter(({ box }) => box.w > 0 && box.h > 0);
}
