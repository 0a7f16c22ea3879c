import { format } from 'date-fns/format';

import { strings } from '../../i18n';
import { PlainError } from '../errors';

const TITLE_MAX = 120;

/** One line, composed, with no space around it. */
function tidy(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Why a typed title cannot be used, or null when it can. */
export function titleProblem(typed: string): string | null {
  const { length } = [...tidy(typed)];
  if (length === 0) return strings.storage.titleEmpty;
  return length > TITLE_MAX ? strings.storage.titleTooLong(TITLE_MAX) : null;
}

export function checkedTitle(typed: string): string {
  const problem = titleProblem(typed);
  if (problem) throw new PlainError(problem);
  return tidy(typed);
}

/** A title for a new document: `suggestion` cut to fit, or "Scan" with the local date and time. */
export function titleFrom(suggestion = ''): string {
  const fitted = [...tidy(suggestion)].slice(0, TITLE_MAX).join('').trim();
  return fitted || strings.storage.defaultTitle(format(new Date(), 'yyyy-MM-dd HH.mm'));
}
