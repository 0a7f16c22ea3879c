import { strings } from '../../i18n';

/** File systems allow 255 bytes. The rest is for numbers, the extension and a browser's own suffix. */
const STEM_BYTES = 220;

/**
 * A title as a file's name, without the extension. Only what a file system or Android's file
 * addresses refuse is replaced, so letters and digits of every script survive.
 */
export function fileStemOf(title: string): string {
  const allowed = title
    .normalize('NFC')
    .replace(/[\p{Cs}\u202a-\u202e\u2066-\u2069"*?^]/gu, '')
    .replace(/[[<]/g, '(')
    .replace(/[\]>]/g, ')')
    .replace(/:(?=\s)/g, ' -')
    .replace(/[:/\\|]/g, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ');
  const encoder = new TextEncoder();
  let room = STEM_BYTES;
  const fitted = [...allowed].filter((letter) => (room -= encoder.encode(letter).length) >= 0);
  return fitted.join('').replace(/^[. ]+|[. ]+$/g, '') || strings.export.untitled;
}

/** Numbers repeated names, which would otherwise replace each other. */
export function distinctStems(titles: string[]): string[] {
  const taken = new Set<string>();
  return titles.map(fileStemOf).map((stem) => {
    let free = stem;
    for (let copy = 2; taken.has(free.toLowerCase()); copy++) free = `${stem} (${copy})`;
    taken.add(free.toLowerCase());
    return free;
  });
}

/** Padded, so that the files sort in page order. */
export function pageStemOf(stem: string, number: number, pageCount: number): string {
  return `${stem} ${String(number).padStart(Math.max(2, String(pageCount).length), '0')}`;
}
