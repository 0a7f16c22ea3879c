import { enclose, heightOf, indexByRow, middleOf, sharedHeight, widthOf } from './bounds';
import { bandNear, leftToRight, type Phrase } from './phrases';
import { bestOf, medianOf } from './statistics';

/** Phrases side by side, from left to right. */
type Row = Phrase[];
export type Paragraph = Row[];

/** In sizes of its type. A receipt's prices and a table's cells are shorter. */
const SHORTEST_PROSE = 9;
const FEWEST_COLUMN_LINES = 3;

const isProse = (phrase: Phrase): boolean => widthOf(phrase) > SHORTEST_PROSE * phrase.size;

/** The parts of a page around a gap between two columns, in the order that they are read. */
type Split = Record<'above' | 'left' | 'right' | 'inset' | 'below', Phrase[]>;

/** Follows the clear channel just left of a phrase up and down, until text crosses it. */
function splitBeside(start: Phrase, phrases: Phrase[], flanked: Set<Phrase>): Split {
  const x = start.left - 0.7 * start.size;
  const crosses = ({ left, right }: Phrase): boolean => left < x && right > x;
  const ends = phrases.filter((phrase) => crosses(phrase) && !flanked.has(phrase));
  const top = Math.max(...ends.filter((end) => end.top < start.top).map((end) => end.bottom));
  const bottom = Math.min(...ends.filter((end) => end.top >= start.top).map((end) => end.top));
  const split: Split = { above: [], left: [], right: [], inset: [], below: [] };
  for (const phrase of phrases) {
    if (middleOf(phrase) < top) split.above.push(phrase);
    else if (middleOf(phrase) > bottom) split.below.push(phrase);
    else if (crosses(phrase)) split.inset.push(phrase);
    else split[phrase.left < x ? 'left' : 'right'].push(phrase);
  }
  return split;
}

/** How many lines of running text a would-be column has. None if many are short entries. */
function columnLines(phrases: Phrase[]): number {
  const lines = phrases.filter(isProse).length;
  return lines >= FEWEST_COLUMN_LINES && lines > 0.55 * phrases.length ? lines : 0;
}

function toBlocks(phrases: Phrase[]): Phrase[][] {
  const near = indexByRow(phrases, medianOf(phrases, heightOf));
  // A caption set between two columns does not end them.
  const flanked = new Set(
    phrases.filter((phrase) => {
      const level = near(phrase).filter(
        (other) => other !== phrase && sharedHeight(phrase, other) > 0,
      );
      return (
        level.some(isProse) &&
        level.some(({ right }) => right < phrase.left) &&
        level.some(({ left }) => left > phrase.right)
      );
    }),
  );
  const best = bestOf(
    phrases.filter(isProse).map((start) => splitBeside(start, phrases, flanked)),
    ({ left, right, inset }) => Math.min(columnLines(left), columnLines(right)) - inset.length,
  );
  return best ? Object.values(best).flatMap(toBlocks) : [phrases];
}

/** Above zero when one phrase carries on where another ends; higher when they are more level. */
function continuity(before: Phrase, phrase: Phrase): number {
  const [a, b] = [before, phrase].map(({ letters }) => bandNear(letters, phrase.left));
  return sharedHeight(a, b) / Math.max(heightOf(a), heightOf(b)) - 0.35;
}

function toRows(block: Phrase[]): Row[] {
  const rows: Row[] = [];
  for (const phrase of block.toSorted(leftToRight)) {
    const row = bestOf(rows, (row) => continuity(row[row.length - 1], phrase));
    if (row) row.push(phrase);
    else rows.push([phrase]);
  }
  return rows.sort((a, b) => middleOf(enclose(a)) - middleOf(enclose(b)));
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
