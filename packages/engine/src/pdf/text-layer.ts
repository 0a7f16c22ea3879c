import {
  beginText,
  endText,
  setCharacterSqueeze,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFOperator,
} from '@cantoo/pdf-lib';

import type { PageLayout } from '../geometry/paper';
import { boundingBox, boxCorners, clamp, distance, turnBy, turnPoint } from '../geometry/quad';
import type { Point, Rotation } from '../model/plane';
import type { Word } from '../model/words';
import { encodeText, GLYPH } from './blank-font';
import { tidy, toPdfSpace } from './space';

export const FONT_KEY = 'Words';

/** Poppler joins words that are closer than this share of the font's size, space or no space. */
const LEAST_GAP = 0.16;

function splitIntoLines(words: Word[]): Word[][] {
  const lines: Word[][] = [];
  words.forEach((word, i) => {
    const continues =
      i > 0 && words[i - 1].turn === word.turn && !words[i - 1].after.includes('\n');
    if (continues) lines[lines.length - 1].push(word);
    else lines.push([word]);
  });
  return lines;
}

/**
 * Readers take a jump in size or baseline for a new line. So a line is one level band over all its
 * words. Only when skew would make that twice their height does it step along with them.
 */
function drawLine(line: Word[], rotation: Rotation, layout: PageLayout): PDFOperator[] {
  const { turn } = line[0];
  const place = (x: number, y: number): Point =>
    toPdfSpace(turnPoint({ x, y }, turnBy(rotation, -turn)), layout);
  const boxes = line.map(({ box }) =>
    boundingBox(boxCorners(box).map((at) => turnPoint(at, turn))),
  );
  const band = boundingBox(boxes.flatMap(boxCorners));
  const height = Math.min(band.h, 2 * Math.max(...boxes.map(({ h }) => h)));
  const size = tidy(distance(place(0, 0), place(0, height)));
  const leastGap = (LEAST_GAP * size) / distance(place(0, 0), place(1, 0));
  let top = band.y;

  const drawn = line.flatMap(({ text, after }, i) => {
    const { x, y, w, h } = boxes[i];
    top = clamp(top, y + h - height, y);
    const baseline = top + height * GLYPH.ascent;
    const start = place(x, baseline);
    let end = place(x + w, baseline);
    if (i + 1 < line.length && boxes[i + 1].x > x) {
      const room = boxes[i + 1].x - x;
      const next = place(x + room, baseline);
      if (after === ' ') end = place(x + clamp(room - leastGap, w / 2, w), baseline);
      // Readers would take a gap inside Japanese or Chinese for a space.
      else if (distance(end, next) < 2 * size) end = next;
    }
    const length = distance(start, end);
    if (length === 0 || size === 0) return [];
    const [cos, sin] = [Math.sign(end.x - start.x), Math.sign(end.y - start.y)];
    return [
      setTextMatrix(cos, sin, -sin, cos, start.x, start.y),
      setCharacterSqueeze(tidy((100 * length) / (text.length * GLYPH.width * size))),
      showText(encodeText(after === ' ' ? `${text} ` : text)),
    ];
  });
  return [setFontAndSize(FONT_KEY, size), ...drawn];
}

/** Invisible text over the picture, in reading order, each word stretched to its box. */
export function drawWords(words: Word[], rotation: Rotation, layout: PageLayout): PDFOperator[] {
  const lines = splitIntoLines(words.filter(({ text }) => text !== ''));
  if (lines.length === 0) return [];
  return [
    beginText(),
    setTextRenderingMode(TextRenderingMode.Invisible),
    ...lines.flatMap((line) => drawLine(line, rotation, layout)),
    endText(),
  ];
}
