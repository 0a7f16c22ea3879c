import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { encodeG4 } from './g4';

/** Decodes with libtiff, by putting the smallest TIFF header before the data. */
function decode(data, width, height) {
  const tags = { 256: width, 257: height, 258: 1, 259: 4, 262: 0, 273: 110, 278: height };
  const entries = Object.entries({ ...tags, 279: data.length });
  const header = Buffer.alloc(110);
  header.write('49492a00080000000800', 'hex');
  entries.forEach(([tag, value], i) => {
    header.writeUInt32LE(Number(tag) | (4 << 16), 10 + i * 12);
    header.writeUInt32LE(1, 14 + i * 12);
    header.writeUInt32LE(value, 18 + i * 12);
  });
  return sharp(Buffer.concat([header, data]))
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Each row repeats its run lengths, starting with white, until it is full. */
async function roundTrips(width, rows, padding = 0) {
  const pixels = Buffer.alloc(width * rows.length);
  const stride = Math.ceil(width / 8);
  const bits = new Uint8Array(stride * rows.length).fill(padding);
  rows.forEach(([first, ...runs], y) => {
    for (let x = 0, run = 0, end = first - 1; x < width; x++) {
      if (x === end) end += runs[run++ % runs.length];
      const bit = 0x80 >> (x & 7);
      const at = y * stride + (x >> 3);
      bits[at] = run % 2 ? bits[at] & ~bit : bits[at] | bit;
      pixels[y * width + x] = run % 2 ? 0 : 255;
    }
  });
  const height = rows.length;
  return pixels.equals(await decode(encodeG4({ width, height, bits }), width, height));
}

test('any picture decodes to itself, whatever pads its rows', async () => {
  const run = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 200 }));
  const rows = fc.array(fc.array(run, { minLength: 2 }), { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 300 }), rows, fc.nat(255), roundTrips),
    { seed: 4, numRuns: 200 },
  );
});

test('every run code decodes, in both colours and past the longest code', async () => {
  const lengths = Array.from({ length: 84 }, (_, i) => [i + 1, 64 * (i + 1)]).flat();
  const blank = [20_000, 1];
  const rows = lengths.flatMap((length) => [[length + 1, length, 20_000], blank]);
  expect(await roundTrips(11_000, rows)).toBe(true);
});

test('noise that outgrows the first buffer is kept whole', async () => {
  const rows = Array.from({ length: 400 }, (_, y) => (y % 2 ? [1, 1] : [2000, 1]));
  expect(await roundTrips(1500, rows)).toBe(true);
});
