import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toE164 } from './fax-number';

test.each([
  ['(202) 555-0100', 'US', '+12025550100'],
  ['1.202.555.0100', 'US', '+12025550100'],
  ['020 7946 0958', 'GB', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['0044 20 7946 0958', 'US', '+442079460958'],
  ['0044 20 7946 0958', undefined, '+442079460958'],
  ['011 44 20 7946 0958', 'US', '+442079460958'],
  ['0011 44 20 7946 0958', 'AU', '+442079460958'],
  ['030/23125 000', 'DE', '+493023125000'],
  ['06 1234 5678', 'IT', '+390612345678'],
  ['０３ー１２３４ー５６７８', 'JP', '+81312345678'],
  ['\u202a+1\u00a0202\u2011555\u20110100\u202c', undefined, '+12025550100'],
  ['+683 4002', undefined, '+6834002'],
])('%s typed in %s is %s', (typed, country, number) => {
  expect(toE164(typed, country)).toBe(number);
});

test.each([
  ['12', 'US'],
  ['', 'US'],
  ['+123456', undefined],
  ['+4930123456789012', undefined],
  ['202 555 0100', undefined],
  ['202 555 0100 ext 4', 'US'],
  ['+1202555,0100', undefined],
])('%s typed in %s is no number', (typed, country) => {
  expect(toE164(typed, country)).toBeNull();
});

test('the server reads a number as the app showed it', () => {
  const typed = fc.stringMatching(/^\+?\d{5,16}$/);
  const country = fc.constantFrom('US', 'GB', 'DE', 'IT', 'RU', 'AR', 'BR', 'JP');
  fc.assert(
    fc.property(typed, country, (text, region) => {
      const shown = toE164(text, region);
      if (shown) expect(toE164(shown)).toBe(shown);
    }),
    { seed: 8, numRuns: 2000 },
  );
});
