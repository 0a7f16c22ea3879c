import { boundingBox, boxCorners, turnBy, turnPoint } from '@flatleaf/engine/geometry/quad';
import { expect, it } from 'vitest';

import { flowingText } from './flow';

/** Lines from a typewriter, on a page that takes `turn` to stand upright. */
function typed(lines: string[], turn = 0) {
  return lines.flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const upright = boxCorners({ x: index / 60, y: row / 40, w: text.length / 60, h: 0.02 });
      const box = boundingBox(upright.map((corner) => turnPoint(corner, turnBy(0, -turn))));
      return { text, box, turn, after: index + text.length === line.length ? '\n' : ' ' };
    }),
  );
}

it.each([0, 90, 180, 270])('joins the wrapped lines of a paragraph turned by %i', (turn) => {
  const lines = [
    'The deposit is held by the firm of Hart &',
    'Berg until the work is done, in a well-',
    'known bank.',
    'Yours, Amelia',
  ];
  expect(flowingText(typed(lines, turn))).toBe(
    'The deposit is held by the firm of Hart & Berg until the work is done, in a well-known bank.\nYours, Amelia',
  );
});

it.each([
  ['an address', ['Marlow Joinery', 'c/o 27 Mill Road', 'Exeter']],
  ['a receipt', ['cherry tomatoes on the vine      6.45', 'green apples                     2.15']],
  ['a list', ['a) keep this page in a safe, dry place', 'b) send a copy of it to your adviser']],
  ['rows', ['Account holder: Amelia Hart of Exeter', 'Account number: 1234 5678 9012 3456']],
  ['a blank page', []],
])('keeps the lines of %s', (_, lines) =>
  expect(flowingText(typed(lines))).toBe(lines.join('\n').replace(/ +/g, ' ')),
);
