import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

const E164 = /^\+[1-9]\d{6,14}$/;

/** Separators, and the invisible direction marks that come with a number copied from Contacts. */
const PUNCTUATION = /[\s()[\]./_·•∙・\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\u30fc]/g;

/**
 * A number as typed or pasted, in E.164 form, or null unless it has 7 to 15 digits with its country
 * code. `country` serves a number that starts with neither + nor 00.
 */
export function toE164(typed: string, country?: CountryCode): string | null {
  const compact = typed.normalize('NFKC').replace(PUNCTUATION, '');
  if (!/^\+?\d+$/.test(compact)) return null;

  // The country's own dialling rules come first: in Australia, 0011 is what calls abroad.
  const asDialled = parsePhoneNumberFromString(compact, country);
  const international = compact.replace(/^\+?00/, '+');
  const parsed = asDialled?.isValid()
    ? asDialled
    : parsePhoneNumberFromString(international, country);
  const number = parsed?.number ?? international;
  // With a trunk prefix too many, the server would read a number other than the one shown.
  const isSettled = !parsed || parsePhoneNumberFromString(number)?.number === number;
  return isSettled && E164.test(number) ? number : null;
}
