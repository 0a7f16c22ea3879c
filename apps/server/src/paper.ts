/** In points. */
export const PAPER = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;
export type PaperName = keyof typeof PAPER;
export type Paper = (typeof PAPER)[PaperName];

/** The paper that the receiving machine most likely holds. */
export function paperAt(toNumber: string): PaperName {
  return toNumber.startsWith('+1') ? 'letter' : 'a4';
}
