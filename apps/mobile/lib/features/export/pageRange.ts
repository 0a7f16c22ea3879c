import { strings } from '../../i18n';

/** `indices` count from 0 and are in the document's order. With a problem there are none. */
export interface PageRange {
  indices: number[];
  problem: string | null;
}

/** Brings "Pages 1 to 3 and 7", "１〜３、７" and the like to the form "1-3", "7". */
function splitIntoSpans(typed: string, pageCount: number): string[] {
  return typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(pages?|pp?\.?)/g, ' ')
    .replace(/\b(end|last)\b/g, String(pageCount))
    .replace(/\ball\b/g, `1-${pageCount}`)
    .replace(/\s*([\p{Pd}−~ー]+|\.{2,}|to|through)\s*/gu, '-')
    .replace(/[.。]\s*$/, '')
    .split(/[\s,;、&+]|and/)
    .filter(Boolean);
}

/** Reads pages as people type them. Nothing typed means all of them. */
export function readPageRange(typed: string, pageCount: number): PageRange {
  const spans: number[][] = [];
  for (const span of splitIntoSpans(typed, pageCount)) {
    if (!/^(\d+-?\d*|-\d+)$/.test(span)) {
      return { indices: [], problem: strings.export.rangeUnreadable };
    }
    const [from, to = from] = span.split('-');
    const ends = [Number(from || 1), Number(to || pageCount)];
    const absent = ends.find((number) => number < 1 || number > pageCount);
    if (absent !== undefined) {
      return { indices: [], problem: strings.export.noSuchPage(absent, pageCount) };
    }
    spans.push([Math.min(...ends) - 1, Math.max(...ends)]);
  }
  const indices = Array.from({ length: pageCount }, (_, index) => index).filter(
    (index) => spans.length === 0 || spans.some(([from, to]) => index >= from && index < to),
  );
  return { indices, problem: null };
}
