import { describe, expect, test } from 'vitest';

import {
  type Area,
  castShadow,
  colourOf,
  drawnPage,
  fill,
  levelOf,
  PAGE,
  print,
} from '../../../../test/support/rasters';
import { seededRandom } from '../../../../dev/scenes/surface';
import { FILTERS } from './looks';

const gapsBeside = (strokes: Area[]) => strokes.map(([x, y]): Area => [x + 5, y, 4, 28]);

describe.each(['color', 'grayscale', 'enhanced', 'bw'] as const)('%s', (look) => {
  test.each([
    ['sepia paper', '#b89f7a', 0],
    ['a soft shadow', '#d8d4cc', 150],
    ['a hard shadow', '#d8d4cc', 20],
    ['sepia paper in shadow', '#b89f7a', 60],
  ])('on %s the paper is white and the print whole', (_, paper, softness) => {
    let strokes: Area[] = [];
    const page = FILTERS[look](
      drawnPage(paper, (surface) => {
        strokes = print(surface, '#302820', [80, 100, 680, 980]);
        if (softness) castShadow(surface, softness);
      }),
    );
    expect(Math.max(...strokes.map((stroke) => levelOf(page, stroke)))).toBeLessThan(60);
    expect(levelOf(page, ...gapsBeside(strokes))).toBeGreaterThan(253);
    expect(Math.min(...gapsBeside(strokes).map((gap) => levelOf(page, gap)))).toBeGreaterThan(225);
  });

  test.each([
    ['black', '#181818', [100, 400, 640, 400]],
    ['grey from edge to edge', '#787878', [0, 400, 840, 788]],
  ])('white print on %s stays, and so does the area around it', (_, ink, area) => {
    let strokes: Area[] = [];
    const page = FILTERS[look](
      drawnPage('#dcdcdc', (surface) => {
        fill(surface, ink, area as Area);
        strokes = print(surface, '#dcdcdc', [140, 440, 560, 120]);
      }),
    );
    expect(levelOf(page, ...strokes)).toBeGreaterThan(220);
    expect(levelOf(page, ...gapsBeside(strokes), [110, 600, 620, 190])).toBeLessThan(
      look === 'bw' ? 1 : 130,
    );
  });

  test('faint print stays beside black print', () => {
    let faint: Area[] = [];
    const page = FILTERS[look](
      drawnPage('#dcdcdc', (surface) => {
        print(surface, '#101010', [80, 100, 680, 600]);
        faint = print(surface, '#b4b4b4', [80, 900, 680, 120]);
      }),
    );
    expect(levelOf(page, ...faint)).toBeLessThan(look === 'bw' ? 5 : 210);
  });

  test('grain on a blank page does not become print', () => {
    const page = drawnPage('#909090', () => {});
    const random = seededRandom(1);
    page.data.forEach((level, i) => (page.data[i] = level + 16 * (random() - random())));
    expect(levelOf(FILTERS[look](page), PAGE)).toBeGreaterThan(look === 'bw' ? 254.99 : 253);
  });
});

describe.each(['color', 'enhanced'] as const)('%s', (look) => {
  test('a stamp, a highlight and a pale tint keep their colours', () => {
    const [stamp, highlight, tint]: Area[] = [
      [100, 100, 160, 160],
      [100, 400, 500, 24],
      [100, 700, 600, 200],
    ];
    const page = FILTERS[look](
      drawnPage('#ffffff', (surface) => {
        fill(surface, '#d04048', stamp);
        fill(surface, '#fff870', highlight);
        fill(surface, '#c8dcff', tint);
        surface.globalCompositeOperation = 'multiply';
        fill(surface, '#d0c0a8', PAGE);
      }),
    );
    const redOverBlue = (area: Area) => colourOf(page, area)[0] - colourOf(page, area)[2];
    expect(redOverBlue(stamp)).toBeGreaterThan(120);
    expect(redOverBlue(highlight)).toBeGreaterThan(120);
    expect(redOverBlue(tint)).toBeLessThan(-45);
    expect(levelOf(page, [0, 950, 840, 200])).toBe(255);
  });

  test('a coloured card is not bleached', () => {
    const page = FILTERS[look](
      drawnPage('#d06010', (surface) => print(surface, '#000000', [80, 100, 680, 200])),
    );
    const [red, green, blue] = colourOf(page, [100, 600, 600, 400]);
    expect(red - green).toBeGreaterThan(90);
    expect(green).toBeGreaterThan(blue);
  });
});

describe('bw', () => {
  test('keeps lines one pixel wide and removes specks', () => {
    const lines = [0, 1, 2, 3].flatMap((i): Area[] => [
      [100 + 41 * i, 100, 1, 300],
      [400, 100 + 41 * i, 300, 1],
    ]);
    const page = FILTERS.bw(
      drawnPage('#dcdcdc', (surface) => {
        for (const line of lines) fill(surface, '#707070', line);
        for (let i = 0; i < 30; i++)
          fill(surface, '#000000', [100 + 21 * i, 700 + i, 1 + (i % 2), 1]);
      }),
    );
    expect(levelOf(page, ...lines)).toBeLessThan(3);
    expect(levelOf(page, [0, 600, 840, 300])).toBe(255);
  });

  test('keeps faint print that fills the page', () => {
    let strokes: Area[] = [];
    const page = FILTERS.bw(
      drawnPage('#dcdcdc', (surface) => (strokes = print(surface, '#b0b0b0', PAGE))),
    );
    expect(levelOf(page, ...strokes)).toBeLessThan(5);
  });
});
