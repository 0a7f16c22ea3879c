import { millisecondsInHour as HOUR } from 'date-fns/constants';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { addDocument } from '../../../../../test/support/documents';
import {
  runOutbox,
  SAMPLE_PDF,
  SAMPLE_REQUEST,
  stubFaxServer,
} from '../../../../../test/support/outbox';
import { deleteForGood, moveToTrash } from '../documents/trash';

let server, app, documentId;

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const job = async () => (await app.outbox.jobs.read())[0];
const parcels = () => app.device.files.list('outbox');
const gaps = () => server.calls.slice(1).map(({ at }, i) => at - server.calls[i].at);
const refusal =
  (status, headers = {}) =>
  () =>
    Response.json({ code: 'any', errorMessage: 'Not now.' }, { status, headers });

async function install() {
  vi.clearAllTimers();
  server = stubFaxServer();
  app = runOutbox(server);
  documentId = await addDocument(app.library);
}

async function send() {
  const id = await app.outbox.send(documentId, SAMPLE_REQUEST, SAMPLE_PDF);
  await pass();
  return id;
}

async function restart(closedMs = 0, key?) {
  app.stop();
  vi.setSystemTime(Date.now() + closedMs);
  app = runOutbox(server, bootDevice(app.device.disk), key);
  await app.outbox.resume();
  await pass();
}

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  return install();
});
afterEach(() => void vi.useRealTimers().unstubAllGlobals().restoreAllMocks());

test('a fax is polled every 30 s, never moves back, and leaves no file once delivered', async () => {
  await send();
  const { files, keyValue } = app.device.disk;
  const stored = [...files.values(), ...keyValue.values()].map((value) => Buffer.from(value));
  expect(stored.filter((value) => /Okonkwo|%PDF/.test(value.toString('latin1')))).toEqual([]);

  server.faxes[0].status = 'queued';
  await pass(60_000);
  expect((await job()).status).toBe('sending');
  server.end('delivered');
  await pass(HOUR);
  expect(await job()).toMatchObject({ status: 'delivered', pages: 2, errorMessage: null });
  expect(gaps()).toEqual([30_000, 30_000, 30_000]);
  expect(await parcels()).toEqual([]);
});

test('offline it stays queued across a restart, and can be cancelled until its upload starts', async () => {
  server.online = false;
  const [cancelled, kept] = [await send(), await send()];
  await restart(HOUR);
  await app.outbox.cancel(cancelled);
  expect([(await job()).status, server.calls, await parcels()]).toEqual(['queued', [], [kept]]);

  Object.assign(server, { online: true, fault: 'lost' });
  await app.outbox.resume();
  await pass();
  await expect(app.outbox.cancel(kept)).rejects.toThrow('already on its way');
  expect(server.faxes).toHaveLength(1);
});

test.each([
  ['no answer', 'down'],
  ['408', refusal(408)],
  ['429', refusal(429)],
  ['503', refusal(503)],
  ['a sign-in page', () => new Response('<html>')],
  ['a proxy’s 403', () => new Response('Forbidden', { status: 403 })],
])('%s is tried again, ever more slowly', async (_, fault) => {
  server.fault = fault;
  await send();
  await pass(HOUR / 2);
  expect(gaps().length).toBeGreaterThan(9);
  for (const [index, gap] of gaps().entries()) {
    const ceiling = Math.min(2000 * 2 ** index, 300_000);
    expect(gap >= ceiling / 2 && gap <= ceiling, `${gap} of ${ceiling}`).toBe(true);
  }
  server.fault = null;
  await pass(300_000);
  expect((await job()).status).toBe('sending');
});

test.each(['600', 'Fri, 08 Jan 2027 12:10:00 GMT'])(
  'Retry-After: %s holds over a restart',
  async (value) => {
    server.fault = refusal(429, { 'Retry-After': value });
    await send();
    await restart(60_000);
    expect((await job()).hold).toBe('Not now.');
    await pass(540_000);
    expect(gaps()).toEqual([600_000]);
  },
);

test('a refusal and a failed call give their reasons, and only the failed call renews the key', async () => {
  server.fault = refusal(422);
  const id = await send();
  const { idempotencyKey, ...refused } = await job();
  expect(refused).toMatchObject({ status: 'failed', errorMessage: 'Not now.' });

  server.fault = null;
  await app.outbox.retry(id);
  await pass();
  server.end('failed', 'Busy.');
  await pass(HOUR);
  expect(await job()).toMatchObject({ status: 'failed', errorMessage: 'Busy.', idempotencyKey });

  await app.outbox.retry(id);
  await pass();
  expect(await job()).toMatchObject({ status: 'sending', errorMessage: null });
  expect(server.faxes.map(({ status }) => status)).toEqual(['failed', 'sending']);
});

test('an unsent fax fails after 24 h and waits for Retry', async () => {
  server.online = false;
  await send();
  await restart(24 * HOUR - 60_000);
  expect((await job()).status).toBe('queued');
  server.online = true;
  await restart(60_000);
  expect([(await job()).errorMessage, server.calls]).toEqual([
    expect.stringMatching(/not sent/),
    [],
  ]);
});

test('a fax that never reached the server is not sent by the last question after 24 h', async () => {
  server.fault = 'down';
  await send();
  server.fault = null;
  await restart(24 * HOUR);
  expect([(await job()).status, server.faxes]).toEqual(['failed', []]);
});

test.each(['lost', null])(
  'a fax delivered while the app was closed for days shows as delivered (upload reply: %s)',
  async (fault) => {
    server.fault = fault;
    await send();
    server.fault = null;
    server.end('delivered');
    server.online = false;
    await restart(72 * HOUR);
    server.online = true;
    await pass(30_000);
    expect((await job()).status).toBe('delivered');
  },
);

test.each(['lost', null])(
  'after 24 h of silence Retry finds the delivery (upload reply: %s)',
  async (fault) => {
    server.fault = fault;
    const id = await send();
    server.fault = 'down';
    server.end('delivered');
    await restart(24 * HOUR);
    expect((await job()).errorMessage).toMatch(/not confirmed/);
    server.fault = null;
    await app.outbox.retry(id);
    await pass();
    expect([(await job()).status, server.faxes.length]).toEqual(['delivered', 1]);
  },
);

test('two tabs make each call once', async () => {
  server.online = false;
  await send();
  runOutbox(server, app.device);
  server.online = true;
  await pass(90_000);
  expect(server.calls.map(({ method }) => method)).toEqual(['POST', 'GET', 'GET']);
});

test('the file goes with a removed job, and with a document that is deleted for good', async () => {
  server.fault = refusal(422);
  await app.outbox.remove(await send());
  server.online = false;
  const id = await send();
  await moveToTrash(app.library, documentId);
  await pass();
  expect(await parcels()).toEqual([id]);
  await deleteForGood(app.library, documentId);
  await pass();
  expect(await parcels()).toEqual([]);
  expect(await job()).toMatchObject({ status: 'failed', hasParcel: false });
});

test('on a new phone, which lacks the key, a waiting fax fails and says why', async () => {
  server.online = false;
  await send();
  server.online = true;
  await restart(0, 2);
  expect((await job()).errorMessage).toMatch(/no longer on this device/);
  expect([server.calls, await parcels()]).toEqual([[], []]);
});

test('killed at any write, a fax is sent once or was never queued', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  for (let steps = 0, killed = true; killed; steps++) {
    await install();
    await pass();
    app.device.killAfter(steps);
    const [sent] = await Promise.allSettled([send()]);
    server.end('delivered');
    await pass(30_000);
    killed = app.device.killed();
    await restart();
    server.end('delivered');
    await pass(30_000);
    expect(server.faxes).toHaveLength(sent.status === 'fulfilled' ? 1 : 0);
    expect(await parcels()).toEqual([]);
  }
});

test('whatever happens, a fax is sent at most once, and the history tells the truth', async () => {
  const events = {
    online: () => Object.assign(server, { online: true, fault: null }),
    offline: () => (server.online = false),
    down: () => (server.fault = 'down'),
    lost: () => Object.assign(server, { online: true, fault: 'lost' }),
    refusing: () => (server.fault = refusal(422)),
    delivered: () => server.end('delivered'),
    busy: () => server.end('failed', 'Busy.'),
    retry: (id) => app.outbox.retry(id),
    cancel: (id) => Promise.allSettled([app.outbox.cancel(id)]),
    restart: () => restart(),
    nextDay: () => restart(25 * HOUR),
  };
  const story = fc.array(fc.constantFrom(...Object.keys(events)), { minLength: 8, maxLength: 30 });
  const live = () => server.faxes.filter(({ status }) => status !== 'failed');
  await fc.assert(
    fc.asyncProperty(story, async (names) => {
      await install();
      server.online = false;
      const id = await send();
      const ending = ['online', 'restart', 'retry', 'delivered'];
      for (const name of [...names, ...ending]) {
        await events[name](id);
        await pass(30_000);
        const now = await job();
        expect(live().length).toBeLessThanOrEqual(now ? 1 : 0);
        if (now?.status === 'delivered') expect(live()[0].status).toBe('delivered');
        if (/not sent/.test(now?.errorMessage)) expect(live()).toEqual([]);
      }
      expect([undefined, 'delivered']).toContain((await job())?.status);
      expect(await parcels()).toEqual([]);
    }),
    { seed: 8, numRuns: 200 },
  );
});
