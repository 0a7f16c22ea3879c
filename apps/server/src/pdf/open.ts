import { constants, inflateSync } from 'node:zlib';

import {
  ParseSpeeds,
  PDFArray,
  PDFDocument,
  PDFName,
  PDFParser,
  PDFRawStream,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { FAX_LIMITS } from '@flatleaf/contract/fax';

import { Refusal } from '../refusal';
import { tooComplex, unreadable } from './task';

const MAX_UNPACKED_BYTES = 16_000_000;

/**
 * pdf-lib unpacks object and cross-reference streams with no limit, and outside the heap that the
 * worker caps. This parser measures each one first. No other stream is ever unpacked here.
 */
class MeasuringParser extends PDFParser {
  /** Kept here because the parser skips an object that throws. */
  refusal?: Refusal;
  private room = MAX_UNPACKED_BYTES;

  override parseObject(ref?: PDFRef): PDFObject {
    const object = super.parseObject(ref);
    if (!(object instanceof PDFRawStream)) return object;
    if (!['/ObjStm', '/XRef'].includes(String(object.dict.lookup(PDFName.Type)))) return object;
    const refusal = this.measure(object);
    if (!refusal) return object;
    this.refusal ??= refusal;
    throw refusal;
  }

  private measure({ dict, contents }: PDFRawStream): Refusal | undefined {
    const filter = dict.lookup(PDFName.of('Filter'));
    if (!filter) return;
    const filters = filter instanceof PDFArray ? filter.asArray() : [filter];
    if (filters.length !== 1 || filters[0] !== PDFName.FlateDecode) return tooComplex();
    try {
      const options = { maxOutputLength: this.room, finishFlush: constants.Z_SYNC_FLUSH };
      this.room -= inflateSync(contents, options).length;
    } catch (error) {
      if (!(error instanceof RangeError)) return unreadable();
      this.room = 0;
      return tooComplex();
    }
  }
}

/** Opens an uploaded PDF, or throws the reason why it cannot be faxed. */
export async function openUpload(bytes: Buffer): Promise<PDFDocument> {
  // pdf-lib opens what is left of a cut-off file, whose missing pages would arrive blank.
  const isCutOff = bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf(' obj');
  if (!bytes.subarray(0, 1024).includes('%PDF-') || isCutOff) throw unreadable();
  await assertSafeToLoad(bytes);

  const pdf = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  // Saving would unpack this stream with no limit, and a fax has no use for it.
  pdf.catalog.delete(PDFName.of('Metadata'));
  const pages = pdf.getPageCount();
  if (pages > FAX_LIMITS.pages) {
    const message = `A fax can have at most ${FAX_LIMITS.pages} pages. This one has ${pages}.`;
    throw new Refusal('too-many-pages', message);
  }
  if (pages === 0 || pages !== pdf.catalog.Pages().Count().asNumber()) throw unreadable();
  return pdf;
}

async function assertSafeToLoad(bytes: Buffer): Promise<void> {
  const parser = new MeasuringParser(bytes);
  const context = await parser.parseDocument();
  if (context.lookup(context.trailerInfo.Encrypt)) {
    throw new Refusal('encrypted-pdf', 'A PDF that is protected by a password cannot be faxed.');
  }
  if (parser.refusal) throw parser.refusal;
}
