import { boxCorners, FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import { expect, test, vi } from 'vitest';

import { bootDevice, usedBytes } from '../../../../../test/support/device';
import { keyEngine } from '../../../../../test/support/documents';
import { StorageFullError } from '../../platform/files/types';
import { turnPages } from '../documents/arrange';
import { createLibrary } from '../documents/library';
import { appendPage } from '../documents/page';
import { makeSeal } from '../protection/seal';
import { adjustPage } from './adjust';
import { PageQueue } from './queue';
import { ScanSession } from './session';

vi.mock('../../platform/log');

const FOUND = boxCorners({ x: 0.1, y: 0.1, w: 0.8, h: 0.8 });
const imageOf = (bytes) => ({ bytes, extension: 'jpg', width: 30, height: 40 });

/** An app whose engine finds every page lying on its side. `before` runs ahead of each job. */
function start(
  device = bootDevice(),
  before: (job: string, lane?: string) => Promise<void> = async () => {},
) {
  const answers = {
    importImage: ({ file }) => imageOf(file),
    shrinkImage: ({ image }) => imageOf(image),
    findOutline: () => FOUND,
    findUpright: () => 90,
    renderPage: ({ sheet }) => ({
      page: imageOf(sheet.front.image),
      thumbnail: imageOf(sheet.front.image),
    }),
  };
  const engine = {
    run: (job, input, options) => before(job, options?.lane).then(() => answers[job](input)),
  };
  const library = createLibrary(device);
  const queue = new PageQueue({ ...device, library, engine });
  const album = { read: async ({ size }) => new Uint8Array(size) };
  const session = new ScanSession({ library, engine, queue, album }, {}, 'color');
  const addPending = (count: number, details = {}) =>
    library.create(details, async (draft) => {
      for (let i = 0; i < count; i++) await appendPage(draft, imageOf(Uint8Array.of(i, i)));
    });
  const pagesOf = async (id: string) => (await library.open(id).load()).pages;
  return { device, engine, library, queue, session, addPending, pagesOf };
}

/** Holds one of the engine's background jobs until `open` is called. */
function gate(held: string) {
  let open;
  const opened = new Promise<void>((resolve) => (open = resolve));
  const wait = vi.fn(() => opened);
  return {
    open,
    before: async (job, lane) => (job === held && lane === 'background' ? wait() : undefined),
    reached: (times = 1) => vi.waitFor(() => expect(wait).toHaveBeenCalledTimes(times), 30_000),
  };
}

test('46 pages finish whole and in order, however often and wherever the app is killed', async () => {
  let app = start();
  const id = await app.addPending(46);
  let kills = 0;
  do {
    app = start(bootDevice(app.device.disk));
    app.device.killAfter(kills++);
    await app.library
      .recover()
      .then(() => app.queue.resume())
      .catch(() => {});
  } while (app.device.killed());

  expect(kills).toBeGreaterThan(10);
  const pages = await app.pagesOf(id);
  expect(pages.map(({ status }) => status)).toEqual(Array(46).fill('ready'));
  for (const [i, page] of pages.entries()) {
    expect(await app.library.open(id).read(page.processedPath)).toEqual(Uint8Array.of(i, i));
  }
});

test('two tabs share the work and draw no page twice', async () => {
  const jobs = [];
  const app = start(undefined, async (job) => void jobs.push(job));
  await app.addPending(9);
  await Promise.all([app.queue.resume(), new PageQueue({ ...app.device, ...app }).resume()]);
  expect(jobs.filter((job) => job === 'renderPage')).toHaveLength(9);
});

test('what the user does to queued pages beats what the queue found', async () => {
  const rendering = gate('renderPage');
  const app = start(undefined, rendering.before);
  const door = app.library.open(await app.addPending(3));
  const [first, second] = await app.pagesOf(door.id);
  const finished = app.queue.finish(door);
  await rendering.reached(2);

  await adjustPage(app.engine, door, first.id, {
    crops: [{ corners: FULL_FRAME, rotation: 0 }],
    filter: 'bw',
  });
  await turnPages(door, [second.id], 180);
  rendering.open();
  await finished;
  expect(await app.pagesOf(door.id)).toMatchObject([
    { corners: FULL_FRAME, rotation: 0, colourMode: 'bw' },
    { corners: FOUND, rotation: 180 },
    { corners: FOUND, rotation: 90 },
  ]);
});

test('a page that fails holds up no other, and can be retried', async () => {
  const app = start(
    undefined,
    vi.fn(async () => {}).mockRejectedValueOnce(new Error('Out of memory')),
  );
  const id = await app.addPending(2);
  await app.queue.resume();
  const pages = await app.pagesOf(id);
  expect(pages).toMatchObject([{ status: 'failed' }, { status: 'ready' }]);
  await app.queue.retry(app.library.open(id), pages[0].id);
  expect(await app.pagesOf(id)).toMatchObject([{ status: 'ready', corners: FOUND }, {}]);
});

test('a locked document waits to be unlocked, and then finishes though it locks again', async () => {
  const app = start();
  const { seal } = await makeSeal({ ...app.device, engine: keyEngine }, 'abcd1');
  const id = await app.addPending(5, { seal });
  app.queue.follow();
  await app.queue.resume();
  expect((await app.library.details(id)).files).toHaveLength(5);

  app.library.holdKey(id, seal);
  const door = app.library.open(id);
  app.library.dropKeys(id);
  const statuses = async () => (await door.load()).pages.map(({ status }) => status);
  await expect.poll(statuses, { timeout: 30_000 }).toEqual(Array(5).fill('ready'));
});

test('pages held up by a full disk go on when another document makes room', async () => {
  const app = start();
  const [id, other] = [await app.addPending(1), await app.addPending(40)];
  app.device.disk.capacity = usedBytes(app.device.disk);
  app.queue.follow();
  await expect(app.queue.finish(app.library.open(id))).rejects.toThrow(StorageFullError);
  await app.library.shelf.destroy(other, () => true);
  await expect
    .poll(() => app.pagesOf(id), { timeout: 30_000 })
    .toMatchObject([{ status: 'ready' }]);
});

test.each([
  [false, 90],
  [true, 0],
])(
  'a page kept before its way up is known, turned by hand: %s, ends at %i°',
  async (turnedByHand, rotation) => {
    const reading = gate('findUpright');
    const { session, queue, pagesOf } = start(undefined, reading.before);
    void session.shoot(Promise.resolve(Uint8Array.of(1)));
    await reading.reached();
    const { review } = session.state.getState();
    await session.keep(review, { crops: [review.side.crop], filter: 'color', turnedByHand });
    reading.open();
    await queue.resume();
    expect(await pagesOf(await session.tray.settled())).toMatchObject([
      { status: 'ready', rotation },
    ]);
  },
);

test('a disk that fills during an import keeps the earlier pages, and every copy is discarded', async () => {
  const { device, session, pagesOf } = start(undefined, gate('findOutline').before);
  device.disk.capacity = 250_000;
  const discard = vi.fn();
  session.state.setState({ mode: 'batch' });
  const photos = Array(4).fill({ name: 'page.jpg', size: 100_000, discard });
  await expect(session.importPhotos(photos)).rejects.toThrow(StorageFullError);
  expect(await pagesOf(await session.tray.settled())).toHaveLength(2);
  expect(discard).toHaveBeenCalledTimes(4);
});

test('a new scan does not wait for the rest of another document’s batch', async () => {
  const { open, before, reached } = gate('findOutline');
  const { library, queue, addPending, pagesOf } = start(bootDevice(), before);
  const batch = await addPending(12);
  const finishing = queue.resume();
  await reached(2);
  const single = queue.finish(library.open(await addPending(1)));
  open();
  await single;
  expect((await pagesOf(batch)).at(-3).status).toBe('pending');
  await finishing;
});
