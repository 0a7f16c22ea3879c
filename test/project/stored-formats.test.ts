import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { restoreLibrary } from '../../apps/mobile/lib/features/backup/restore';
import { createLibrary } from '../../apps/mobile/lib/features/documents/library';
import { pathsOf } from '../../apps/mobile/lib/features/documents/page';
import { readWords } from '../../apps/mobile/lib/features/documents/pageText';
import { createSender } from '../../apps/mobile/lib/features/fax/sender';
import { FaxStore } from '../../apps/mobile/lib/features/fax/store';
import { listSignatures } from '../../apps/mobile/lib/features/markup/signatures';
import { createPreferences } from '../../apps/mobile/lib/features/preferences/preferences';
import { createMembership } from '../../apps/mobile/lib/features/premium/membership';
import { Keeper } from '../../apps/mobile/lib/features/protection/keeper';
import { SearchIndex } from '../../apps/mobile/lib/features/search/searchIndex';
import { inRanges } from '../support/arriving-pdfs';
import { bootDevice, emptyDisk } from '../support/device';
import { openEngine } from '../support/engine';

const FIXTURE = join(import.meta.dirname, '../fixtures/format-1');
const CHOICES = {
  defaultFormat: 'jpeg',
  defaultQuality: 'hd',
  defaultColour: 'bw',
  autoShutter: false,
  appearance: 'dark',
  autoRecognise: false,
};

const read = (...path) => new Uint8Array(readFileSync(join(FIXTURE, ...path)));
const readMap = (name) => new Map(JSON.parse(readFileSync(join(FIXTURE, name), 'utf8')));
const storedValues = () => ({
  keyValue: readMap('key-value.json'),
  keychain: readMap('keychain.json'),
});
const storedFiles = () => ({
  files: new Map(
    readdirSync(join(FIXTURE, 'files'), { recursive: true })
      .filter((path) => statSync(join(FIXTURE, 'files', path)).isFile())
      .map((path) => [path, read('files', path)]),
  ),
});

let session;
beforeAll(async () => void (session = await openEngine()));
afterAll(() => session.close());

function phone(stored = {}) {
  const device = bootDevice({ ...emptyDisk(), ...stored });
  const [library, preferences] = [createLibrary(device), createPreferences(device)];
  return { ...device, engine: session.engine, library, preferences };
}

/** The pages, each with the heights of its images and its words. */
async function contentsOf(door) {
  const heightOf = async (path) => (await sharp(await door.read(path)).metadata()).height;
  const pages = (await door.load()).pages.map(async (page) => {
    const images = pathsOf(page).filter((path) => path !== page.textPath);
    return {
      ...page,
      heights: (await Promise.all(images.map(heightOf))).sort((a, b) => b - a),
      words: (await readWords(door, page)).map(({ text }) => text),
    };
  });
  return Promise.all(pages);
}

async function expectWhole(app) {
  await app.library.recover();
  const { documents, unreadable } = await app.library.list();
  expect(unreadable).toEqual([]);
  const [lease, card] = ['Lease: Müller 請求書', 'ID card'].map((wanted) =>
    documents.find(({ title }) => title === wanted),
  );

  expect(lease).toMatchObject({ folder: 'Home', locked: false, deletedAt: null });
  expect(await contentsOf(app.library.open(lease.id))).toMatchObject([
    {
      heights: [200, 160, 80],
      filter: 'enhanced',
      rotation: 90,
      words: ['Rent', 'is', 'monthly'],
      marks: [
        { kind: 'signature', x: 0.5, y: 0.8, width: 0.3, rotation: 15 },
        { kind: 'text', text: '8 January 2027' },
        { kind: 'tick' },
        { kind: 'highlight', width: 0.03 },
        { kind: 'redaction' },
      ],
    },
    { heights: [200, 160, 80], colourMode: 'bw' },
    { origin: 'pdf', physicalSize: { width: 210, height: 297 }, words: ['Annex'] },
    { heights: [200], status: 'pending', corners: null },
  ]);

  await expect(app.library.open(card.id).load()).rejects.toThrow();
  const keeper = new Keeper({ ...app, biometrics: null, sweepExports: async () => undefined });
  expect(await contentsOf((await keeper.tryPassword(card.id, 'café 1')).door)).toMatchObject([
    { heights: [200, 200, 160, 80], colourMode: 'grayscale', words: ['Specimen', '0001'] },
  ]);

  const index = new SearchIndex(app.library);
  await index.follow(documents, new AbortController().signal, () => undefined);
  expect(['monthly', '950'].map((term) => index.find(documents, [term]).length)).toEqual([1, 0]);
  expect(await listSignatures(app)).toMatchObject([{ aspect: 0.4 }]);
}

describe('stored format 1', () => {
  it('opens with its trash, settings, entitlement and fax history', async () => {
    const app = phone({ ...storedFiles(), ...storedValues() });
    await expectWhole(app);
    const { documents } = await app.library.list();
    expect(documents.filter(({ deletedAt }) => deletedAt)).toMatchObject([{ title: 'Receipt' }]);
    expect(await app.preferences.read()).toMatchObject({ ...CHOICES, appLock: true });
    expect(await createMembership(app, null).standing.read()).toMatchObject({ plan: 'yearly' });
    expect(await createSender(app).read()).toMatchObject({ senderName: 'Front desk' });
    expect(await new FaxStore(app).jobs.read()).toMatchObject([{ status: 'delivered', pages: 2 }]);
  });

  it('opens from its files alone', () => expectWhole(phone(storedFiles())));

  it('restores from its backup', async () => {
    const app = phone();
    await restoreLibrary(app, inRanges(read('backup.zip')));
    await expectWhole(app);
    expect(await app.preferences.read()).toMatchObject(CHOICES);
  });
});
