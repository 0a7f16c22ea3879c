import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distinctStems, fileStemOf, pageStemOf } from './fileName';

const lettersAndDigits = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');

test.each([
  ['Tax: 7f/x\\2026', 'Tax - 7f-x-2026'],
  ['Call at 10:30?', 'Call at 10-30'],
  ['Smith & Søn [draft] 📄', 'Smith & Søn (draft) 📄'],
  ['../Договор №5.', '-Договор №5'],
  ['photo\u202egpj.exe', 'photogpj.exe'],
  [' ?.. ', 'Scan'],
])('%s is saved as %s', (title, stem) => expect(fileStemOf(title)).toBe(stem));

test('any title gives a legal name with all its letters and digits', () => {
  const unit = fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.string({ maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
      const stem = fileStemOf(`${text}7`);
      expect(stem).not.toMatch(/[\p{Cc}<>:"/\\|?*[\]^]|^[. ]/u);
      expect(lettersAndDigits(stem)).toBe(lettersAndDigits(`${text.normalize()}7`));
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('120 Chinese characters are cut, whole, to fit a file system', () => {
  const name = `${pageStemOf(fileStemOf('发票'.repeat(60)), 7, 2000)}.jpg`;
  expect(name).toMatch(/^[发票]{70,} 0007\.jpg$/);
  expect(Buffer.byteLength(name)).toBeLessThan(240);
});

test('documents with one title get different names', () => {
  expect(distinctStems(['Bill', 'bill', 'Bill (2)'])).toEqual(['Bill', 'bill (2)', 'Bill (2) (2)']);
});
