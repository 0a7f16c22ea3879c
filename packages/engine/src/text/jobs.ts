import type { LanguageCode } from '@flatleaf/contract/languages';

import { paint, withBitmap } from '../image/codec';
import { type GreyRaster, longEdgeOf, scaleWithin, withLongEdge } from '../image/raster';
import type { Bytes } from '../model/bytes';
import type { Box, Rotation } from '../model/plane';
import type { Sheet, Shot } from '../model/sheet';
import type { Word } from '../model/words';
import { correctGrey } from '../page/correct';
import { type Photo, withLayout } from '../page/layout';
import { naturalSize } from '../page/proportions';
import type { Job, JobTools } from '../worker/job';
import { readPage } from './read';
import { openEnglishReader, openReader } from './reader';
import { uprightTurn } from './upright';

// Limits on area, not on an edge, so that a long receipt keeps its detail.
const READING_PIXELS = 6e6;
const GLANCE_PIXELS = 2e6;

interface RecogniseInput {
  sheet: Sheet;
  language: LanguageCode;
  /** Gives the gzipped traineddata. Not called for English, nor by a worker that holds it already. */
  loadPack: () => Promise<Bytes>;
}

function greyWithin(photo: Photo, pixels: number): GreyRaster {
  const size = naturalSize(photo.bitmap, photo.corners);
  return correctGrey(photo, withLongEdge(size, longEdgeOf(size) * scaleWithin(size, pixels)));
}

/** A canvas shrinks less evenly than `correctGrey` does, but several times quicker. */
function glanceAt({ bitmap, corners }: Photo): GreyRaster {
  const scale = scaleWithin(naturalSize(bitmap, corners), GLANCE_PIXELS);
  const { canvas } = paint(bitmap, withLongEdge(bitmap, longEdgeOf(bitmap) * scale));
  const small = { bitmap: canvas.transferToImageBitmap(), corners, lastUse: true };
  return greyWithin(small, GLANCE_PIXELS);
}

function placeIn(frame: Box, { x, y, w, h }: Box): Box {
  return { x: frame.x + x * frame.w, y: frame.y + y * frame.h, w: w * frame.w, h: h * frame.h };
}

/** A page's words in reading order, whatever its filter and marks. Fails with `damaged-pack`. */
async function recognise(
  { sheet, language, loadPack }: RecogniseInput,
  tools: JobTools,
): Promise<Word[]> {
  const read = await (language === 'eng'
    ? openEnglishReader(tools)
    : openReader(language, loadPack, tools));
  // A card's sides are read apart: each may lie its own way, and their edges would pass for letters.
  const sides = await withLayout(sheet, ({ photos }) =>
    photos.map((photo) => ({ frame: photo.box, grey: greyWithin(photo, READING_PIXELS) })),
  );
  return sides.flatMap(({ frame, grey }, index) =>
    readPage(grey, sheet.rotation, read, (done) =>
      tools.progress((index + done) / sides.length),
    ).map((word) => ({ ...word, box: placeIn(frame, word.box) })),
  );
}

/** The turn that sets a page upright, or 0 when unsure. */
async function findUpright({ shot }: { shot: Shot }, tools: JobTools): Promise<Rotation> {
  const { image, corners } = shot;
  const page = await withBitmap(image, (bitmap) => glanceAt({ bitmap, corners }));
  return uprightTurn(page, () => openEnglishReader(tools));
}

export const textJobs = { recognise, findUpright } satisfies Record<string, Job>;
