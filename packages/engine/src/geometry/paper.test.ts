import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CARD_SHEET, PAPERS } from '../model/pdf';
import { layOutPage } from './paper';
import { turnSize } from './quad';

const scan = { physicalSize: null, rotation: 0, back: null };
const A5 = { width: 148, height: 210 };
const A3 = { width: 297, height: 420 };

test('a scan of any shape keeps it, and lies on a page no larger than the paper', () => {
  const edge = fc.integer({ min: 20, max: 5000 });
  const styles = fc.record({
    paper: fc.constantFrom('a4', 'letter'),
    layout: fc.constantFrom('fitted', 'print', 'fax'),
  });
  fc.assert(
    fc.property(edge, edge, styles, (width, height, style) => {
      const { page, picture, turn } = layOutPage({ width, height }, scan, style);
      const paper = turnSize(PAPERS[style.paper], page.width > page.height ? 90 : 0);
      const margins = [
        picture.x,
        picture.y,
        page.width - picture.x - picture.w,
        page.height - picture.y - picture.h,
        paper.width - page.width,
        paper.height - page.height,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
      expect(turn ? picture.h / picture.w : picture.w / picture.h).toBeCloseTo(width / height);
      if (style.layout !== 'fitted') expect(page).toEqual(paper);
    }),
    { seed: 2 },
  );
});

test('a page of known size is exported at that size, turned with it', () => {
  const sheet = { ...scan, physicalSize: A3, rotation: 90 };
  const { page } = layOutPage(turnSize(A3, 90), sheet, { paper: 'a4', layout: 'fitted' });
  expect(page).toEqual({ width: 420, height: 297 });
});

test('printing shrinks a large page and does not enlarge a small one', () => {
  const printed = (size) =>
    layOutPage(size, { ...scan, physicalSize: size }, { paper: 'a4', layout: 'print' }).picture;
  expect(printed(A3).w).toBeCloseTo(210);
  expect(printed(A5)).toEqual({ x: 31, y: 43.5, w: 148, h: 210 });
});

test.each(['a4', 'letter'])('an ID card lies whole and at true size on %s', (paper) => {
  for (const layout of ['fitted', 'print']) {
    for (const rotation of [0, 90]) {
      const card = { physicalSize: CARD_SHEET, back: {}, rotation };
      const { page, picture } = layOutPage(turnSize(CARD_SHEET, rotation), card, { paper, layout });
      const lying = layout === 'fitted' ? rotation : 0;
      expect(page).toEqual(turnSize(PAPERS[paper], lying));
      expect({ width: picture.w, height: picture.h }).toEqual(turnSize(CARD_SHEET, lying));
      expect(Math.min(picture.x, picture.y)).toBe(0);
    }
  }
});
