import { EngineError, stopIfCancelled } from '@flatleaf/engine/model/failure';
import { describe, expect, it, vi } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { addDocument, wordsOf } from '../../../../../test/support/documents';
import { createLibrary } from '../documents/library';
import { appendPage } from '../documents/page';
import { readPageText } from '../documents/pageText';
import { moveToTrash } from '../documents/trash';
import { createMembership } from '../premium/membership';
import { languageForLocale } from './language';
import { planRun } from './plan';
import { createOpenRuns, runPlan } from './run';
import { UnreadPages } from './unread';

const pagesOf = (count) => Array(count).fill({ drawing: { longEdge: 100 } });

/** Its engine reads the language's code on every page, unless told otherwise. */
async function setUp(pageCount = 5) {
  const device = bootDevice();
  const library = createLibrary(device);
  const engine = {
    run: vi.fn(async (_, { language }, { signal }) => {
      stopIfCancelled(signal);
      return wordsOf(language);
    }),
  };
  const membership = createMembership(device, null);
  const parts = { ...device, library, engine, membership, runs: createOpenRuns(device) };
  const door = library.open(await addDocument(library, { pages: pagesOf(pageCount) }));

  const plan = async (again = false) =>
    planRun((await door.load()).pages, (await parts.runs.read())[door.id], {
      again,
      premium: false,
    });
  async function run({ language = 'eng', again = false, cancelled = false } = {}) {
    const control = new AbortController();
    const onSaved = () => cancelled && control.abort();
    const order = { plan: await plan(again), language, signal: control.signal };
    await runPlan(parts, door, { ...order, onProgress() {}, onSaved });
  }
  const texts = async (of = door) =>
    Promise.all((await of.load()).pages.map(async (page) => (await readPageText(of, page))?.text));
  const used = async () => (await membership.standing.read()).freeOcrUsedToday;
  return { ...parts, door, plan, run, texts, used };
}

it.each(
  Object.entries({
    'de-AT': 'deu',
    'pt-BR': 'por',
    'zh-CN': 'chi_sim',
    'zh-Hans-HK': 'chi_sim',
    'zh-Hant': 'chi_tra',
    'zh-TW': 'chi_tra',
    'zh-HK': 'chi_tra',
    'nb-NO': 'nor',
    nn: 'nor',
    no: 'nor',
    'ko-KR': 'eng',
  }),
)('a device set to %s reads %s', (locale, code) => expect(languageForLocale(locale)).toBe(code));

describe('a run', () => {
  it('counts once, keeps the date and leaves nothing to do', async () => {
    const { door, run, plan, texts, used } = await setUp();
    const { updatedAt } = await door.load();
    await run({ language: 'deu' });
    expect(await texts()).toEqual(Array(5).fill('deu'));
    expect(await door.load()).toMatchObject({ updatedAt, ocrLanguage: 'deu' });
    expect([await used(), await plan()]).toEqual([1, null]);
  });

  it('that finds no text is not counted, and takes none away', async () => {
    const { engine, run, texts, used } = await setUp(2);
    engine.run.mockResolvedValueOnce([]).mockResolvedValueOnce([]);
    await run();
    expect([await texts(), await used()]).toEqual([['', ''], 0]);
    await run({ again: true });
    engine.run.mockResolvedValue([]);
    await run({ again: true, language: 'jpn' });
    expect([await texts(), await used()]).toEqual([['eng', 'eng'], 1]);
  });

  it('is free to resume, but not for a page that was added since', async () => {
    const { door, run, plan, texts, used } = await setUp();
    await expect(run({ cancelled: true })).rejects.toMatchObject({ code: 'cancelled' });
    const image = { bytes: new Uint8Array(1), extension: 'jpg', width: 1, height: 1 } as const;
    await door.edit((draft) => appendPage(draft, image, { status: 'ready' }));
    expect(await plan()).toMatchObject({ kind: 'rest', counted: true });
    await run();
    expect([await texts(), await used()]).toEqual([[...Array(5).fill('eng'), undefined], 1]);
    await run();
    expect(await used()).toBe(2);
  });

  it('in another language resumes over the pages that still have the old text', async () => {
    const { run, texts, used } = await setUp();
    await run();
    await expect(run({ language: 'deu', again: true, cancelled: true })).rejects.toThrow();
    expect(await texts()).toContain('eng');
    await run({ language: 'deu' });
    expect([await texts(), await used()]).toEqual([Array(5).fill('deu'), 2]);
  });

  it('puts no words on a page that was cropped while it was read', async () => {
    const { engine, door, run, texts } = await setUp(1);
    engine.run.mockImplementationOnce(async () => {
      await door.edit(
        ({ pages: [page] }) => (page.corners = page.corners.with(0, { x: 0.2, y: 0 })),
      );
      return wordsOf('misplaced');
    });
    await run();
    expect(await texts()).toEqual([undefined]);
  });
});

describe('idle reading', () => {
  it('passes over a failing page, the trash and missing packs, and changes no date', async () => {
    const parts = await setUp(3);
    const { library, engine, door, texts } = parts;
    const { updatedAt } = await door.load();
    await addDocument(library, { pages: pagesOf(1), ocrLanguage: 'deu' });
    await moveToTrash(library, await addDocument(library, { pages: pagesOf(1) }));
    engine.run.mockRejectedValueOnce(new EngineError('crashed'));
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await new UnreadPages(parts).readAll('eng', new AbortController().signal);
    expect(await texts()).toEqual([undefined, 'eng', 'eng']);
    expect(engine.run.mock.calls.map(([, , { lane }]) => lane)).toEqual(
      Array(3).fill('background'),
    );
    expect(await door.load()).toMatchObject({ updatedAt });
  });
});
