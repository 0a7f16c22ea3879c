import type { Word } from '@flatleaf/engine/model/words';

import { fold } from '../library/fold';
import { gapAfter } from '../recognition/flow';

// Print, recognition and keyboards each write these their own way, so a search ignores them.
const HYPHENS_AND_QUOTES = /[-\u00ad\u2010-\u2015\u2212'"`\u02bc\u2018-\u201f«»「」]/g;
const SIGNS = /[()[\]?!¿¡;、。$€£¥]|[.,:](?!\d)/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const THOUSANDS_MARK = /[.,](?=\d{3}(?!\d))/g;

/** In an amount or a date, these and the slash count as one. */
const NUMBER_MARK = /[.,]/g;

const DATE = /\b(\d{1,4})[-./](\d\d?)[-./](\d\d|\d{4})\b(?![-./]\d)/g;

/** Keeps the words apart while a page is folded in one call, which on Hermes is far quicker. */
const BETWEEN_WORDS = '\ue000';

/** The space between groups of digits, as in a telephone number, an IBAN or 1 234. */
const DIGIT_GAP = / (?:(?<=\d\d )(?=\ue000?\d\d)|(?<=\d )(?=\ue000?\d{3}))/g;

/** Text as it is searched. */
export function searchable(text: string): string {
  return [HYPHENS_AND_QUOTES, INVISIBLE, SIGNS, THOUSANDS_MARK]
    .reduce((rest, ignored) => rest.replace(ignored, ''), fold(text))
    .replace(NUMBER_MARK, '/');
}

/** Between an amount and a currency that is typed against it, as in RM14.10 or 14,10zł. */
const BESIDE_AMOUNT = /(?<=\b[a-z]{1,3})(?=\d+\/\d)|(?<=\d\/\d\d)(?=[a-z]{1,3}\b)/g;

export function termsOf(query: string): string[] {
  return searchable(query).replace(BESIDE_AMOUNT, ' ').split(/\s+/).filter(Boolean);
}

const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Whether searchable text has the term other than inside a longer word or number. */
export function standsAlone(term: string, text: string): boolean {
  for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + 1)) {
    if (!LETTER_OR_DIGIT.test(text.charAt(at - 1) + text.charAt(at + term.length))) return true;
  }
  return false;
}

/** The terms side by side, as they would stand in a page's searchable text. */
export function phraseOf(terms: string[]): string {
  return terms.join(' ').replace(DIGIT_GAP, '');
}

/** Each word as it is searched, with the gap after it. Joined, they are the page's searchable text. */
export function piecesOf(words: Word[]): string[] {
  const marked = words.map((word) => word.text.replaceAll(BETWEEN_WORDS, '') + gapAfter(word));
  // A date is held in both the forms that typing it can give: 29/12/2027 and 29122027.
  const text = marked.join(BETWEEN_WORDS).replace(DATE, '$1/$2/$3\n$1$2$3');
  return searchable(text).replace(DIGIT_GAP, '').split(BETWEEN_WORDS);
}

/** The pages on screen are matched again at each key. */
const knownPieces = new WeakMap<Word[], string[]>();

/** The words that hold the terms as a phrase or, on a page without the phrase, any of the terms. */
export function matchingWords(words: Word[], terms: string[]): Word[] {
  const pieces = knownPieces.get(words) ?? piecesOf(words);
  knownPieces.set(words, pieces);
  const text = pieces.join('');
  const phrase = phraseOf(terms);
  const matched = new Uint8Array(text.length);
  for (const wanted of terms.length > 1 && text.includes(phrase) ? [phrase] : terms) {
    for (let at = text.indexOf(wanted); at >= 0; at = text.indexOf(wanted, at + wanted.length)) {
      matched.fill(1, at, at + wanted.length);
    }
  }
  let start = 0;
  return words.filter((_, i) => matched.subarray(start, (start += pieces[i].length)).includes(1));
}

export interface SnippetPart {
  text: string;
  found: boolean;
}

const WORDS_BEFORE = 3;
const SNIPPET_WORDS = 40;

/** The text around a page's first match, as it is printed. Its end is for the screen to cut. */
export function snippetOf(words: Word[], terms: string[]): SnippetPart[] {
  const matches = matchingWords(words, terms);
  if (matches.length === 0) return [];
  const first = Math.max(0, words.indexOf(matches[0]) - WORDS_BEFORE);
  const parts: SnippetPart[] = [];
  const add = (text: string, found: boolean): void => {
    const last = parts.at(-1);
    if (last?.found === found) last.text += text;
    else if (text) parts.push({ text, found });
  };
  if (first > 0) add('…', false);
  words.slice(first, first + SNIPPET_WORDS).forEach((word, i, shown) => {
    const found = matches.includes(word);
    add(word.text, found);
    add(gapAfter(word), found && matches.includes(shown[i + 1]));
  });
  return parts;
}
