import { randomBytes } from 'node:crypto';

import { parsePhoneNumberFromString, type NumberType } from 'libphonenumber-js/max';

import { Refusal } from '../refusal';

const SURCHARGED: NumberType[] = ['PREMIUM_RATE', 'SHARED_COST', 'PERSONAL_NUMBER', 'PAGER'];

/** Whoever knows a job's id can read its status, so it holds 128 random bits. */
export function newJobId(): string {
  return `f_${randomBytes(16).toString('hex')}`;
}

export function isJobId(text: string): boolean {
  return /^f_[\da-f]{32}$/.test(text);
}

/** Refuses the numbers through which a stranger could run up the operator's bill. */
export function assertDiallable(toNumber: string): void {
  const parsed = parsePhoneNumberFromString(toNumber);
  if (!parsed) throw new Refusal('not-allowed', 'The fax number’s country code does not exist.');
  if (parsed.isNonGeographic() || SURCHARGED.includes(dialledType(toNumber))) {
    throw new Refusal('not-allowed', 'Faxes cannot go to premium-rate or non-geographic numbers.');
  }
}

/** Exchanges ignore extra digits, so a number is judged by its longest start that is a real one. */
function dialledType(number: string): NumberType {
  const parsed = parsePhoneNumberFromString(number);
  return parsed && (parsed.getType() ?? dialledType(number.slice(0, -1)));
}

/** Answering another fax with the first one's job would lose it without a word. */
export function assertSameFax(
  first: { fingerprint: string },
  again: { fingerprint: string },
): void {
  if (first.fingerprint !== again.fingerprint) {
    throw new Refusal('key-reused', 'This Idempotency-Key was already used for a different fax.');
  }
}
