import { expect, test } from 'vitest';

import { readPageRange } from './pageRange';

const pagesOf = (typed) => readPageRange(typed, 6).indices.map((index) => index + 1);

test.each([
  '1-3,5',
  ' 1 – 3 ; 5, ',
  '1 2 3 5',
  '5, 3-1, 2',
  '1..3 + 05',
  '-3, 5',
  'Pages 1 to 3 and 5.',
  'p1-p3 & p.5',
  '１〜３、５',
])('"%s" is pages 1, 2, 3 and 5', (typed) => expect(pagesOf(typed)).toEqual([1, 2, 3, 5]));

test.each(['', '  ', 'All', '1-', '1-end'])('"%s" is every page', (typed) =>
  expect(pagesOf(typed)).toEqual([1, 2, 3, 4, 5, 6]),
);

test.each([
  ['2-9', 'There is no page 9. This document has 6 pages.'],
  ['0', 'There is no page 0.'],
  ['1-99999999999', 'There is no page 99999999999.'],
  ['1.3', 'such as 1-3, 5'],
  ['1-2-3', 'such as 1-3, 5'],
  ['two', 'such as 1-3, 5'],
])('"%s" is refused with its cause', (typed, message) =>
  expect(readPageRange(typed, 6)).toEqual({
    indices: [],
    problem: expect.stringContaining(message),
  }),
);
