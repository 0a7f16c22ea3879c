import { type Bounds, enclose, heightOf, middleOf, sharedHeight, widthOf } from './bounds';
import { bandAt, type Phrase } from './phrases';
import { bestOf, medianOf } from './statistics';

/** Phrases side by side, from left to right. */
type Row = Phrase[];
export type Paragraph = Row[];

/** In sizes of its type. A receipt's prices and a table's cells are shorter. */
const SHORTEST_PROSE = 9;
const FEWEST_COLUMN_LINES = 3;

const isProse = (phrase: Phrase): boolean => widthOf(phrase) > SHORTEST_PROSE * phrase.size;

/** Parts the phrases around the clear channel just left of one: above, left, right and below. */
function splitBeside(start: Phrase, phrases: Phrase[]): Phrase[][] {
  const x = start.left - 0.7 * start.size;
  const barriers = phrases.filter(({ left, right }) => left < x && right > x);
  const top = Math.max(...barriers.filter((b) => b.top < start.top).map((b) => b.bottom));
  const bottom = Math.min(...barriers.filter((b) => b.top >= start.top).map((b) => b.top));
  const parts: Phrase[][] = [[], [], [], []];
  for (const phrase of phrases) {
    const side = phrase.left < x ? 1 : 2;
    parts[middleOf(phrase) < top ? 0 : middleOf(phrase) > bottom ? 3 : side].push(phrase);
  }
  return parts;
}

/** How many lines of running text a would-be column has. None if it is mostly short entries. */
function columnLines(phrases: Phrase[]): number {
  const lines = phrases.filter(isProse).length;
  return lines >= FEWEST_COLUMN_LINES && lines > 0.4 * phrases.length ? lines : 0;
}

function toBlocks(phrases: Phrase[]): Phrase[][] {
  const splits = phrases.filter(isProse).map((start) => splitBeside(start, phrases));
  const best = bestOf(splits, ([, left, right]) => Math.min(columnLines(left), columnLines(right)));
  return best ? best.flatMap(toBlocks) : [phrases];
}

function toRows(block: Phrase[]): Row[] {
  const rows: { phrases: Row; end: Bounds }[] = [];
  for (const phrase of block.toSorted((a, b) => a.left - b.left)) {
    const [start, end] = [0, phrase.letters.length].map((i) => bandAt(phrase.letters, i));
    const row = bestOf(
      rows,
      (row) => sharedHeight(row.end, start) / Math.max(heightOf(row.end), heightOf(start)) - 0.35,
    );
    if (row) Object.assign(row, { end, phrases: [...row.phrases, phrase] });
    else rows.push({ end, phrases: [phrase] });
  }
  return rows.map((row) => row.phrases).sort((a, b) => middleOf(enclose(a)) - middleOf(enclose(b)));
}

/** A paragraph starts after a wider gap than usual, or with an indent after a short line. */
function toParagraphs(rows: Row[]): Paragraph[] {
  const lines = rows.map(enclose);
  const steps = lines.slice(1).map((line, i) => middleOf(line) - middleOf(lines[i]));
  const usualStep = -medianOf(steps, (step) => -step);
  const paragraphs: Paragraph[] = [];
  rows.forEach((row, i) => {
    const [above, line, below] = [lines[i - 1], lines[i], lines[i + 1] ?? lines[i]];
    const { size } = row[0];
    const starts =
      i === 0 ||
      steps[i - 1] > 1.45 * usualStep ||
      (isProse(row[0]) &&
        line.left > Math.max(above.left, below.left) + 0.7 * size &&
        line.right > above.right + size);
    if (starts) paragraphs.push([row]);
    else paragraphs[paragraphs.length - 1].push(row);
  });
  return paragraphs;
}

/** Columns of running text are read one after the other; all else row by row. */
export function inReadingOrder(phrases: Phrase[]): Paragraph[] {
  return toBlocks(phrases).flatMap((block) => toParagraphs(toRows(block)));
}
