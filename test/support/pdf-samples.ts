import { writePdf, type PdfOrder } from '@flatleaf/engine/client/pdf';
import type { Engine } from '@flatleaf/engine/client/types';
import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Sheet } from '@flatleaf/engine/model/sheet';
import type { Word } from '@flatleaf/engine/model/words';
import sharp from 'sharp';

/** One for each recognition language, with the letters that are particular to it. */
export const SENTENCES = [
  'The invoice is due (in full) on Friday',
  'Größere Änderungen müssen geprüft werden',
  'Perché la città è più bella così',
  'Le garçon a reçu un œuf à Noël',
  '¿Cuándo llegará el niño mañana?',
  'Съёмка счёта займёт минуту',
  'A informação não está disponível',
  'De geïnde coöperatie is beëindigd',
  'Işığı açık bırakmayın İstanbul',
  'Żółta łódź płynęła wzdłuż brzegu',
  'Räkningen är försenad på måndag',
  'Blåbær og øl på brygga',
  '請求書は金曜日までにお支払いください',
  '请在星期五之前支付这张发票',
  '請在星期五之前支付這張發票',
  'Účet přijde ve čtvrtek ještě včas',
  'Æbler og smør står på bordet',
  'Το τιμολόγιο λήγει την Παρασκευή',
  'Račun će stići između žetvi',
  'Õunad ja köögiviljad müüakse täna',
  'Ґанок її будинку є високим',
];

/** A sheet whose original is the given SVG shapes on white. */
export async function drawnSheet(shapes = '', width = 600, height = 800): Promise<Sheet> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const image = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
  const front = { image: new Uint8Array(image), corners: FULL_FRAME };
  return { front, back: null, physicalSize: null, look: 'untouched', rotation: 0, marks: [] };
}

/** Sets lines of text as recognition would find them, with boxes of uneven height. */
export function setWords(lines: string[], { left = 0.05, slope = 0 } = {}): Word[] {
  return lines.flatMap((line, row) => {
    const gap = line.includes(' ') ? ' ' : '';
    let x = left;
    return line.split(gap).map((text, i, all): Word => {
      const [w, h] = [text.length * (gap ? 0.01 : 0.02), i % 2 ? 0.011 : 0.016];
      const box = { x, y: 0.08 + row * 0.03 + x * slope - h, w, h };
      x += w + 0.008;
      return { text, box, turn: 0, after: i === all.length - 1 ? '\n' : gap };
    });
  });
}

export async function makePdf(
  engine: Engine,
  pages: { sheet: Sheet; words?: Word[] }[],
  order: Partial<PdfOrder> = {},
): Promise<Buffer> {
  const pieces: Uint8Array[] = [];
  await writePdf(engine, {
    title: 'Sample',
    quality: 'low',
    paper: 'a4',
    layout: 'fitted',
    footer: null,
    password: null,
    pageCount: pages.length,
    loadPage: (index) => ({ words: [], ...pages[index] }),
    write: (bytes) => pieces.push(bytes),
    ...order,
  });
  return Buffer.concat(pieces);
}
