import { squareToQuad } from '../geometry/homography';
import { distance, mapQuad, scaleQuad } from '../geometry/quad';
import type { Quad, Size } from '../model/plane';

/** A phone's main camera, in diagonals of its picture: 27 mm on film. */
const FOCAL_LENGTH = 0.63;

/** The page's true proportions, at the size that keeps all the detail that the photo has. */
export function naturalSize(photo: Size, corners: Quad): Size {
  const outline = scaleQuad(corners, photo);
  const focal = FOCAL_LENGTH * Math.hypot(photo.width, photo.height);
  const m = squareToQuad(
    mapQuad(outline, ({ x, y }) => ({ x: x - photo.width / 2, y: y - photo.height / 2 })),
  );
  const ratio = Math.hypot(m[0], m[3], m[6] * focal) / Math.hypot(m[1], m[4], m[7] * focal);
  const [top, right, bottom, left] = outline.map((p, i) => distance(p, outline[(i + 1) % 4]));
  const height = Math.max(left, right, top / ratio, bottom / ratio);
  return { width: height * ratio, height };
}
