import { confine } from '@flatleaf/engine/detect/confine';
import { followCurl } from '@flatleaf/engine/detect/curl';
import { depthInside, sidesOf } from '@flatleaf/engine/detect/line';
import { agreement, searchPage } from '@flatleaf/engine/detect/search';
import { readFrame } from '@flatleaf/engine/detect/watch';
import { distance, FULL_FRAME, isConvex, scaleQuad } from '@flatleaf/engine/geometry/quad';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { drawPage } from '../../dev/scenes/page';
import { drawPhoto } from '../../dev/scenes/photo';
import { openEngine } from '../support/engine';
import { deskFrame, deskPhoto, nodeSurface, pixelsOfSurface } from '../support/photos';

/** How many pixels the worst corner is from the truth. */
function cornerError(found, picture) {
  const truth = scaleQuad(picture.corners, picture);
  return Math.max(...scaleQuad(found, picture).map((corner, i) => distance(corner, truth[i])));
}

function painted(surface, ...boxes) {
  for (const [colour, ...box] of boxes) {
    surface.fillStyle = colour;
    surface.fillRect(...box);
  }
  return surface;
}

describe('the search for a page', () => {
  test('finds the corners within half a pixel, in order, however the page lies', () => {
    const pose = fc.record({
      fill: fc.integer({ min: 35, max: 62 }).map((percent) => percent / 100),
      turn: fc.integer({ min: -35, max: 35 }),
      tilt: fc.integer({ min: -10, max: 45 }),
    });
    fc.assert(
      fc.property(pose, (pose) => {
        const frame = deskFrame({ pose });
        expect(cornerError(searchPage(frame).corners, frame)).toBeLessThan(0.5);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  test.each([
    ['on a white desk', { desk: 'white', page: { tint: '#f2f2f2' } }],
    ['among clutter', { desk: 'oak', clutter: true }],
    ['under a thumb', { hand: true }],
    ['held up in a room', { room: true, hand: true }],
    ['half in shadow', { shadow: 1 }],
    ['in a dim room', { dimness: 0.7, noise: 0.2 }],
    ['that is a crumpled receipt', { desk: 'white', page: { kind: 'receipt' }, crumple: 0.8 }],
    ['with a corner out of view', { pose: { fill: 0.85, turn: 14 } }],
  ])('outlines a page %s', (_, scene) => {
    const frame = deskFrame({ noise: 0.1, ...scene });
    expect(agreement(searchPage(frame).corners, frame.corners)).toBeGreaterThan(0.93);
  });

  test.each(['walnut', 'oak', 'slate', 'white'])('finds nothing on an empty %s desk', (desk) => {
    expect(searchPage(deskFrame({ desk, page: null, clutter: true, shadow: 0.7 }))).toBeNull();
  });

  test('seldom takes a window, a screen or furniture for a page', () => {
    const rooms = Array.from({ length: 20 }, (_, seed) =>
      deskFrame({ room: true, page: null, seed, noise: 0.1 }),
    );
    expect(rooms.filter((room) => searchPage(room)).length).toBeLessThanOrEqual(3);
  });

  test('reaches the corners of a curled receipt, which straight sides miss', () => {
    const frame = deskFrame({ page: { kind: 'receipt' }, curl: 0.6, noise: 0.1 });
    const page = searchPage(frame);
    expect(cornerError(page.corners, frame)).toBeGreaterThan(12);
    expect(cornerError(followCurl(page), frame)).toBeLessThan(4);
  });

  test('finds the same outline when red and blue change places', () => {
    const frame = deskFrame({ desk: 'oak', clutter: true, page: { tint: '#f3eedf' } });
    const data = frame.data.map((level, i) => (i % 2 ? level : frame.data[i ^ 2]));
    expect(cornerError(searchPage({ ...frame, data }).corners, frame)).toBeLessThan(0.5);
  });

  test('outlines a blank sheet that lies square on a plain desk', () => {
    const desk = painted(nodeSurface({ width: 480, height: 640 }), ['#333', 0, 0, 480, 640]);
    const frame = pixelsOfSurface(painted(desk, ['#fff', 96, 128, 288, 384]));
    expect(searchPage(frame).corners[0]).toEqual({
      x: expect.closeTo(0.2),
      y: expect.closeTo(0.2),
    });
  });

  describe.each([
    ['scan', () => drawPage(nodeSurface, 640, { kind: 'invoice' })],
    [
      'close-up',
      () => drawPhoto(nodeSurface, { width: 452, height: 640, corners: FULL_FRAME, noise: 0.1 }),
    ],
  ])('leaves a %s whole', (_, draw) => {
    test.each([
      ['only print', []],
      ['a picture', [['#345', 70, 190, 310, 220]]],
      ['a tinted panel', [['#fc04', 40, 140, 370, 260]]],
      ['a banner', [['#a22', 0, 0, 452, 130]]],
    ])('with %s on it', (_, boxes) => {
      expect(searchPage(pixelsOfSurface(painted(draw().surface, ...boxes)))).toBeNull();
    });
  });

  test('leaves a screenshot of a card and its caption whole', () => {
    const screen = painted(nodeSurface({ width: 360, height: 640 }), ['#cdd', 0, 0, 360, 640]);
    screen.drawImage(drawPage(nodeSurface, 420).surface.canvas, 32, 120);
    Object.assign(screen, { font: '14px "DejaVu Sans", sans-serif', fillStyle: '#000' });
    screen.fillText('Your statement is ready', 32, 70);
    expect(searchPage(pixelsOfSurface(screen))).toBeNull();
  });

  test('brings corners into the picture without cutting off print', () => {
    const page = searchPage(deskFrame({ pose: { fill: 0.92, turn: 16, tilt: 0 } }));
    const isInView = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
    const outline = confine(page);
    const printIn = (quad) => page.print.filter((spot) => depthInside(sidesOf(quad), spot) > 0);
    expect(page.corners.every(isInView)).toBe(false);
    expect(outline.every(isInView) && isConvex(outline)).toBe(true);
    expect(printIn(outline)).toEqual(expect.arrayContaining(printIn(page.corners)));
  });
});

describe('following an outline', () => {
  const previous = deskFrame().corners;

  test.each([0.015, 0.08])('keeps up with a page that moves by %f of the frame', (x) => {
    const frame = deskFrame({ pose: { shift: { x, y: -0.02 } } });
    expect(cornerError(readFrame(frame, { previous }).corners, frame)).toBeLessThan(0.5);
  });

  test('lets go when the page is taken away', () => {
    expect(readFrame(deskFrame({ page: null, noise: 0.2 }), { previous }).corners).toBeNull();
  });

  test('keeps the order of the corners when a page turns past the diagonal', () => {
    const [before, after] = [40, 52].map((turn) => deskFrame({ pose: { fill: 0.5, turn } }));
    const { corners } = readFrame(after, { previous: before.corners, afresh: true });
    expect(cornerError(corners, after)).toBeLessThan(0.5);
  });
});

describe('the built engine', () => {
  let session;
  beforeAll(async () => (session = await openEngine()));
  afterAll(() => session.close());

  test('outlines a large photo within one of its pixels', async () => {
    const photo = deskPhoto({ width: 1800, height: 2400, clutter: true });
    const corners = await session.engine.run('findOutline', { image: photo.bytes });
    expect(cornerError(corners, photo)).toBeLessThan(1);
  });

  test('reads frames whose size changes as the phone turns', async () => {
    for (const [width, height, turn] of [
      [480, 640, 0],
      [480, 640, 9],
      [960, 720, 0],
    ]) {
      const photo = deskPhoto({ width, height, pose: { turn } });
      const reading = await session.engine.run('watchFrame', {
        frame: photo.bytes,
        previous: null,
      });
      expect(cornerError(reading.corners, photo)).toBeLessThan(1);
      expect(reading).toMatchObject({ sharp: true, dark: false });
    }
  });

  test.each([
    [1, 1],
    [3000, 2],
    [9, 2000],
  ])('leaves an image of %i×%i whole', async (width, height) => {
    const file = sharp({ create: { width, height, channels: 3, background: 'black' } }).png();
    const image = new Uint8Array(await file.toBuffer());
    expect(await session.engine.run('findOutline', { image })).toBeNull();
  });
});
