import type { PageLayout } from '../geometry/paper';
import { turnPoint } from '../geometry/quad';
import type { Point } from '../model/plane';

const POINTS_PER_MM = 72 / 25.4;

export function mediaBox({ page }: PageLayout): number[] {
  return [0, 0, page.width, page.height].map((mm) => tidy(mm * POINTS_PER_MM));
}

/** From fractions of the picture to PDF space, which is in points from the bottom left. */
export function toPdfSpace(point: Point, { page, picture, turn }: PageLayout): Point {
  const { x, y } = turnPoint(point, turn);
  return {
    x: tidy((picture.x + x * picture.w) * POINTS_PER_MM),
    y: tidy((page.height - picture.y - y * picture.h) * POINTS_PER_MM),
  };
}

/** Drops digits that no printer could show. */
export function tidy(value: number): number {
  return Math.round(value * 100) / 100;
}
