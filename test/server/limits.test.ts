import { randomUUID } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { numberedPdf, postFax } from '../support/fax-calls';
import { startInstances } from './instance';

const pdfOf = (...parts) =>
  Buffer.concat(
    ['%PDF-1.7\n1 0 obj\n', ...parts, '\nendobj\n%%EOF'].map((part) => Buffer.from(part)),
  );

function packed(type, filter, bytes) {
  const entries = `/Type ${type} /N 1 /First 4 /Size 1 /W [1 1 1] /Filter ${filter}`;
  return pdfOf(`<< ${entries} /Length ${bytes.length} >>\nstream\n`, bytes, '\nendstream');
}
const bomb = deflateSync(Buffer.alloc(40e6));

test('instances share an install’s daily pages, and a repeated request costs none', async () => {
  const { url, otherUrl } = await startInstances({ DAILY_PAGES_PER_INSTALL: 4 });
  const order = { pdf: await numberedPdf(), fields: { installId: randomUUID() } };
  const first = await postFax(url, { ...order, key: 'a' });
  await postFax(url, { ...order, key: 'a' });
  expect((await postFax(otherUrl, { ...order, key: 'b' })).http).toBe(200);

  const refused = await postFax(otherUrl, { ...order, key: 'c' });
  expect(refused).toMatchObject({
    http: 429,
    errorMessage: expect.stringContaining('This device'),
  });
  expect(Number(refused.retryAfter)).toBeGreaterThan(0);
  expect((await postFax(url, { ...order, key: 'a' })).serverJobId).toBe(first.serverJobId);
  expect((await postFax(url)).http).toBe(200);
});

test('an IPv6 network counts as one address, whatever its installs are called', async () => {
  const { url } = await startInstances({ DAILY_PAGES_PER_ADDRESS: 3 });
  const from = (address) => postFax(url, { headers: { 'X-Forwarded-For': address } });

  expect((await from('2001:db8:0:1::1')).http).toBe(200);
  expect((await from('2001:db8:0:1::2')).errorMessage).toContain('This network');
  expect((await from('2001:db8:0:2::1')).http).toBe(200);
});

test('faxes that arrive together never pass the server’s daily cap', async () => {
  const { url, otherUrl, database } = await startInstances({ DAILY_PAGES: 7 });
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, i) => postFax(i % 2 ? url : otherUrl)),
  );

  expect(answers.filter(({ http }) => http === 429)).toHaveLength(7);
  expect(await database.query('select id from faxes')).toHaveLength(3);
});

test('a sender who passes a limit gets nobody else refused', async () => {
  const { url, database } = await startInstances({ DAILY_PAGES_PER_INSTALL: 3 });
  const pdfs = [await numberedPdf(2), await numberedPdf(4)];
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, i) => postFax(url, { pdf: pdfs[i % 2] })),
  );

  expect(answers.map(({ http }) => http)).toEqual(answers.map((_, i) => (i % 2 ? 429 : 200)));
  expect(await database.query(`select pages from usage where account = 'server'`)).toEqual([
    { pages: 20 },
  ]);
});

test.each([
  ['an object stream that unpacks to 40 MB', () => packed('/ObjStm', '/FlateDecode', bomb)],
  ['such a cross-reference stream', () => packed('/X#52ef', '[/FlateDecode]', bomb)],
  [
    'a stream packed twice',
    () => packed('/ObjStm', '[/FlateDecode /FlateDecode]', deflateSync(bomb)),
  ],
  ['a million dictionaries', () => pdfOf('[', '<<>>'.repeat(990_000), ']')],
])('refuses %s while other faxes go on', async (_name, make) => {
  const { url } = await startInstances();
  const answers = await Promise.all([postFax(url, { pdf: make() }), postFax(url)]);

  expect(answers).toMatchObject([{ http: 422, code: 'too-complex' }, { http: 200 }]);
  expect((await postFax(url)).http).toBe(200);
});

test('files that tie a worker up use their sender’s allowance, not the server’s', async () => {
  const { url } = await startInstances({ DAILY_PAGES_PER_INSTALL: 50, DAILY_PAGES: 50 });
  const order = {
    pdf: packed('/ObjStm', '/FlateDecode', bomb),
    fields: { installId: randomUUID() },
  };

  expect((await postFax(url, order)).code).toBe('too-complex');
  expect((await postFax(url, order)).code).toBe('rate-limited');
  expect((await postFax(url)).http).toBe(200);
});
