import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';

import { countriesFrom, countryOf, countryOfRegion } from './countries';
import { readNumber, tidied, withCountry, withText } from './number';

const paste = (text, country) => withText({ text: '', country }, text);
const type = (text, country) =>
  [...text].reduce((entry, key) => withText(entry, entry.text + key), { text: '', country });

test.each([
  ['2025550100', 'US', '+12025550100'],
  ['1-202-555-0100', 'US', '+12025550100'],
  ['Fax: (202) 555-0100.', 'US', '+12025550100'],
  ['Fax No. 202.555.0100,\n', 'US', '+12025550100'],
  ['202-555-0100 (Fax).', 'US', '+12025550100'],
  ['202•555•0100 F', 'US', '+12025550100'],
  ['F 202·555\u20600100 |', 'US', '+12025550100'],
  ['03・1234・5678（FAX）。', 'JP', '+81312345678'],
  ['tel:+1-202-555-0100', 'DE', '+12025550100'],
  ["'+1 202 555 0100", 'US', '+12025550100'],
  ['\u202a+1\u00a0202\u2011555\u20110100\u202c', 'GB', '+12025550100'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['(+44) 020 7946 0958', 'GB', '+442079460958'],
  ['0044 20 7946 0958', 'US', '+442079460958'],
  ['011 44 20 7946 0958', 'US', '+442079460958'],
  ['0011 44 20 7946 0958', 'AU', '+442079460958'],
  ['Telefax 030 / 23125-000', 'DE', '+493023125000'],
  ['+49 (0)30 23125 000', 'US', '+493023125000'],
  ['+39 06 1234 5678', 'FR', '+390612345678'],
  ['Télécopie : 01.99.00.12.34', 'FR', '+33199001234'],
  ['Факс: 8 (495) 123-45-67', 'RU', '+74951234567'],
  ['ＦＡＸ：０３ー１２３４ー５６７８', 'JP', '+81312345678'],
  ['٠٢ ٢٣٤٥ ٦٧٨٩', 'EG', '+20223456789'],
])('%j in %s is %s, typed or pasted', (text, country, number) => {
  for (const entry of [paste(text, country), type(text, country)]) {
    expect(readNumber(entry)).toEqual({ number, problem: null, doubtful: false });
  }
});

test('every country’s numbers are read, at home and from abroad', () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples);
    const abroad = example.formatInternational();
    const entries = [
      type(example.formatNational(), country),
      type(abroad, 'US'),
      paste(abroad.replace('+', '00'), 'DE'),
      paste(example.getURI(), 'JP'),
    ];
    for (const entry of entries) expect(readNumber(entry).number, country).toBe(example.number);
  }
});

test.each([
  ['12', /7 to 15 digits/],
  ['202 555 0100 / 202 555 0101', /7 to 15 digits/],
  ['202 555 0100 ext. 4', /extension/],
  ['+44 20 7946 0958 x12', /extension/],
  ['202 555 0100,4', /extension/],
  ['1-800-FLOWERS', /digits only/],
  ['1-800-5550-FAX', /digits only/],
  ['1.20256E+10', /digits only/],
  ['+1 202 555 0100, +1 202 555 0101', /one number/],
])('%j is refused with its cause', (text, cause) => {
  for (const entry of [paste(text, 'US'), type(text, 'US')]) {
    expect(readNumber(entry)).toMatchObject({
      number: null,
      problem: expect.stringMatching(cause),
    });
  }
});

test('digits are grouped as they are typed, and can be deleted past a bracket', () => {
  expect(type('202', 'US').text).toBe('(202)');
  expect(withText(type('202', 'US'), '(202').text).toBe('(202');
  expect(type('2025550100', 'US').text).toBe('(202) 555-0100');
});

test('the country follows a number with a code, and a picked one replaces that code', () => {
  const entry = paste('+442079460958', 'US');
  expect(entry).toEqual({ country: 'GB', text: '+44 20 7946 0958' });
  expect(readNumber(withCountry(entry, 'NL')).number).toBe('+312079460958');
});

test('a number without its area code is flagged', () => {
  expect(readNumber(type('555 0100', 'US')).doubtful).toBe(true);
});

test('grouping never changes the number that is dialled', () => {
  const entries = fc.record({
    text: fc.stringMatching(/^\+?[\d ()x,-]{5,20}$/),
    country: fc.constantFrom(...getCountries()),
  });
  fc.assert(
    fc.property(entries, (entry) => {
      expect(readNumber(tidied(entry)).number).toBe(readNumber(entry).number);
      expect(readNumber(paste(entry.text, entry.country)).number).toBe(readNumber(entry).number);
    }),
    { seed: 8, numRuns: 1000 },
  );
});

test('a country is also found by its own name and its short one', () => {
  const words = ['DE', 'GB', 'US'].map((code) => countryOf(code).keywords).join(' ');
  expect(words).toMatch(/Deutschland.*UK.*USA/);
});

test('the picker starts on the device’s region and names every country once', () => {
  const labels = countriesFrom(countryOfRegion('DE')).map(({ label }) => label);
  expect(labels.slice(0, 2)).toEqual(['Germany', 'Afghanistan']);
  expect(new Set(labels.filter(Boolean)).size).toBe(getCountries().length);
  expect([countryOfRegion(null), countryOfRegion('419')]).toEqual(['US', 'US']);
});
