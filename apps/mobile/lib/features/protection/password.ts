import { strings } from '../../i18n';

const [SHORTEST, LONGEST] = [4, 32];

export const PASSWORD_RULE = strings.protection.lengthRule(SHORTEST, LONGEST);

/** The same letters are the same password on any keyboard. PDF readers use this form too. */
export function normalisePassword(typed: string): string {
  return typed.normalize('NFKC');
}

export function isUsablePassword(typed: string): boolean {
  const { length } = [...normalisePassword(typed)];
  return length >= SHORTEST && length <= LONGEST;
}

/** A rough guide, from how many different characters of how many kinds there are. */
export function strengthOf(typed: string): 'weak' | 'fair' | 'strong' {
  const kinds = [
    [/\d/, 10],
    [/\p{Ll}/u, 26],
    [/\p{Lu}/u, 26],
    [/[^\d\p{Ll}\p{Lu}]/u, 30],
  ] as const;
  const alphabet = kinds.reduce((size, [kind, count]) => size + (kind.test(typed) ? count : 0), 1);
  const bits = new Set(typed).size * Math.log2(alphabet);
  if (bits < 45) return 'weak';
  return bits < 68 ? 'fair' : 'strong';
}
