import { fitInside, FULL_FRAME, mapQuad } from '@flatleaf/engine/geometry/quad';
import type { Point, Quad, Size } from '@flatleaf/engine/model/plane';

/** How a page lies before the camera. Angles are in degrees. */
export interface Pose {
  /** At 1, a page that faces the camera just fits the picture. */
  fill?: number;
  /** Clockwise, on the desk. */
  turn?: number;
  /** How far the top of the desk leans away. */
  tilt?: number;
  /** From the middle, in fractions of the picture. */
  shift?: Point;
}

/** A phone's main lens, in long edges of its picture. */
const FOCAL_LENGTH = 0.8;

/** Where a pinhole camera sees the corners of a sheet, in fractions of its picture. */
export function poseCorners(sheet: Size, picture: Size, pose: Pose = {}): Quad {
  const { fill = 0.76, turn = -3, tilt = 12, shift = { x: 0, y: -0.02 } } = pose;
  const [spin, lean] = [(turn * Math.PI) / 180, (tilt * Math.PI) / 180];
  const { width, height } = fitInside(sheet, picture);
  const focal = FOCAL_LENGTH * Math.max(picture.width, picture.height);
  return mapQuad(FULL_FRAME, (corner) => {
    const [u, v] = [(corner.x - 0.5) * width * fill, (corner.y - 0.5) * height * fill];
    const x = u * Math.cos(spin) - v * Math.sin(spin) + shift.x * picture.width;
    const y = u * Math.sin(spin) + v * Math.cos(spin) + shift.y * picture.height;
    const scale = focal / (focal - y * Math.sin(lean));
    return {
      x: 0.5 + (x * scale) / picture.width,
      y: 0.5 + (y * Math.cos(lean) * scale) / picture.height,
    };
  });
}
