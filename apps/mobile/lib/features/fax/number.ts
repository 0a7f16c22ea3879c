import { toE164 } from '@flatleaf/contract/fax-number';
import {
  formatIncompletePhoneNumber,
  getCountryCallingCode,
  parseDigits,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';

import { strings } from '../../i18n';

/** What stands in the number field and in the country picker. */
export interface NumberEntry {
  text: string;
  country: CountryCode;
}

export interface NumberReading {
  /** In E.164 form. */
  number: string | null;
  problem: string | null;
  /** It may be sent, but no number in its country looks like it. */
  doubtful: boolean;
}

/** What gets copied along with a number: "Fax:" or "tel:" before it, "(fax)" or a comma after it. */
const SURROUNDINGS = /^[^\p{Nd}+]*?(?=\(?[\p{Nd}+])|[\s(]+f(ax)?\W*$|[\s,;"'”’>|。、]+$/giu;
const EXTENSION = /\d\W*(ext\w*|x|#|,)\W*\d{1,5}\W*$/i;
const STRAY = /[\p{L}*#,;]|\d.*\+/u;

function bare(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit)
    .replace(SURROUNDINGS, '');
}

function parse({ text, country }: NumberEntry): PhoneNumber | undefined {
  return parsePhoneNumberFromString(toE164(bare(text), country) ?? '');
}

function problemWith(text: string): string | null {
  const { extension, characters, length } = strings.fax.numberProblems;
  if (!text) return null;
  if (EXTENSION.test(text)) return extension;
  return STRAY.test(text) ? characters : length;
}

export function readNumber(entry: NumberEntry): NumberReading {
  const text = bare(entry.text);
  const number = toE164(text, entry.country);
  return number
    ? { number, problem: null, doubtful: !parse(entry)?.isValid() }
    : { number, problem: problemWith(text), doubtful: false };
}

/** Groups the digits as their country does. Text that this would alter in meaning is left alone. */
export function tidied(entry: NumberEntry): NumberEntry {
  const typed = bare(entry.text);
  const text = formatIncompletePhoneNumber(typed.replace(/[^\d+]/g, ''), entry.country);
  const isSame =
    parseDigits(text) === parseDigits(typed) &&
    toE164(text, entry.country) === toE164(typed, entry.country);
  return parseDigits(text).length > 2 && isSame && !STRAY.test(typed) ? { ...entry, text } : entry;
}

/** The entry after a keystroke or a paste. The country follows a number that names its own. */
export function withText(before: NumberEntry, text: string): NumberEntry {
  const parsed = parse({ ...before, text });
  // A comma at the end may be the start of an extension, whose digits must not join the number.
  const endsInDigit = /\p{Nd}\p{C}*$/u.test(text);
  if (parsed?.country && parsed.countryCallingCode !== getCountryCallingCode(before.country)) {
    return { country: parsed.country, text: endsInDigit ? parsed.formatInternational() : text };
  }
  // Regrouping after a deletion, or an edit in the middle, would fight the caret.
  const typed = { ...before, text };
  return endsInDigit && text.startsWith(before.text) ? tidied(typed) : typed;
}

/** The entry after a country is picked. Its code takes the place of one that was typed. */
export function withCountry(before: NumberEntry, country: CountryCode): NumberEntry {
  const hasCode = /^\(?(\+|00)/.test(bare(before.text));
  return tidied({ country, text: (hasCode && parse(before)?.nationalNumber) || before.text });
}

/** An E.164 number, grouped for reading. */
export function displayNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
