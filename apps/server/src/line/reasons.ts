/** Why a fax failed, as its sender reads it. */
export const REASONS = {
  busy: 'The line was busy.',
  noAnswer: 'There was no answer.',
  notAFax: 'No fax machine answered. Check the number.',
  brokenOff: 'The call broke off. Some pages may have arrived.',
  unprintable: 'The document could not be turned into fax pages.',
  stopped: 'The fax service stopped this fax.',
  tooLate: 'The fax could not be sent in time.',
  lineDown: 'The fax line is out of order. Nothing was sent.',
  unknown: 'It is not known whether this fax arrived. Ask the recipient before you send it again.',
  other: 'The fax could not be sent.',
} as const;
