import { expect, test } from 'vitest';

import { release } from './release';

test('a released array has given up its buffer', () => {
  const pixels = new Int32Array(1000);
  release(pixels);
  expect(pixels.buffer.byteLength).toBe(0);
});
