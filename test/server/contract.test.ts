import { createHash, randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { PDFDocument } from '@cantoo/pdf-lib';
import { FAX_LIMITS } from '@flatleaf/contract/fax';
import { packListSchema } from '@flatleaf/contract/packs';
import { refusalSchema } from '@flatleaf/contract/refusal';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { receivedFaxes, receivedPdf, setFaxSwitches } from '../../dev/backend/controls';
import { startBackend } from '../../dev/backend/start';
import { TEST_NUMBERS } from '../../dev/backend/test-numbers';
import { createDatabase } from '../support/database';
import { getFax, numberedPdf, outcomeOf, postFax } from '../support/fax-calls';

async function paddedTo(bytes) {
  const file = Buffer.alloc(bytes, ' ');
  file.set(await numberedPdf(1, bytes - 5000));
  return file;
}

async function encrypted(useObjectStreams) {
  const pdf = await PDFDocument.load(await numberedPdf());
  pdf.encrypt({ userPassword: 'abcd1', ownerPassword: 'abcd1' });
  return pdf.save({ useObjectStreams });
}

describe.each(['the fake', 'the real server'])('%s', (kind) => {
  let database, backend, url;

  beforeAll(async () => {
    if (kind !== 'the fake') database = await createDatabase();
    backend = await startBackend({ port: 0, databaseUrl: database?.url });
    url = backend.url;
  });
  beforeEach(() => setFaxSwitches(url, { refuseWith: null, queuedMs: 0, sendingMs: 1e9 }));
  afterAll(async () => {
    await backend?.close();
    await database?.drop();
  });

  const statusOf = (id) =>
    expect.poll(async () => (await getFax(url, id)).status, { timeout: 60_000 });

  test('answers the two calls as the specification writes them', async () => {
    const pdf = await numberedPdf();
    const body = new FormData();
    body.set('document', new Blob([pdf]));
    body.set('toNumber', '+1 (202) 555-0100');
    body.set('installId', randomUUID().toUpperCase());
    const response = await fetch(`${url}/faxes`, { method: 'POST', body });
    const receipt = await response.json();

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(receipt).toEqual({
      serverJobId: expect.stringMatching(/^f_\w{32}$/),
      status: 'sending',
    });
    expect(await getFax(url, receipt.serverJobId)).toEqual({
      status: 'sending',
      errorMessage: null,
    });
    expect((await receivedFaxes(url)).at(-1).toNumber).toBe('+12025550100');
    expect(await receivedPdf(url, receipt.serverJobId)).toEqual(pdf);
  });

  test('gives a lost receipt only to the install and key that it belongs to', async () => {
    const installId = randomUUID();
    const ask = (install, key) =>
      fetch(`${url}/faxes?installId=${install}`, { headers: { 'Idempotency-Key': key } });
    const { serverJobId } = await postFax(url, { key: 'lost', fields: { installId } });

    expect(await (await ask(installId, 'lost')).json()).toEqual({ serverJobId, status: 'sending' });
    const others = [
      ask(installId, 'other'),
      ask(randomUUID(), 'lost'),
      ask(installId, ''),
      ask('me', 'lost'),
    ];
    expect((await Promise.all(others)).map(({ status }) => status)).toEqual([404, 404, 400, 400]);
  });

  test('answers each of several polls at once with its own job', async () => {
    await setFaxSwitches(url, { sendingMs: 0 });
    const sent = await postFax(url);
    const busy = await postFax(url, { fields: { toNumber: TEST_NUMBERS.busy } });
    const ids = [busy, sent, sent, busy].map(({ serverJobId }) => serverJobId);
    const reports = await Promise.all(ids.map((id) => outcomeOf(url, id)));
    expect(reports.map(({ status }) => status)).toEqual([
      'failed',
      'delivered',
      'delivered',
      'failed',
    ]);
  });

  test('moves a job from queued through sending to delivered', async () => {
    await setFaxSwitches(url, { queuedMs: 1e9 });
    const { serverJobId } = await postFax(url);
    await statusOf(serverJobId).toBe('queued');
    await setFaxSwitches(url, { queuedMs: 0 });
    await statusOf(serverJobId).toBe('sending');
    await setFaxSwitches(url, { sendingMs: 0 });
    expect(await outcomeOf(url, serverJobId)).toEqual({ status: 'delivered', errorMessage: null });
  });

  test.each([
    [TEST_NUMBERS.busy, 'The line was busy.'],
    [TEST_NUMBERS.noAnswer, 'There was no answer.'],
  ])('fails a call to %s with its reason', async (toNumber, errorMessage) => {
    await setFaxSwitches(url, { sendingMs: 0 });
    const { serverJobId } = await postFax(url, { fields: { toNumber } });
    expect(await outcomeOf(url, serverJobId)).toEqual({ status: 'failed', errorMessage });
  });

  test('can be set to refuse with a reason', async () => {
    await setFaxSwitches(url, { refuseWith: 'No credit left.' });
    expect(await postFax(url)).toMatchObject({ http: 422, errorMessage: 'No credit left.' });
  });

  test('makes one job of requests with one key, and keeps installs apart', async () => {
    const order = { pdf: await numberedPdf(), key: 'once', fields: { installId: randomUUID() } };
    const together = await Promise.all([1, 2, 3, 4].map(() => postFax(url, order)));
    const later = await postFax(url, order);

    expect(later.http).toBe(200);
    expect(together).toEqual([later, later, later, later]);
    expect((await postFax(url, { ...order, fields: {} })).serverJobId).not.toBe(later.serverJobId);
    expect((await postFax(url, { ...order, key: '' })).serverJobId).not.toBe(later.serverJobId);
    expect((await postFax(url, { ...order, pdf: await numberedPdf(3) })).code).toBe('key-reused');
  });

  test('takes a fax at each limit', async () => {
    const fields = { coverNote: 'line\n'.repeat(199) + 'last.' };
    expect((await postFax(url, { pdf: await numberedPdf(FAX_LIMITS.pages), fields })).http).toBe(
      200,
    );
    expect((await postFax(url, { pdf: await paddedTo(FAX_LIMITS.bytes) })).http).toBe(200);
  });

  test.each([
    [{ toNumber: '12' }, 400, '7 to 15 digits'],
    [{ toNumber: '202 555 0100' }, 400, 'country code'],
    [{ toNumber: '+12025550100"\r\nJSUBM' }, 400, '7 to 15 digits'],
    [{ toNumber: '+999 555 0100' }, 422, 'does not exist'],
    [{ toNumber: '+1 900 555 0100' }, 422, 'premium-rate'],
    [{ toNumber: '+1 900 555 0100 12' }, 422, 'premium-rate'],
    [{ toNumber: '+881 6 1234 5678' }, 422, 'non-geographic'],
    [{ installId: 'me' }, 400, 'UUID'],
    [{ coverNote: 'x'.repeat(1001) }, 400, '1000 characters'],
    [{ coverNote: '안녕' }, 400, 'cannot print “안”'],
  ])('refuses fields, case %#', async (fields, http, reason) => {
    expect(await postFax(url, { fields })).toMatchObject({
      http,
      errorMessage: expect.stringContaining(reason),
    });
  });

  test.each([
    ['an empty file', () => new Uint8Array(), 'not-a-pdf'],
    ['text', () => Buffer.from('Dear Sir'), 'not-a-pdf'],
    ['a header alone', () => Buffer.from('%PDF-1.7\n%%EOF'), 'not-a-pdf'],
    ['a cut-off PDF', async () => (await numberedPdf()).subarray(0, -400), 'not-a-pdf'],
    ['no pages', () => numberedPdf(0), 'not-a-pdf'],
    ['an encrypted PDF', () => encrypted(false), 'encrypted-pdf'],
    ['encrypted object streams', () => encrypted(true), 'encrypted-pdf'],
    ['51 pages', () => numberedPdf(51), 'too-many-pages'],
    ['one byte too many', () => paddedTo(FAX_LIMITS.bytes + 1), 'too-large'],
    ['30 MB', () => new Uint8Array(30e6), 'too-large'],
  ])('refuses %s', async (_name, make, code) => {
    expect(await postFax(url, { pdf: await make() })).toMatchObject({ code });
  });

  const posting = (type, body) => ({ method: 'POST', headers: { 'Content-Type': type }, body });
  const filePart = '--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\n%PDF';
  test.each([
    ['/faxes', posting('application/json', '{}'), 415],
    ['/faxes', posting('multipart/form-data', 'no boundary'), 400],
    ['/faxes', posting('multipart/form-data; boundary=b', '--b--'), 400],
    ['/faxes', posting('multipart/form-data; boundary=b', filePart), 400],
    [
      '/faxes',
      posting('multipart/form-data; boundary=b', `${filePart}\r\n${filePart}\r\n--b--`),
      400,
    ],
    [`/faxes/f_${'0'.repeat(32)}`, {}, 404],
    ['/faxes/%00', {}, 404],
    ['/faxes/%E0', {}, 400],
    ['/language-packs/..%2Fdeu', {}, 404],
    ['/', {}, 404],
  ])('gives a reason for a bad request to %s, case %#', async (path, init, status) => {
    const response = await fetch(url + path, init);
    expect(response.status).toBe(status);
    expect(refusalSchema.parse(await response.json()).errorMessage).toMatch(/\.$/);
  });

  test('serves a language pack as its list describes it', async () => {
    const { packs } = packListSchema.parse(await (await fetch(`${url}/language-packs`)).json());
    const response = await fetch(`${url}/language-packs/fra`);
    const bytes = Buffer.from(await response.arrayBuffer());

    expect(packs.length).toBeGreaterThanOrEqual(20);
    expect(packs).toContainEqual({
      code: 'fra',
      size: Number(response.headers.get('Content-Length')),
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
    expect(gunzipSync(bytes).length).toBeGreaterThan(bytes.length);
  });
});
