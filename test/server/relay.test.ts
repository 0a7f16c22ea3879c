import { connectDatabase } from '@flatleaf/server/db/database';
import { createRelay } from '@flatleaf/server/faxes/relay';
import { REASONS } from '@flatleaf/server/line/reasons';
import { expect, onTestFinished, test } from 'vitest';

import { getFax, numberedPdf, outcomeOf, postFax } from '../support/fax-calls';
import { openPdf } from '../support/pdf';
import { startInstances } from './instance';

const DELIVERED = { status: 'delivered', errorMessage: null };
const eventually = (read) => expect.poll(read, { timeout: 60_000 });

function cut() {
  throw new Error('Cut');
}

test('hands the line a whole document, and none of the sender’s text as commands', async () => {
  const { url, otherUrl, hfaxd } = await startInstances();
  const { serverJobId } = await postFax(url, {
    pdf: await numberedPdf(2, 600_000),
    fields: { toNumber: '0044 20 7946 0958', coverNote: '"\r\nJKILL 1', senderName: '$(id) (Ann)' },
  });

  expect(await outcomeOf(otherUrl, serverJobId)).toEqual(DELIVERED);
  const [{ parameters, document }] = hfaxd.submissions;
  expect(parameters).toMatchObject({
    DIALSTRING: '+442079460958',
    PAGELENGTH: '296',
    MAXDIALS: '5',
    RETRYTIME: '0130',
  });
  expect(JSON.stringify(parameters)).not.toMatch(/JKILL|Ann/);
  expect((await openPdf(document, { longEdge: 50 })).pages.map(({ text }) => text)).toEqual([
    expect.stringMatching(/\$\(id\) \(Ann\).*3, including this one.*JKILL 1/s),
    'Page 1',
    'Page 2',
  ]);
});

test('keeps neither the document nor the number once a job ends, and logs neither', async () => {
  const { url, line, database, logLines } = await startInstances();
  const { serverJobId } = await postFax(url, { fields: { coverNote: 'Private matter' } });
  await outcomeOf(url, serverJobId);
  await database.query(`alter table faxes add constraint broken check (to_number is null)`);
  const failed = await postFax(url);
  await database.query('alter table faxes drop constraint broken');

  expect(failed).toMatchObject({ http: 503, code: 'unavailable' });
  expect(await database.query('select * from fax_chunks')).toEqual([]);
  await eventually(() => database.query('select * from pgboss.job')).toEqual([]);
  expect(await line.stateOf({ callId: '1', faxId: serverJobId })).toEqual({ kind: 'absent' });
  expect(JSON.stringify(await database.query('select * from faxes'))).not.toMatch(
    /5550100|Private/,
  );
  expect(logLines.join()).toContain('violates check constraint');
  expect(logLines.join()).not.toMatch(new RegExp(`2025550100|Private|${serverJobId}`));
});

test.each([
  ['before', 'STOT'],
  ['after', 'JNEW'],
  ['before', 'JSUBM'],
  ['after', 'JSUBM'],
  ['after', 'JOB'],
  ['after', 'JDELE'],
])('dials once when the line is cut %s %s', async (...moment) => {
  const { url, hfaxd, database } = await startInstances();
  let cuts = 0;
  hfaxd.interfere = (verb, when) => `${when},${verb}` === `${moment}` && cuts++ === 0 && cut();

  expect(await outcomeOf(url, (await postFax(url)).serverJobId)).toEqual(DELIVERED);
  await eventually(() => database.query('select * from pgboss.job')).toEqual([]);
  expect(cuts).toBeGreaterThan(0);
  expect(hfaxd.submissions).toHaveLength(1);
});

test.each(['JNEW', 'JSUBM'])(
  'dials once when an instance stalls at %s and another steps in',
  async (stallAt) => {
    const { url, hfaxd, database, line, log } = await startInstances();
    const db = connectDatabase(database.url, log);
    onTestFinished(() => db.$client.end());
    let resume;
    hfaxd.interfere = (verb) => verb === stallAt && !resume && new Promise((go) => (resume = go));
    const { serverJobId } = await postFax(url);
    await eventually(() => resume).toBeDefined();

    const step = createRelay(db, line, log);
    await Promise.all([step(serverJobId), step(serverJobId)]);
    await step(serverJobId);
    await step(serverJobId);
    resume();

    expect(await outcomeOf(url, serverJobId)).toEqual(DELIVERED);
    await eventually(() => database.query('select * from pgboss.job')).toEqual([]);
    expect(hfaxd.submissions).toHaveLength(1);
  },
);

test('gives up on a line that stays unreachable', async () => {
  const { url, hfaxd, database } = await startInstances();
  hfaxd.interfere = cut;
  const { serverJobId } = await postFax(url);
  await eventually(() => getFax(url, serverJobId)).toMatchObject({ status: 'queued' });

  await database.query(`update faxes set created_at = now() - interval '13 hours'`);
  expect((await outcomeOf(url, serverJobId)).errorMessage).toBe(REASONS.lineDown);
  expect(await database.query('select * from fax_chunks')).toEqual([]);
});

test('does not dial again when the line may have sent a fax and forgotten it', async () => {
  const { url, hfaxd, database } = await startInstances();
  hfaxd.interfere = () => hfaxd.submissions.length > 0 && cut();
  const { serverJobId } = await postFax(url);
  await eventually(() => hfaxd.submissions).toHaveLength(1);

  await database.query(`update faxes set call_created_at = now() - interval '20 minutes'`);
  // Steps follow one another, so the one after the next failure reads the new time.
  await new Promise((failed) => (hfaxd.interfere = () => cut(failed())));
  hfaxd.clear();
  hfaxd.interfere = () => undefined;

  expect((await outcomeOf(url, serverJobId)).errorMessage).toBe(REASONS.unknown);
  expect(hfaxd.submissions).toHaveLength(1);
});

test('ends a job that the line never finishes before the app’s 24 hours', async () => {
  const { url, hfaxd, database } = await startInstances();
  hfaxd.outcome = { STATE: 'SLEEPING', STATUS: 'Busy signal detected' };
  const { serverJobId } = await postFax(url);
  await eventually(() => hfaxd.submissions).toHaveLength(1);
  expect((await getFax(url, serverJobId)).status).toBe('sending');

  await database.query(`update faxes set created_at = now() - interval '23 hours'`);
  expect((await outcomeOf(url, serverJobId)).errorMessage).toBe(REASONS.unknown);
});

test('puts HylaFAX’s reasons in plain words', async () => {
  const { url, hfaxd } = await startInstances();
  for (const [STATUS, errorMessage] of [
    ['No answer from remote; too many attempts to dial', REASONS.noAnswer],
    ['No carrier detected', REASONS.notAFax],
    ['Could not reopen converted document to verify format', REASONS.unprintable],
    ['Kill time expired', REASONS.tooLate],
    ['Can not open /var/spool/hylafax/docq/doc7.ps', REASONS.other],
  ]) {
    hfaxd.outcome = { STATE: 'FAILED', STATUS };
    const { serverJobId } = await postFax(url);
    expect(await outcomeOf(url, serverJobId)).toEqual({ status: 'failed', errorMessage });
  }
});

test('carries on after its database connections are cut', async () => {
  const { url, database } = await startInstances();
  await database.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and application_name = 'flatleaf'`);

  await eventually(async () => (await fetch(`${url}/health`)).status).toBe(200);
  expect(await outcomeOf(url, (await postFax(url)).serverJobId)).toEqual(DELIVERED);
});
