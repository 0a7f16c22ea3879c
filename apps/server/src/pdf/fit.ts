import {
  clip,
  degrees,
  endPath,
  PDFArray,
  PDFDict,
  PDFName,
  PDFStream,
  rectangle,
  reduceRotation,
  scale as scaleBy,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { Paper } from '../paper';
import { tooComplex, unreadable } from './task';

/** In points. The line prints its header across the top of every sheet. */
const MARGIN = 8;
const HEADER = 16;

/** Each page gets its own copy of its patterns, which must not multiply the file's size. */
const MAX_PATTERN_BYTES_PER_PAGE = 500_000;

/** Which way the top of the sheet lies in a page's own coordinates, by the page's rotation. */
const UP = { 0: [0, 1], 90: [-1, 0], 180: [0, -1], 270: [1, 0] } as const;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * Makes a page exactly one upright sheet, since the line crops whatever is larger and still reports
 * success. The page's content is scaled in place and never unpacked.
 */
export function fitToSheet(page: PDFPage, paper: Paper): void {
  const box = visibleBox(page);
  const shown = reduceRotation((page.getRotation().angle % 360) + 360);
  const isLandscape = shown % 180 === 0 ? box.width > box.height : box.height > box.width;
  const rotation = isLandscape ? reduceRotation(shown + 270) : shown;

  const scale = Math.min(
    (paper.width - 2 * MARGIN) / Math.min(box.width, box.height),
    (paper.height - 2 * MARGIN - HEADER) / Math.max(box.width, box.height),
  );
  scaleContent(page, box, scale);
  scalePatterns(page, scale);
  page.scaleAnnotations(scale, scale);

  const [upX, upY] = UP[rotation];
  const [width, height] = upY ? [paper.width, paper.height] : [paper.height, paper.width];
  const x = Math.round((box.x + box.width / 2) * scale + (upX * HEADER - width) / 2);
  const y = Math.round((box.y + box.height / 2) * scale + (upY * HEADER - height) / 2);
  page.setMediaBox(x, y, width, height);
  page.setCropBox(x, y, width, height);
  page.setRotation(degrees(rotation));
  for (const key of ['UserUnit', 'BleedBox', 'TrimBox', 'ArtBox'])
    page.node.delete(PDFName.of(key));
}

/** Where the media box and the crop box overlap. Either may name its corners in any order. */
function visibleBox(page: PDFPage): Box {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  const overlap = (start: 'x' | 'y', length: 'width' | 'height'): number[] => {
    const from = Math.max(...boxes.map((box) => box[start] + Math.min(0, box[length])));
    const to = Math.min(...boxes.map((box) => box[start] + Math.max(0, box[length])));
    if (!(to > from)) throw unreadable();
    return [from, to - from];
  };
  const [x, width] = overlap('x', 'width');
  const [y, height] = overlap('y', 'height');
  return { x, y, width, height };
}

/** The clip keeps what the sender had cropped away from showing in the new margins. */
function scaleContent({ node, doc: { context } }: PDFPage, box: Box, scale: number): void {
  const operators = [
    scaleBy(scale, scale),
    rectangle(box.x, box.y, box.width, box.height),
    clip(),
    endPath(),
  ];
  const opening = context.stream(`${operators.join('\n')}\n`);
  const contents = node.Contents();
  const streams = contents instanceof PDFArray ? contents.asArray() : [node.get(PDFName.Contents)];
  if (contents) node.set(PDFName.Contents, context.obj([context.register(opening), ...streams]));
}

/** Patterns and gradients ignore the content's scale, and other pages may share them. */
function scalePatterns({ node, doc: { context } }: PDFPage, scale: number): void {
  const [PATTERN, MATRIX] = [PDFName.of('Pattern'), PDFName.of('Matrix')];
  const resources = node.Resources()?.clone();
  const patterns = resources?.lookupMaybe(PATTERN, PDFDict)?.clone();
  if (!resources || !patterns) return;

  let copiedBytes = 0;
  for (const name of patterns.keys()) {
    const pattern = patterns.lookup(name)?.clone();
    const dict = pattern instanceof PDFStream ? pattern.dict : pattern;
    if (!pattern || !(dict instanceof PDFDict)) continue;
    copiedBytes += pattern.sizeInBytes();
    if (copiedBytes > MAX_PATTERN_BYTES_PER_PAGE) throw tooComplex();
    const matrix = dict.lookupMaybe(MATRIX, PDFArray)?.clone() ?? context.obj([1, 0, 0, 1, 0, 0]);
    matrix.scalePDFNumbers(scale, scale);
    dict.set(MATRIX, matrix);
    patterns.set(name, context.register(pattern));
  }
  resources.set(PATTERN, patterns);
  node.set(PDFName.Resources, resources);
}
