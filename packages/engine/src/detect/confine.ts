import { boundingBox, boxCorners, clamp, isConvex, mapQuad } from '../geometry/quad';
import type { Point, Quad } from '../model/plane';
import { depthInside, sidesOf } from './line';
import type { FoundPage } from './search';

function within(outline: Quad): (spot: Point) => boolean {
  const sides = sidesOf(outline);
  return (spot) => depthInside(sides, spot) > 0;
}

/**
 * Brings corners that are out of view into the picture. That pulls their sides inwards, so the
 * outline then widens towards its bounding box until it cuts off no print.
 */
export function confine({ corners, print }: FoundPage): Quad {
  const onPage = print.filter(within(corners));
  const pulled = mapQuad(corners, ({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) }));
  const box = boxCorners(boundingBox(pulled));
  const widening = [0, 0.25, 0.5, 0.75].map((share) =>
    mapQuad(pulled, ({ x, y }, i) => ({
      x: x + (box[i].x - x) * share,
      y: y + (box[i].y - y) * share,
    })),
  );
  return widening.find((outline) => isConvex(outline) && onPage.every(within(outline))) ?? box;
}
