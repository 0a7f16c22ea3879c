import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { openEngine } from '../support/engine';
import { isDark, openImage, shareOf } from '../support/pdf';
import { drawnSheet, makePdf, SENTENCES, setWords } from '../support/pdf-samples';

let session;
let folder;
let pages;

/** Any warning counts as a failure. */
function run(program, ...parameters) {
  const { status, stdout, stderr, error } = spawnSync(program, parameters);
  if (error || status !== 0 || stderr.length > 0) throw error ?? new Error(String(stderr));
  return stdout;
}

async function save(order, content = pages) {
  const path = join(folder, 'out.pdf');
  await writeFile(path, await makePdf(session.engine, content, order));
  return path;
}

beforeAll(async () => {
  session = await openEngine();
  folder = await mkdtemp(join(tmpdir(), 'flatleaf-pdf-'));
  const sheet = await drawnSheet('<rect x="60" y="720" width="480" height="8"/>');
  pages = [{ sheet, words: setWords(SENTENCES) }, { sheet: { ...sheet, look: 'bw' } }];
});
afterAll(() => Promise.all([session.close(), rm(folder, { recursive: true })]));

test('qpdf finds no fault, and poppler draws both kinds of page and reads 21 languages', async () => {
  const path = await save();
  expect(String(run('qpdf', '--check', path))).toContain('No syntax or stream encoding errors');
  expect(
    String(run('pdftotext', path, '-'))
      .trim()
      .split(/\n+/),
  ).toEqual(SENTENCES);
  for (const number of ['1', '2']) {
    const pixels = await openImage(run('pdftoppm', '-png', '-f', number, '-singlefile', path));
    expect(shareOf(pixels, isDark, { x: 0.2, y: 0.902, w: 0.6, h: 0.005 })).toBe(1);
    expect(shareOf(pixels, isDark, { x: 0, y: 0, w: 1, h: 0.89 })).toBe(0);
  }
});

test.each([0.03, -0.03])('poppler reads two columns of slope %d in order', async (slope) => {
  const [left, right] = [SENTENCES.slice(0, 6), SENTENCES.slice(6, 12)];
  const words = [...setWords(left, { slope }), ...setWords(right, { left: 0.55, slope })];
  const path = await save({}, [{ ...pages[0], words }]);
  expect(
    String(run('pdftotext', path, '-'))
      .trim()
      .split(/\n+/),
  ).toEqual([...left, ...right]);
});

test('poppler keeps apart the close words of a slanting heading', async () => {
  const words = ['Terms', 'of', 'lease'].map((text, i) => {
    const box = { x: 0.1 + 0.204 * i, y: 0.1 + 0.015 * i, w: 0.2, h: 0.04 };
    return { text, box, turn: 0, after: i < 2 ? ' ' : '\n' };
  });
  const path = await save({}, [{ ...pages[0], words }]);
  expect(String(run('pdftotext', path, '-')).trim()).toBe('Terms of lease');
});

test.each(['abcd1', 'crème brûlée', 'пароль'])('qpdf needs the password %s', async (password) => {
  const path = await save({ password, title: 'Tax return' });
  expect(() => run('qpdf', '--check', path)).toThrow('invalid password');
  const report = String(run('qpdf', `--password=${password}`, '--check', path));
  expect(report).toMatch(/R = 6[^]*print high resolution: allowed[^]*AESv3/);
  expect(report).not.toContain('not allowed');
  expect(String(run('pdfinfo', '-upw', password, path))).toContain('Tax return');
  expect(String(run('pdftotext', '-upw', password, path, '-'))).toContain(SENTENCES[12]);
});
