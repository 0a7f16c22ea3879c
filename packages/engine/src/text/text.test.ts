import { gunzipSync } from 'node:zlib';

import { describe, expect, test, vi } from 'vitest';

import { seededRandom } from '../../../../dev/scenes/surface';
import { blankPage, COLUMNS, LETTER } from '../../../../test/support/print';
import { textParts } from '../../build/parts/text';
import { turnBy } from '../geometry/quad';
import { joinWords } from '../model/words';
import { vote } from './proofread';
import { readPage } from './read';
import { startTesseract } from './tesseract';
import { uprightTurn } from './upright';

const loadModel = await startTesseract(await textParts['tesseract-wasm']());
const { read } = loadModel('eng', gunzipSync(await textParts['english-pack']()))!;

type Page = Pick<ReturnType<typeof blankPage>, 'grey'>;
const wordsOn = (page: Page) => readPage(page.grey(), 0, read, () => {});
const textOn = (page: Page) => joinWords(wordsOn(page));
const turnOf = (page: Page, openReader = async () => read) => uprightTurn(page.grey(), openReader);

const ITEMS = ['OAT MILK', 'SOURDOUGH LOAF SLICED', 'GREEN APPLES', 'TOTAL'];
const COUNTS = ['2', '1', '6', '9'];
const PRICES = ['3.80', '4.25', '12.10', '20.15'];
const ROWS = ITEMS.map((item, i) => `${item} ${COUNTS[i]} ${PRICES[i]}`).join('\n');

const receipt = (turn = 0) =>
  blankPage({ turn })
    .print(ITEMS.join('\n'), -300)
    .print(COUNTS.join('\n'), 110)
    .print(PRICES.join('\n'), 230);

function picture(seed: number, shapes: number, largest: number) {
  const page = blankPage();
  const random = seededRandom(seed);
  for (let i = 0; i < shapes; i++) {
    page.surface.fillStyle = `hsl(${random(0, 360) | 0}, 50%, ${random(10, 90) | 0}%)`;
    page.surface.beginPath();
    page.surface.ellipse(
      random(-500, 500),
      random(-400, 400),
      random(1, largest),
      random(1, largest),
      random(0, 3),
      0,
      2 * Math.PI,
    );
    page.surface.fill();
  }
  return page;
}

function grainyPaper() {
  const page = blankPage().grey();
  const random = seededRandom(1);
  const data = page.data.map((_, i) => 220 - (i % page.width) / 10 + random(-12, 12));
  return { grey: () => ({ ...page, data }) };
}

function halftone() {
  const page = blankPage();
  for (let i = 0; i < 8000; i++)
    page.surface.fillRect((i % 100) * 10 - 500, Math.floor(i / 100) * 10 - 400, 6, 6);
  return page;
}

const WITHOUT_TEXT = [
  ['the dots of a printed picture', halftone],
  ['a white page', () => blankPage()],
  ['a black page', () => blankPage({ paper: 'black' })],
  ['a single pixel', () => blankPage({ width: 1, height: 1 })],
  ['grainy paper in a shadow', grainyPaper],
  ['a picture of large shapes', () => picture(1, 150, 90)],
  ['a picture of gravel', () => picture(2, 6000, 12)],
  ['a speckled page', () => picture(3, 60, 8)],
] as const;

describe('reading', () => {
  test.each([
    [0, 0],
    [90, 270],
    [180, 180],
    [270, 90],
    [7, 0],
    [-25, 0],
    [100, 270],
  ])('a letter lying at %i° keeps its paragraphs, with each box on its word', (turn, upright) => {
    const page = blankPage({ turn }).print(LETTER);
    const words = wordsOn(page);

    expect(joinWords(words)).toBe(LETTER);
    words.forEach(({ box, turn, text }, i) => {
      expect(turn).toBe(upright);
      for (const side of ['x', 'y', 'w', 'h'] as const) {
        expect(Math.abs(box[side] - page.boxes[i][side]), `${side} of ${text}`).toBeLessThan(0.01);
      }
    });
  });

  test.each([0, 5])('columns at %i° are read in turn, between heading and footer', (turn) => {
    const [heading, footer] = ['A day on the island', 'Printed on recycled paper in Bergen'];
    const page = blankPage({ turn })
      .print(heading, -200, -220, { size: 44 })
      .print(COLUMNS[0], -350)
      .print(COLUMNS[1], 20)
      .print(footer, -200, 20);
    expect(textOn(page)).toBe([heading, ...COLUMNS, footer].join('\n\n'));
  });

  test.each([0, -4])('a receipt at %i° is read row by row', (turn) => {
    expect(textOn(receipt(turn))).toBe(ROWS);
  });

  test('a table is read through its rules and tints', () => {
    const page = receipt(2);
    for (let row = 0; row < 4; row++) {
      for (const width of [390, 480, 620])
        page.surface.strokeRect(-308, -175 + 33.6 * row, width, 33.6);
    }
    page.surface.fillStyle = '#0005';
    page.surface.fillRect(-308, -175, 620, 33.6);
    expect(textOn(page)).toBe(ROWS);
  });

  test.each([
    ['white on black', { paper: 'black', ink: 'white' }],
    ['faded', { ink: '#b4b4b4' }],
    ['on dark paper', { paper: '#7a3030' }],
  ])('print that is %s is read', (_, colours) => {
    expect(textOn(blankPage(colours).print(LETTER))).toBe(LETTER);
  });

  test('a white heading on a dark bar is read with the rest', () => {
    const page = blankPage({ turn: 1 }).print(LETTER);
    page.surface.fillRect(-260, -250, 500, 46);
    page.print('Notice of renewal', -250, -218, { colour: 'white' });
    expect(textOn(page)).toBe(`Notice of renewal\n\n${LETTER}`);
  });

  test('a page with one word gives that word', () => {
    expect(textOn(blankPage({ turn: 180 }).print('Paid', -100, 0, { size: 90 }))).toBe('Paid');
  });

  test('a few words on a tinted card with a drawing are read', () => {
    const page = blankPage();
    page.surface.fillStyle = '#abc';
    page.surface.fillRect(-440, -340, 850, 650);
    page.surface.strokeRect(100, -200, 250, 300);
    expect(textOn(page.print('Valid until 2031'))).toBe('Valid until 2031');
  });

  test('text beside a picture is read without its noise', () => {
    const page = picture(4, 3000, 20);
    page.surface.fillStyle = 'white';
    page.surface.fillRect(-500, -230, 1000, 320);
    expect(textOn(page.print(LETTER))).toBe(LETTER);
  });

  test.each(WITHOUT_TEXT)('%s has no words', (_, page) => {
    expect(wordsOn(page())).toEqual([]);
  });

  test('each part of a line comes from the readings that agree', () => {
    const word = (text: string, left: number, right: number) => ({
      text,
      left,
      right,
      confidence: 0.8,
    });
    const words = vote([
      [word('1X', 0, 40), word('5.20', 60, 120)],
      [word('1', 0, 10), word('X', 25, 40), word('6.20', 60, 120), word('~', 150, 160)],
      [word('1', 0, 10), word('X', 25, 40), word('5.20', 60, 120)],
    ]);
    expect(words.map(({ text }) => text)).toEqual(['1', 'X', '5.20']);
    expect(vote(['2710', '27.10', '2710'].map((text) => [word(text, 0, 60)]))[0].text).toBe(
      '27.10',
    );
  });
});

describe('setting upright', () => {
  test.each([0, 90, 180, 270])(
    'prose lying at %i° is turned back without a reader',
    async (turn) => {
      const openReader = vi.fn();
      expect(await turnOf(blankPage({ turn: turn + 3 }).print(LETTER), openReader)).toBe(
        turnBy(0, -turn),
      );
      expect(openReader).not.toHaveBeenCalled();
    },
  );

  test.each([0, 90, 180, 270])('capitals lying at %i° are turned back', async (turn) => {
    expect(await turnOf(receipt(turn))).toBe(turnBy(0, -turn));
  });

  test('a page printed both ways up is left', async () => {
    const page = blankPage({ turn: 90 }).print(LETTER, -250, -250);
    page.surface.rotate(Math.PI);
    expect(await turnOf(page.print(LETTER, -250, -250))).toBe(0);
  });

  test.each(WITHOUT_TEXT)('%s is left', async (_, page) => {
    expect(await turnOf(page())).toBe(0);
  });
});
