import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { TEST_NUMBERS } from '../../dev/backend/test-numbers';
import { startFaxLab } from '../../dev/fax-lab/start';
import { createDatabase } from '../support/database';
import { openEngine } from '../support/engine';
import { outcomeOf, postFax } from '../support/fax-calls';
import { buildServer, runServer } from '../support/fax-server';
import { isDark, openImage, shareOf } from '../support/pdf';
import { makePdf } from '../support/pdf-samples';
import { deskPhoto } from '../support/photos';

const SIGNATURE = {
  kind: 'signature',
  id: 'mark',
  pageId: 'page',
  signatureId: 'signature',
  x: 0.72,
  y: 0.86,
  width: 0.25,
  aspect: 0.3,
  rotation: 0,
  colour: '#1d4ed8',
  path: 'M0 300L200 0L400 220L600 0L1000 240V300L610 70L400 300L205 80L50 300Z',
};
const AROUND_SIGNATURE = { x: 0.6, y: 0.81, w: 0.2, h: 0.07 };

let lab, database, server, browser;

beforeAll(async () => {
  buildServer();
  lab = await startFaxLab();
  database = await createDatabase();
  browser = await openEngine();
  server = await runServer({
    DATABASE_URL: database.url,
    HYLAFAX_URL: lab.url,
    FAX_DIALS: '3',
    FAX_REDIAL_SECONDS: '10',
  });
});

afterAll(async () => {
  await server?.stop();
  await Promise.all([browser?.close(), database?.drop(), lab?.close()]);
});

function sheetOf(image, corners, marks = []) {
  return {
    front: { image, corners },
    back: null,
    physicalSize: null,
    look: 'bw',
    rotation: 0,
    marks,
  };
}

const wordsOf = (text) => text.toLowerCase().match(/[a-z]{3,}/g) ?? [];

async function readReceivedPage(tiff, page) {
  const image = new Uint8Array(await sharp(tiff, { page }).png().toBuffer());
  const words = await browser.engine.run('recognise', {
    sheet: sheetOf(image, FULL_FRAME),
    language: 'eng',
    loadPack: () => Promise.reject(new Error('English is built in.')),
  });
  return { text: words.map(({ text }) => text).join(' '), pixels: await openImage(image) };
}

test.concurrent('a signed two-page scan arrives over a modem call and reads back', async () => {
  const photos = [1, 2].map((number) => deskPhoto({ width: 1800, height: 2400, page: { number } }));
  const pdf = await makePdf(
    browser.engine,
    photos.map(({ bytes, corners }, i) => ({
      sheet: sheetOf(bytes, corners, i ? [SIGNATURE] : []),
    })),
    { layout: 'fax', quality: 'medium', paper: 'letter' },
  );

  const receipt = await postFax(server.url, { pdf, fields: { coverNote: 'Signed as agreed' } });
  expect(receipt.status).toBe('sending');
  expect(await outcomeOf(server.url, receipt.serverJobId)).toEqual({
    status: 'delivered',
    errorMessage: null,
  });

  const received = await lab.received();
  expect(received).toHaveLength(1);
  expect(await sharp(received[0]).metadata()).toMatchObject({ pages: 3, width: 1728 });
  const [cover, ...pages] = await Promise.all(
    [0, 1, 2].map((page) => readReceivedPage(received[0], page)),
  );
  expect(cover.text).toContain('Signed as agreed');
  for (const [i, { text }] of pages.entries()) {
    const [sent, read] = [wordsOf(photos[i].text), wordsOf(text)];
    expect(sent.filter((word) => read.includes(word)).length / sent.length).toBeGreaterThan(0.9);
  }
  const [unsigned, signed] = pages.map(({ pixels }) => shareOf(pixels, isDark, AROUND_SIGNATURE));
  expect(signed - unsigned).toBeGreaterThan(0.06);
});

test.concurrent('a busy number fails with its reason', async () => {
  const { serverJobId } = await postFax(server.url, { fields: { toNumber: TEST_NUMBERS.busy } });
  expect(await outcomeOf(server.url, serverJobId)).toEqual({
    status: 'failed',
    errorMessage: 'The line was busy.',
  });
});
