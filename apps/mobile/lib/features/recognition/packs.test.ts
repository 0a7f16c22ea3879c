import { createHash } from 'node:crypto';

import { afterEach, expect, it, vi } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { ensurePack, installedPacks, readPack } from './packs';

const PACK = Uint8Array.from({ length: 1000 }, (_, i) => i);
const sha256 = createHash('sha256').update(PACK).digest('hex');

function serve(answer = () => new Response(PACK)) {
  const list = { packs: [{ code: 'deu', size: PACK.length, sha256 }] };
  const fetch = vi.fn(async (url) => (url.endsWith('deu') ? answer() : Response.json(list)));
  vi.stubGlobal('fetch', fetch);
  return fetch;
}

function install(
  device,
  { code = 'deu', serverUrl = 'http://127.0.0.1', control = new AbortController() } = {},
) {
  return ensurePack({ ...device, serverUrl }, code, control.signal, () => {});
}

afterEach(() => vi.unstubAllGlobals());

it('downloads a pack once', async () => {
  const [device, fetch] = [bootDevice(), serve()];
  await install(device);
  await install(device);
  await install(device, { code: 'eng' });
  expect(fetch).toHaveBeenCalledTimes(2);
  expect(await readPack(device, 'deu')).toEqual(PACK);
});

it.each([
  ['cut short', () => new Response(PACK.slice(0, 500)), 'did not arrive whole'],
  ['too long', () => new Response(new Uint8Array(2000)), 'did not arrive whole'],
  ['changed', () => new Response(PACK.with(7, 0)), 'did not arrive whole'],
  ['refused', () => new Response('', { status: 503 }), 'not answering'],
])('installs nothing of a download that is %s', async (_, answer, message) => {
  const device = bootDevice();
  serve(answer);
  await expect(install(device)).rejects.toThrow(message);
  expect(device.disk.files.size).toBe(0);
});

it('says when the server lacks a pack, or its address is not set', async () => {
  serve();
  await expect(install(bootDevice(), { code: 'rus' })).rejects.toThrow('has no Russian');
  await expect(install(bootDevice(), { serverUrl: null })).rejects.toThrow('is not set');
});

it('does not take a pack that was half written for a whole one', async () => {
  const device = bootDevice();
  serve();
  device.killAfter(0);
  await expect(install(device)).rejects.toThrow('killed');
  const restarted = bootDevice(device.disk);
  expect(await installedPacks(restarted)).toEqual(['eng']);
  await install(restarted);
  expect(await readPack(restarted, 'deu')).toEqual(PACK);
});
