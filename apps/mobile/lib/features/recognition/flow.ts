import { boxCorners, turnPoint } from '@flatleaf/engine/geometry/quad';
import { joinWords, type Word } from '@flatleaf/engine/model/words';

/** A word that ends so runs on into the next line: a hyphen, or a script that has no spaces. */
const RUNS_ON = /.[-\u00ad\u2010]$|[\u3000-\u9fff\uff00-\uffef]$/;
const UNSPACED = /^[\u3000-\u9fff]/;
const LIST_MARKER = /^(\(?\w{1,2}[.)]|[-–—•*·・])$/;

// Both in widths of the line's average letter.
const PROSE_LENGTH = 30;
const TABLE_GAP = 3;

/** What stands between a word and the next when they are put on one line. */
export function gapAfter({ text, after }: Word): '' | ' ' {
  return after === '' || (after !== ' ' && RUNS_ON.test(text)) ? '' : ' ';
}

function splitAfter(words: Word[], end: Word['after']): Word[][] {
  const groups: Word[][] = [];
  words.forEach((word, i) => {
    if (i === 0 || words[i - 1].after === end) groups.push([]);
    groups[groups.length - 1].push(word);
  });
  return groups;
}

/** Where a word begins and ends along its line. */
function spanOf({ box, turn }: Word): { start: number; end: number } {
  const along = boxCorners(box).map((corner) => turnPoint(corner, turn).x);
  return { start: Math.min(...along), end: Math.max(...along) };
}

/** Whether a line is running text with no room left for the next word. */
function isFull(line: Word[], next: Word, margin: number): boolean {
  const spans = line.map(spanOf);
  const { end } = spans[spans.length - 1];
  const ink = spans.reduce((sum, span) => sum + span.end - span.start, 0);
  const letter = ink / line.reduce((sum, { text }) => sum + text.length, 0);
  const wanted = spanOf(next);
  return (
    end - spans[0].start >= PROSE_LENGTH * letter &&
    spans.every(({ start }, i) => i === 0 || start - spans[i - 1].end < TABLE_GAP * letter) &&
    end + letter + wanted.end - wanted.start > margin &&
    !LIST_MARKER.test(next.text)
  );
}

/** The words of a paragraph after which the line ended only because the paper did. */
function wrapsIn(paragraph: Word[]): Word[] {
  const lines = splitAfter(paragraph, '\n');
  const lasts = lines.map((line) => line[line.length - 1]);
  const margin = Math.max(...lasts.map((word) => spanOf(word).end));
  const full = lines.slice(1).flatMap(([next], i) => (isFull(lines[i], next, margin) ? i : []));
  // Rows of a list or a receipt can be full too, but none of them begins in mid-sentence.
  const prose = full.some((i) => {
    const [initial = ''] = lines[i + 1][0].text;
    return initial !== initial.toUpperCase() || UNSPACED.test(initial);
  });
  return prose ? full.map((i) => lasts[i]) : [];
}

/** A page's text with its paragraphs free to wrap anew. Addresses, lists and tables keep their lines. */
export function flowingText(words: Word[]): string {
  const wraps = new Set(splitAfter(words, '\n\n').flatMap(wrapsIn));
  return joinWords(
    words.map((word) => (wraps.has(word) ? { ...word, after: gapAfter(word) } : word)),
  );
}
