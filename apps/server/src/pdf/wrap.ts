import { LineBreaker } from 'linebreak';

const graphemes = new Intl.Segmenter();

/** Breaks a paragraph where its script allows, and inside a word that is wider than a line. */
export function wrap(
  paragraph: string,
  width: number,
  widthOf: (text: string) => number,
): string[] {
  const pieces = [...words(paragraph)].flatMap((word) =>
    widthOf(word) > width ? Array.from(graphemes.segment(word), ({ segment }) => segment) : word,
  );
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    const needed = widthOf(piece);
    if (used > 0 && used + needed > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += needed;
  }
  return lines;
}

function* words(paragraph: string): Iterable<string> {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}
