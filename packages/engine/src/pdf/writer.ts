// The part that loads on first use. Objects are numbered in the order in which they are written:
// each page's own, then the page tree, the font and the rest. So a page can be made on any worker,
// knowing only its index and the page count.
import {
  concatTransformationMatrix,
  drawObject,
  JpegEmbedder,
  PDFContext,
  PDFCrossRefSection,
  PDFHexString,
  PDFRawStream,
  PDFRef,
  PDFString,
  PDFTrailer,
  PDFTrailerDict,
  popGraphicsState,
  pushGraphicsState,
  type PDFOperator,
} from '@cantoo/pdf-lib';

import type { PageLayout } from '../geometry/paper';
import { FULL_FRAME, mapQuad } from '../geometry/quad';
import type { Bytes } from '../model/bytes';
import type { Rotation, Size } from '../model/plane';
import type { Word } from '../model/words';
import { describeBlankFont } from './blank-font';
import { joinBytes, random } from './bytes';
import { createLock, describeLock, seal, sealString, type PdfLock } from './encryption';
import { mediaBox, tidy, toPdfSpace } from './space';
import { drawWords, FONT_KEY } from './text-layer';

/** Its picture, its contents and, last, the page itself. */
const OBJECTS_PER_PAGE = 3;

export interface Picture extends Size {
  codec: 'jpeg' | 'g4';
  bytes: Bytes;
}

/** What every piece of one file is told. */
export interface PdfPlan {
  pageCount: number;
  lock: PdfLock | null;
}

export interface PdfSummary {
  title: string;
  searchable: boolean;
  /** Asks print dialogs not to scale, as an ID card needs. */
  trueSize: boolean;
  /** The length of each piece written so far: the header, then every object. */
  lengths: number[];
}

interface PageParts {
  index: number;
  picture: Picture;
  layout: PageLayout;
  words: Word[];
  rotation: Rotation;
}

function sharedRefs({ pageCount }: PdfPlan): Record<'tree' | 'font', PDFRef> {
  const last = pageCount * OBJECTS_PER_PAGE;
  return { tree: PDFRef.of(last + 1), font: PDFRef.of(last + 2) };
}

function serialise(context: PDFContext, { lock }: PdfPlan): Promise<Bytes[]> {
  return Promise.all(
    context.enumerateIndirectObjects().map(async ([{ objectNumber }, object]) => {
      const sealed =
        object instanceof PDFRawStream
          ? PDFRawStream.of(object.dict, await seal(object.contents as Bytes, lock))
          : object;
      const [opening, closing] = [joinBytes(`${objectNumber} 0 obj\n`), joinBytes('\nendobj\n')];
      const bytes = new Uint8Array(opening.length + sealed.sizeInBytes() + closing.length);
      bytes.set(opening);
      bytes.set(closing, opening.length + sealed.copyBytesInto(bytes, opening.length));
      return bytes;
    }),
  );
}

async function embedPicture(
  context: PDFContext,
  { codec, bytes, width, height }: Picture,
): Promise<PDFRef> {
  if (codec === 'jpeg') return (await JpegEmbedder.for(bytes)).embedIntoContext(context);
  const image = context.stream(bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: width, Rows: height },
  });
  return context.register(image);
}

function drawPicture(layout: PageLayout): PDFOperator[] {
  const [top, , right, origin] = mapQuad(FULL_FRAME, (corner) => toPdfSpace(corner, layout));
  const [a, b, c, d] = [right, top].flatMap(({ x, y }) => [x - origin.x, y - origin.y]).map(tidy);
  return [
    pushGraphicsState(),
    concatTransformationMatrix(a, b, c, d, origin.x, origin.y),
    drawObject('Picture'),
    popGraphicsState(),
  ];
}

export async function begin(
  password: string | null,
): Promise<{ header: Bytes; lock: PdfLock | null }> {
  return {
    header: joinBytes(PDFContext.create().header.toString(), '\n'),
    lock: password === null ? null : await createLock(password),
  };
}

export async function page(plan: PdfPlan, parts: PageParts): Promise<Bytes[]> {
  const { index, picture, layout, words, rotation } = parts;
  const { tree, font } = sharedRefs(plan);
  const context = PDFContext.create();
  context.largestObjectNumber = index * OBJECTS_PER_PAGE;
  const contents = [...drawPicture(layout), ...drawWords(words, rotation, layout)];
  const dictionary = context.obj({
    Type: 'Page',
    Parent: tree,
    MediaBox: mediaBox(layout),
    Resources: {
      XObject: { Picture: await embedPicture(context, picture) },
      Font: words.length > 0 ? { [FONT_KEY]: font } : undefined,
    },
    Contents: context.register(context.flateStream(contents.join('\n'))),
  });
  context.register(dictionary);
  return serialise(context, plan);
}

export async function end(plan: PdfPlan, summary: PdfSummary): Promise<Bytes> {
  const { pageCount, lock } = plan;
  const { tree, font } = sharedRefs(plan);
  const context = PDFContext.create();
  const pages = Array.from({ length: pageCount }, (_, i) => PDFRef.of((i + 1) * OBJECTS_PER_PAGE));
  context.assign(tree, context.obj({ Type: 'Pages', Kids: pages, Count: pageCount }));
  if (summary.searchable) {
    context.largestObjectNumber = font.objectNumber;
    context.assign(font, await describeBlankFont(context, lock));
  }
  const catalogue = context.obj({
    Type: 'Catalog',
    Pages: tree,
    ViewerPreferences: summary.trueSize ? { PrintScaling: 'None' } : undefined,
    Extensions: lock ? { ADBE: { BaseVersion: '1.7', ExtensionLevel: 8 } } : undefined,
  });
  const details = context.obj({
    Title: await sealString(PDFHexString.fromText(summary.title).asBytes(), lock),
    Producer: await sealString('Flatleaf', lock),
    CreationDate: await sealString(PDFString.fromDate(new Date()).asString(), lock),
  });
  const id = PDFHexString.fromBytes(random(16));
  const trailer = context.obj({
    Root: context.register(catalogue),
    Info: context.register(details),
    Encrypt: lock ? context.register(describeLock(context, lock)) : undefined,
    ID: [id, id],
    Size: context.largestObjectNumber + 1,
  });

  const objects = await serialise(context, plan);
  const table = PDFCrossRefSection.create();
  let offset = 0;
  [...summary.lengths, ...objects.map(({ length }) => length)].forEach((length, number) => {
    if (number > 0) table.addEntry(PDFRef.of(number), offset);
    offset += length;
  });
  const tail = [
    table,
    PDFTrailerDict.of(trailer),
    '\n',
    PDFTrailer.forLastCrossRefSectionOffset(offset),
    '\n',
  ];
  return joinBytes(...objects, tail.join(''));
}
