import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTemporaryFiles } from './lifetime';

let folders;
let temporaryFiles;

beforeEach(() => {
  vi.useFakeTimers();
  folders = new Set();
  temporaryFiles = createTemporaryFiles(
    {
      write: async ({ folder }) => folders.add(folder),
      remove: async (folder) => folders.delete(folder),
      hold: (_, work) => work(),
    },
    () => 'only',
  );
});
afterEach(() => vi.useRealTimers());

test('files outlast an open share sheet, and go a few minutes after it closes', async () => {
  await temporaryFiles.during(async (add) => {
    await add('a.pdf');
    await vi.advanceTimersByTimeAsync(3_600_000);
  });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(folders.size).toBe(1);
  await vi.advanceTimersByTimeAsync(300_000);
  expect(folders.size).toBe(0);
});

test('a failure takes the files that were already finished too', async () => {
  const failing = temporaryFiles.during(async (add) => {
    await add('1.jpg');
    throw new Error('The second page failed.');
  });
  await expect(failing).rejects.toThrow('second page');
  expect(folders.size).toBe(0);
});
