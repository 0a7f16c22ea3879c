import { readArchive, writeArchive } from '@flatleaf/engine/client/archive';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { inRanges } from '../../../../../test/support/arriving-pdfs';
import { bootDevice } from '../../../../../test/support/device';
import { addDocument } from '../../../../../test/support/documents';
import { openEngine } from '../../../../../test/support/engine';
import { createLibrary } from '../documents/library';
import { moveToTrash } from '../documents/trash';
import { addSignature } from '../markup/signatures';
import { createPreferences } from '../preferences/preferences';
import { encodeJson } from '../storage/json';
import { MANIFEST, recordEntryOf } from './format';
import { restoreLibrary } from './restore';
import { writeBackup } from './write';

vi.mock('../../platform/log');

const INSTALL_ID = '7b1f0c52-7d0e-4c1b-9a35-0c1f6f3d2a11';
const sample = (text) => [{ text, drawing: { longEdge: 120 } }];

let session, source, plain, locked, trashed, archive;

function phone(disk?) {
  const device = bootDevice(disk);
  const { engine } = session;
  return {
    ...device,
    engine,
    library: createLibrary(device),
    preferences: createPreferences(device),
  };
}

async function collect(run) {
  const pieces = [];
  const report = await run(async (bytes) => void pieces.push(bytes));
  return Object.assign(Buffer.concat(pieces), { report });
}

const backUp = (from) => collect((write) => writeBackup(from, write));
const restore = (to, bytes = archive, tracking?) => restoreLibrary(to, inRanges(bytes), tracking);

/** The archive with sound checksums, after `change` has turned each entry into any number of others. */
const repacked = (change) =>
  readArchive(session.engine, inRanges(archive), ({ entries, read }) =>
    collect((write) =>
      writeArchive(session.engine, write, async (add) => {
        for (const { name } of entries) {
          for (const entry of change(name, await read(name))) await add(...entry);
        }
      }),
    ),
  );

const withFields = (target, fields) =>
  repacked((name, bytes) => [
    [name, name === target ? encodeJson({ ...JSON.parse(Buffer.from(bytes)), ...fields }) : bytes],
  ]);

beforeAll(async () => {
  session = await openEngine();
  source = phone();
  plain = await addDocument(source.library, {
    title: 'Lease',
    folder: 'Home',
    pages: sample('rent'),
  });
  locked = await addDocument(source.library, { password: 'abcd1', pages: sample('diagnosis') });
  trashed = await addDocument(source.library, { pages: sample('old') });
  await moveToTrash(source.library, trashed);
  const drawing = {
    strokesSvgPath: 'M0 0L9 9Z',
    aspect: 1,
    colour: '#000',
    pngPath: 'drawing.png',
  };
  const signature = { format: 1, id: 's1', name: 'Ada', createdAt: new Date().toISOString() };
  await addSignature(source, { ...signature, ...drawing }, new Uint8Array([1, 2]));
  await source.preferences.update((now) => ({
    ...now,
    defaultQuality: 'hd',
    appLock: true,
    installId: INSTALL_ID,
  }));
  archive = await backUp(source);
});
afterAll(() => session.close());

describe('backup and restore', () => {
  it('gives another device every file but the trash, and the choices but not the install', async () => {
    const other = phone();
    expect(await restore(other)).toEqual({ restored: 2, alreadyHere: 0, blocked: 0 });
    expect(other.disk.files).toEqual(
      new Map([...source.disk.files].filter(([path]) => !path.includes(trashed))),
    );
    expect(await other.preferences.read()).toMatchObject({
      defaultQuality: 'hd',
      appLock: false,
      installId: null,
    });
  });

  it('holds nothing of a locked document in the clear, and no install id', async () => {
    const contents = new Map();
    await repacked(
      (name, bytes) => (contents.set(name, Buffer.from(bytes).toString('latin1')), []),
    );
    const textOf = (id) => [...contents].filter(([name]) => name.includes(id)).join();
    expect(textOf(plain)).toMatch(/JFIF[^]*rent/);
    expect(textOf(locked)).not.toMatch(/JFIF|diagnosis/);
    expect(textOf('')).not.toContain(INSTALL_ID);
  });

  it('leaves a document that is there as it is, but takes it out of the trash', async () => {
    const other = phone();
    await restore(other);
    await other.library.describe(plain, { title: 'Renamed' });
    const before = new Map(other.disk.files);
    expect(await restore(other)).toEqual({ restored: 0, alreadyHere: 2, blocked: 0 });
    expect(other.disk.files).toEqual(before);

    await moveToTrash(other.library, plain);
    expect(await restore(other)).toMatchObject({ restored: 1 });
    expect(await other.library.details(plain)).toMatchObject({ title: 'Renamed', deletedAt: null });
  });

  it('restores a backup that was unpacked and zipped again', async () => {
    const again = await repacked((name, bytes) => [[`Flatleaf backup/${name}`, bytes]]);
    expect(await restore(phone(), again)).toMatchObject({ restored: 2 });
  });

  it.each([
    ['empty', 'file-empty', () => Buffer.alloc(0)],
    ['no ZIP', 'not-a-backup', () => Buffer.from('%PDF-1.7')],
    ['another ZIP', 'not-a-backup', () => repacked((name, bytes) => [[`${name}.bak`, bytes]])],
    ['newer', 'backup-newer', () => withFields(MANIFEST, { format: 2 })],
    ['cut off', 'backup-damaged', () => archive.subarray(0, -100)],
    ['wrong in one bit', 'backup-damaged', () => archive.with(archive.lastIndexOf('JFIF'), 0x4b)],
    [
      'short of a picture',
      'backup-damaged',
      () => repacked((name, bytes) => (name.endsWith('.jpg') ? [] : [[name, bytes]])),
    ],
    [
      'naming a file outside its folder',
      'backup-damaged',
      () => withFields(recordEntryOf(locked), { files: ['../../a.jpg'] }),
    ],
    [
      'naming a password of another document',
      'backup-damaged',
      () => withFields(recordEntryOf(locked), { passwordHashRef: 'password.other' }),
    ],
  ])('refuses a file that is %s, and changes nothing', async (_, code, make) => {
    const other = phone();
    await expect(restore(other, await make())).rejects.toMatchObject({ code });
    expect([...other.disk.files, ...other.disk.keyValue]).toEqual([]);
  });

  it('refuses before it starts when there is no room', async () => {
    const other = phone();
    other.disk.capacity = archive.length * 0.7;
    await expect(restore(other)).rejects.toMatchObject({ name: 'StorageFullError' });
    expect(other.disk.files.size).toBe(0);
  });

  it.each([2, 5, 11])('finishes on a second run after being killed at write %i', async (step) => {
    const first = phone();
    first.keyValue.setItem = async () => {};
    first.killAfter(step);
    await expect(restore(first)).rejects.toThrow('killed');

    const second = phone(first.disk);
    await restore(second);
    expect((await backUp(second)).report).toEqual({ saved: 2, damaged: 0 });
  });

  it('leaves no part of a document behind when cancelled', async () => {
    const [other, cancel] = [phone(), new AbortController()];
    const tracking = { signal: cancel.signal, onProgress: (done) => done > 0.3 && cancel.abort() };
    await expect(restore(other, archive, tracking)).rejects.toMatchObject({ code: 'cancelled' });
    expect(other.disk.files.size).toBe(0);
  });

  it('backs up the rest, and says so, when a document has lost a file', async () => {
    const worn = phone(structuredClone(source.disk));
    worn.disk.files.delete(`documents/${plain}/${(await worn.library.details(plain)).files[0]}`);
    const partial = await backUp(worn);
    expect(partial.report).toEqual({ saved: 1, damaged: 1 });
    expect(await restore(phone(), partial)).toMatchObject({ restored: 1 });
  });
});
