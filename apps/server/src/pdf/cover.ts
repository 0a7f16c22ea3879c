import { degrees, type PDFDocument } from '@cantoo/pdf-lib';
import type { FaxRequest } from '@flatleaf/contract/fax';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';

import type { Paper } from '../paper';
import { Refusal } from '../refusal';
import { embedLettering, type Lettering } from './lettering';
import { wrap } from './wrap';

const MARGIN = 64;
const LEADING = 1.45;

/** Puts a sheet with the note in front. It is all solid black, which is what a fax carries best. */
export async function addCover(pdf: PDFDocument, request: FaxRequest, paper: Paper): Promise<void> {
  const note = tidy(request.coverNote);
  const rows = [
    ['To', formatIncompletePhoneNumber(request.toNumber)],
    ['From', tidy(request.senderName).replaceAll('\n', ' ')],
    ['Reply to', tidy(request.senderNumber).replaceAll('\n', ' ')],
    ['Pages', `${pdf.getPageCount() + 1}, including this one`],
  ].filter(([, value]) => value);
  const lettering = await embedLettering(pdf, ['Fax /', ...rows.flat(), note].join(''));

  const page = pdf.insertPage(0, [paper.width, paper.height]);
  // Otherwise the sheet inherits these from the uploaded document.
  page.setCropBox(0, 0, paper.width, paper.height);
  page.setRotation(degrees(0));

  const right = paper.width - MARGIN;
  let y = paper.height - MARGIN / 2;
  const write = (lines: string[], x: number, size: number): void => {
    for (const line of lines) lettering.draw(page, line, { x, y: (y -= size * LEADING), size });
  };
  const rule = (thickness: number): void => {
    page.drawLine({ start: { x: MARGIN, y: y - 20 }, end: { x: right, y: y - 20 }, thickness });
    y -= 30;
  };

  write(['Fax'], MARGIN, 44);
  rule(3);
  for (const [label, value] of rows) {
    const [x, size] = [MARGIN + 72, 14];
    lettering.draw(page, label, { x: MARGIN, y: y - size * LEADING, size: 11 });
    write(
      wrap(value, right - x, (text) => lettering.widthOf(text, size)),
      x,
      size,
    );
    y -= 4;
  }
  rule(1);
  const { lines, size } = setNote(note, lettering, right - MARGIN, y - MARGIN);
  write(lines, MARGIN, size);
}

function tidy(text = ''): string {
  return text
    .normalize('NFC')
    .replace(/[\v\f\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\n\s+\n/g, '\n\n');
}

/** The largest setting that fits. A note of very many short lines is run together, never cut. */
function setNote(
  note: string,
  lettering: Lettering,
  width: number,
  height: number,
): { lines: string[]; size: number } {
  for (const paragraphs of [note.split('\n'), [note.replace(/\n+/g, ' / ')]]) {
    for (const size of [14, 12, 10]) {
      const widthOf = (text: string): number => lettering.widthOf(text, size);
      const lines = paragraphs.flatMap((paragraph) => wrap(paragraph, width, widthOf));
      if (lines.length * size * LEADING <= height) return { lines, size };
    }
  }
  throw new Refusal('invalid-request', 'The cover note does not fit on one sheet.');
}
