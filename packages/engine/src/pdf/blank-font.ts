// One font for every script: each UTF-16 unit is a character code, and all show one inkless glyph.
import {
  PDFHexString,
  toHexStringOfMinLength,
  type PDFContext,
  type PDFDict,
} from '@cantoo/pdf-lib';

import { joinBytes } from './bytes';
import { sealString, type PdfLock } from './encryption';

const NAME = 'FlatleafBlank';
const [EM, ADVANCE, ASCENT, DESCENT] = [1000, 500, 800, -200];
const BOUNDS = [0, DESCENT, ADVANCE, ASCENT];

/** As fractions of the font size. */
export const GLYPH = { width: ADVANCE / EM, ascent: ASCENT / EM };

/** The tables that a TrueType font needs inside a PDF, as 16-bit words, in alphabetical order. */
const TABLES = {
  // A diagonal with no area. Readers size a selection by the outline, and some skip an empty one.
  glyf: [1, ...BOUNDS, 1, 0, 0x0101, 0, ADVANCE, DESCENT, EM],
  head: [1, 0, 1, 0, 0, 0, 0x5f0f, 0x3cf5, 3, EM, ...zeros(8), ...BOUNDS, 0, 8, 2, 0, 0],
  hhea: [1, 0, ASCENT, DESCENT, 0, ADVANCE, 0, 0, ADVANCE, 1, ...zeros(7), 2],
  hmtx: [ADVANCE, 0, ADVANCE, 0],
  loca: [0, 0, 12],
  maxp: [1, 0, 2, 2, 1, 0, 0, 1, ...zeros(8)],
};

function zeros(count: number): number[] {
  return Array<number>(count).fill(0);
}

function bigEndian(words: number[]): Uint8Array {
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word]));
}

function fontFile(): Uint8Array {
  const tables = Object.entries(TABLES);
  const body: number[] = [];
  const directory = tables.map(([tag, words]) => {
    const offset = 12 + 16 * tables.length + 2 * body.length;
    const checksum = words.reduce((sum, word, i) => sum + (i % 2 ? word & 0xffff : word << 16), 0);
    body.push(...words, ...zeros(words.length % 2));
    return joinBytes(tag, bigEndian([checksum >> 16, checksum, 0, offset, 0, 2 * words.length]));
  });
  return joinBytes(bigEndian([1, 0, tables.length, 64, 2, 32]), ...directory, bigEndian(body));
}

/** A range may vary only its last byte, so the identity takes 256 of them. */
function unicodeMap(): string {
  const ranges = Array.from({ length: 256 }, (_, byte) => {
    const high = toHexStringOfMinLength(byte, 2);
    return `1 beginbfrange <${high}00> <${high}FF> <${high}00> endbfrange`;
  });
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <FFFF> endcodespacerange',
    ...ranges,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

export async function describeBlankFont(
  context: PDFContext,
  lock: PdfLock | null,
): Promise<PDFDict> {
  const file = fontFile();
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: NAME,
    Flags: 5,
    FontBBox: BOUNDS,
    ItalicAngle: 0,
    Ascent: ASCENT,
    Descent: DESCENT,
    CapHeight: ASCENT,
    StemV: 80,
    FontFile2: context.register(context.flateStream(file, { Length1: file.length })),
  });
  const glyphs = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: NAME,
    CIDSystemInfo: {
      Registry: await sealString('Adobe', lock),
      Ordering: await sealString('Identity', lock),
      Supplement: 0,
    },
    DW: ADVANCE,
    CIDToGIDMap: context.register(context.flateStream('\x00\x01'.repeat(0x10000))),
    FontDescriptor: context.register(descriptor),
  });
  return context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: NAME,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(glyphs)],
    ToUnicode: context.register(context.flateStream(unicodeMap())),
  });
}

export function encodeText(text: string): PDFHexString {
  const units = text.split('').map((unit) => toHexStringOfMinLength(unit.charCodeAt(0), 4));
  return PDFHexString.of(units.join(''));
}
