/** The whole number from 1 to `last` that was typed, or null. */
export function readPosition(typed: string, last: number): number | null {
  const digits = /^(\d+)\.?$/.exec(typed.normalize('NFKC').trim());
  const position = Number(digits?.[1]);
  return position >= 1 && position <= last ? position : null;
}
