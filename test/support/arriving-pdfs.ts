import { PDFDocument, rgb, StandardFonts, type PDFFont } from '@cantoo/pdf-lib';
import type { RangedFile } from '@flatleaf/engine/model/intake';

/** A PDF as another program would write it, with whatever `compose` puts in. */
export async function composePdf(
  compose: (pdf: PDFDocument, font: PDFFont) => unknown,
): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  await compose(pdf, await pdf.embedFont(StandardFonts.Helvetica));
  return Buffer.from(await pdf.save());
}

/** A4 pages of text, headed "Clause 1", "Clause 2" and so on, each with a red seal at its top right. */
export function contractPdf(pages: number, password?: string): Promise<Buffer> {
  const line = 'The tenant shall keep the premises in good repair and return every key on leaving.';
  return composePdf((pdf, font) => {
    for (let number = 1; number <= pages; number++) {
      const page = pdf.addPage([595.28, 841.89]);
      page.drawText(`Clause ${number}`, { x: 72, y: 750, size: 24, font });
      page.drawText(`${line}\n`.repeat(36), { x: 72, y: 700, size: 12, lineHeight: 17, font });
      page.drawCircle({ x: 500, y: 770, size: 30, color: rgb(0.9, 0.1, 0.1) });
    }
    if (password) pdf.encrypt({ userPassword: password, ownerPassword: `${password}!` });
  });
}

/** A file in memory, offered as the app offers a picked one. */
export function inRanges(bytes: Uint8Array): RangedFile {
  return {
    size: bytes.length,
    read: async ({ offset, length }) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}
