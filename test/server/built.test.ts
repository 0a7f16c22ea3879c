import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createDatabase } from '../support/database';
import { outcomeOf, postFax } from '../support/fax-calls';
import { buildServer, runServer, SERVER_MAIN } from '../support/fax-server';
import { startHfaxd } from '../support/hfaxd';

let database, hfaxd;

beforeAll(async () => {
  buildServer();
  [database, hfaxd] = await Promise.all([createDatabase(), startHfaxd()]);
});
afterAll(() => Promise.all([database?.drop(), hfaxd?.close()]));

async function run(env = {}) {
  const server = await runServer({ DATABASE_URL: database.url, HYLAFAX_URL: hfaxd.url, ...env });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'flatleaf-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

test.each([
  [{}, /^DATABASE_URL is missing.*\nHYLAFAX_URL is missing.*\n$/],
  [{ DATABASE_URL: 'postgres://unused' }, /^HYLAFAX_URL is missing.*\n$/],
  [{ DATABASE_URL: 'faxes', PORT: 'eighty' }, /^DATABASE_URL is not valid.*PORT must be a number/s],
])('names the settings that are wrong in %o', (env, message) => {
  const result = spawnSync(process.execPath, [SERVER_MAIN], { env, encoding: 'utf8' });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});

test('stops cleanly, and the next instance finishes its fax', async () => {
  const first = await run();
  const { serverJobId } = await postFax(first.url, { fields: { coverNote: 'Grüße 請查收' } });
  expect(await first.stop('SIGTERM')).toBe(0);

  expect((await outcomeOf((await run()).url, serverJobId)).status).toBe('delivered');
  expect(hfaxd.submissions).toHaveLength(1);
});

test('leaves no file from an upload that breaks off, nor from a killed instance', async () => {
  const folder = await emptyFolder();
  await writeFile(join(folder, 'flatleaf-upload.1000.left-behind'), '%PDF');
  const { url } = await run({ TMPDIR: folder });
  expect(await readdir(folder)).toEqual([]);
  const files = () => expect.poll(() => readdir(folder), { timeout: 60_000 });

  const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };
  const upload = request(`${url}/faxes`, { method: 'POST', headers });
  upload.write('--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\n%PDF-1.7');
  await files().toHaveLength(1);
  await new Promise((hungUp) => upload.on('error', hungUp).destroy());
  await files().toEqual([]);
});

test('serves Russian from a tessdata folder, and says so when it has none', async () => {
  const TESSDATA_PREFIX = await emptyFolder();
  const download = async () => fetch(`${(await run({ TESSDATA_PREFIX })).url}/language-packs/rus`);
  expect((await (await download()).json()).errorMessage).toBe(
    'This server has no Russian language pack.',
  );

  await writeFile(join(TESSDATA_PREFIX, 'rus.traineddata'), 'letters');
  expect(String(gunzipSync(await (await download()).arrayBuffer()))).toBe('letters');
});
