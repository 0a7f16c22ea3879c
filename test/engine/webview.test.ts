import { readFile } from 'node:fs/promises';

import { drawObject, PDFName, scale } from '@cantoo/pdf-lib';
import { writeArchive } from '@flatleaf/engine/client/archive';
import { createEngine } from '@flatleaf/engine/client/engine';
import { readPdfPages } from '@flatleaf/engine/client/read-pdf';
import { createWebViewTransport, SHELL_ADDRESS } from '@flatleaf/engine/client/webview';
import { CHUNK_BYTES } from '@flatleaf/engine/client/wire';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { composePdf, inRanges } from '../support/arriving-pdfs';
import { chromiumOptions } from '../support/chromium';
import { isColoured, openImage, openPdf, shareOf } from '../support/pdf';
import { drawnSheet, makePdf } from '../support/pdf-samples';
import { flatPage } from '../support/photos';

/** A red picture of 64 by 32 pixels. */
const JPEG_2000 =
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAIAAAAEAAAw8HAAAAAAAPY29scgEAAAAAABAAAACtanAyY/9P/1EALwAAAAAAQAAAACAAAAAAAAAAAAAAAEAAAAAgAAAAAAAAAAAAAw8BAQ8BAQ8BAf9SAAwAAAABAQUEBAAB/1wAE0CAiIiQiIiQiIiQiIiQiIiQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAJgAB/5PEQAkJgNEAAlGAgICAgICAgICAgICAgID/2Q==';

let browser;
let view;
let injections = Promise.resolve();
let longestText = 0;
const partsLoaded = [];
const requests = [];

const readPart = (name) =>
  readFile(new URL(`../../packages/engine/dist/${name}.bin`, import.meta.url));

// Node plays the app, and a Chromium page the web view. As on a phone, only strings pass between.
const transport = createWebViewTransport(
  async (name) => {
    partsLoaded.push(name);
    return new Uint8Array(await readPart(name));
  },
  (script) => {
    const target = view;
    longestText = Math.max(longestText, script.length);
    injections = injections.then(() =>
      target.session.send('Runtime.evaluate', { expression: script }).catch((error) => {
        if (target === view) throw error;
      }),
    );
  },
);
const engine = createEngine(transport);

async function mountView() {
  const page = await browser.newPage();
  view = { page, session: await page.context().newCDPSession(page) };
  await page.route('**', async (route) => {
    requests.push(route.request().url());
    await route.fulfill({ contentType: 'text/html', body: await readPart('shell') });
  });
  await page.exposeFunction('postToApp', (text) => {
    longestText = Math.max(longestText, text.length);
    if (page === view?.page) transport.receive(text);
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (text) => postToApp(text) }',
  );
  await page.goto(SHELL_ADDRESS);
}

async function killView() {
  const { page } = view;
  view = null;
  transport.reset();
  await page.close();
  await mountView();
}

beforeAll(async () => {
  browser = await chromium.launch(chromiumOptions());
  await mountView();
});
afterAll(async () => {
  await injections;
  await browser.close();
});

describe('the engine in a web view', () => {
  it('runs a job that was asked for before the page had loaded', async () => {
    const remounting = killView();
    const key = engine.run('stretchPassword', {
      password: 'a',
      salt: new Uint8Array(8),
      rounds: 1,
    });
    await remounting;
    expect(await key).toHaveLength(32);
  });

  it('carries a 12 MP photo both ways in bounded strings', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 40 };
    const tile = sharp({
      create: { width: 1000, height: 750, channels: 3, background: 'grey', noise },
    });
    const file = await sharp(await tile.jpeg().toBuffer())
      .resize(4000)
      .jpeg({ quality: 90 })
      .toBuffer();
    const stored = await engine.run('importImage', { file: new Uint8Array(file) });

    expect(stored).toMatchObject({ width: 4000, height: 3000 });
    expect(file.length).toBeGreaterThan(10 * CHUNK_BYTES);
    expect(file.equals(stored.bytes)).toBe(true);
    expect(longestText).toBeLessThan(1.4 * CHUNK_BYTES);
  });

  it('runs WebAssembly from a part that crosses once, however often it is used', async () => {
    const scan = await composePdf((pdf) => {
      const picture = pdf.context.stream(Buffer.from(JPEG_2000, 'base64'), {
        Subtype: 'Image',
        Filter: 'JPXDecode',
        Width: 64,
        Height: 32,
      });
      const page = pdf.addPage([500, 50]);
      page.node.setXObject(PDFName.of('Scan'), pdf.context.register(picture));
      page.pushOperators(scale(500, 50), drawObject('Scan'));
    });
    const pages = [];
    const onPage = (page) => void pages.push(page);
    await Promise.all([1, 2].map(() => readPdfPages(engine, inRanges(scan), { onPage })));

    expect(shareOf(await openImage(pages[1].image.bytes), isColoured)).toBe(1);
    expect(partsLoaded.filter((name) => name === 'pdfjs-openjpeg')).toHaveLength(1);
  });

  it('recognises a page, writes it as a PDF and zips that, all under the same policy', async () => {
    const sheet = await drawnSheet();
    sheet.front.image = flatPage({ kind: 'receipt', longEdge: 1000 }).bytes;
    const words = await engine.run('recognise', { sheet, language: 'eng' });
    const pdf = await makePdf(engine, [{ sheet, words }]);
    expect((await openPdf(pdf)).pages[0].text).toMatch(/total/i);

    const zip = [];
    await writeArchive(
      engine,
      async (bytes) => void zip.push(bytes),
      (add) => add('a.pdf', new Uint8Array(pdf)),
    );
    expect(Buffer.concat(zip).includes(pdf)).toBe(true);
  });

  it('finishes a job when the web process dies in the middle of it', async () => {
    const file = await composePdf((pdf, font) => {
      for (const word of ['one', 'two', 'three'])
        pdf.addPage([500, 50]).drawText(word, { y: 9, font });
    });
    const taken = [];
    await readPdfPages(engine, inRanges(file), {
      async onPage({ words }, index) {
        taken.push(words[0].text);
        if (index === 1) await killView();
      },
    });
    expect(taken).toEqual(['one', 'two', 'three']);
  });

  it('lets neither the page nor its workers use the network', async () => {
    const tryFetch = (address) =>
      fetch(address).then(
        () => 'fetched',
        () => 'refused',
      );
    const places = [view.page, view.page.workers()[0]];
    const outcomes = places.map((place) => place.evaluate(tryFetch, `${SHELL_ADDRESS}more`));
    expect(await Promise.all(outcomes)).toEqual(['refused', 'refused']);
    expect(new Set(requests)).toEqual(new Set([SHELL_ADDRESS]));
  });
});
