import { expect, test } from 'vitest';

import { seededRandom } from '../../../../dev/scenes/surface';
import { FULL_FRAME, mapQuad } from '../geometry/quad';
import { naturalSize } from './proportions';

const photo = { width: 3000, height: 4000 };
const random = seededRandom(7);
const within = (limit: number) => limit * (2 * random() - 1);
const turn = (x: number, y: number, angle: number) => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

/** The error in the ratio of a rectangle seen through a lens, with corners up to 2 pixels out. */
function errorOf(ratio: number, degrees: number, axis: number, millimetres: number) {
  const focal = (millimetres / 34.6) * photo.height;
  const height = 2200 / Math.max(1, ratio);
  const [tilt, roll, shiftX, shiftY] = [
    (degrees * Math.PI) / 180,
    within(0.2),
    within(150),
    within(150),
  ];
  const corners = mapQuad(FULL_FRAME, (corner) => {
    const [along, across] = turn(
      (corner.x - 0.5) * height * ratio,
      (corner.y - 0.5) * height,
      axis,
    );
    const [x, y] = turn(along, across * Math.cos(tilt), roll - axis);
    const scale = focal / (focal + across * Math.sin(tilt));
    return {
      x: 0.5 + ((x + shiftX) * scale + within(2)) / photo.width,
      y: 0.5 + ((y + shiftY) * scale + within(2)) / photo.height,
    };
  });
  const size = naturalSize(photo, corners);
  return Math.abs(size.width / size.height / ratio - 1);
}

const SHAPES = {
  A4: 210 / 297,
  Letter: 8.5 / 11,
  'an ID card': 85.6 / 54,
  'a square': 1,
  'a receipt': 1 / 3,
  'a long receipt': 1 / 7,
};

test.each(Object.entries(SHAPES))('%s keeps its ratio within 3% from 0° to 40°', (_, ratio) => {
  const errors = [0, 10, 20, 30, 40].flatMap((degrees) =>
    [0, 0.3, 0.8, Math.PI / 2, 2.5].flatMap((axis) =>
      [25, 26, 27, 28].map((lens) => errorOf(ratio, degrees, axis, lens)),
    ),
  );
  expect(Math.max(...errors)).toBeLessThan(0.03);
});

test.each([16, 52])('a tilt about both axes reveals a %i mm lens', (lens) => {
  expect(errorOf(0.9, 35, 0.7, lens)).toBeLessThan(0.01);
});

test.each([24, 26, 28])('standard shapes come out exact at 40° through a %i mm lens', (lens) => {
  for (const ratio of [SHAPES.A4, SHAPES.Letter, SHAPES['an ID card']]) {
    for (const axis of [0, Math.PI / 2]) expect(errorOf(ratio, 40, axis, lens)).toBeCloseTo(0, 9);
  }
});

test('a full frame keeps its size, however near a standard shape', () => {
  const { width, height } = naturalSize({ width: 1000, height: 1400 }, FULL_FRAME);
  expect([width, height]).toEqual([expect.closeTo(1000), expect.closeTo(1400)]);
});
