import { project, squareToQuad } from '../geometry/homography';
import { boundingBox, boxCorners, mapQuad } from '../geometry/quad';
import { type GreyRaster, inRows } from '../image/raster';
import { warpGrey } from '../image/warp';
import type { Box, Point, Quad, Rotation } from '../model/plane';
import { type Bounds, enclose, heightOf, widthOf } from './bounds';
import type { Survey } from './survey';

/** The part of a page that has text, turned and scaled so that its lines are level. */
export interface Levelled {
  picture: GreyRaster;
  letterHeight: number;
  /** From pixels of the picture to fractions of the page. */
  toPage: (bounds: Bounds) => Box;
}

const MOST_PIXELS = 12e6;

function rotate({ x, y }: Point, degrees: number): Point {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function cornersOf(bounds: Bounds): Quad {
  return boxCorners({ x: bounds.left, y: bounds.top, w: widthOf(bounds), h: heightOf(bounds) });
}

export function level(
  page: GreyRaster,
  survey: Survey,
  turn: Rotation,
  letterHeight: number,
): Levelled {
  const angle = turn - survey.skew;
  const margin = 2 * survey.letterHeight;
  const text = enclose(
    survey.letters.flatMap(cornersOf).map((corner) => {
      const { x, y } = rotate(corner, angle);
      return { left: x - margin, top: y - margin, right: x + margin, bottom: y + margin };
    }),
  );
  const scale = Math.min(
    letterHeight / survey.letterHeight,
    Math.sqrt(MOST_PIXELS / (widthOf(text) * heightOf(text))),
  );
  const [width, height] = [Math.ceil(widthOf(text) * scale), Math.ceil(heightOf(text) * scale)];
  const outline = mapQuad(cornersOf(text), (corner) => rotate(corner, -angle));
  const onPage = squareToQuad(
    mapQuad(outline, ({ x, y }) => ({ x: x / page.width, y: y / page.height })),
  );
  return {
    picture: warpGrey(inRows(page), outline, { width, height }),
    letterHeight: survey.letterHeight * scale,
    toPage: (bounds) =>
      boundingBox(
        cornersOf(bounds).map(({ x, y }) => project(onPage, { x: x / width, y: y / height })),
      ),
  };
}
