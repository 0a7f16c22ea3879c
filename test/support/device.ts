import { createHash, randomUUID, subtle, getRandomValues } from 'node:crypto';

import type { Bytes } from '@flatleaf/engine/model/bytes';

import type { Device } from '../../apps/mobile/lib/features/documents/library';
import { createCoordinator } from '../../apps/mobile/lib/platform/coordinator/index.native';
import type { Cryptography } from '../../apps/mobile/lib/platform/cryptography/types';
import { StorageFullError, type FileStore } from '../../apps/mobile/lib/platform/files/types';
import type { KeyValueStore } from '../../apps/mobile/lib/platform/keyValue';

/** What outlives the app. Boot a second device on the same disk to restart. */
export interface Disk {
  files: Map<string, Bytes>;
  keyValue: Map<string, string>;
  keychain: Map<string, string>;
  capacity: number;
}

export interface TestDevice extends Device {
  disk: Disk;
  keychain: KeyValueStore;
  /** Lets this many more writes and removals through, cuts the next in half and refuses the rest. */
  killAfter: (steps: number) => void;
  killed: () => boolean;
}

const aesKey = (key: Bytes): ReturnType<typeof subtle.importKey> =>
  subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt']);

const cryptography: Cryptography = {
  uuid: () => randomUUID(),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  async encrypt(key, clear) {
    const iv = cryptography.randomBytes(12);
    const sealed = await subtle.encrypt({ name: 'AES-GCM', iv }, await aesKey(key), clear);
    return new Uint8Array(Buffer.concat([iv, new Uint8Array(sealed)]));
  },
  async decrypt(key, sealed) {
    const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, 12) };
    return new Uint8Array(await subtle.decrypt(algorithm, await aesKey(key), sealed.subarray(12)));
  },
};

export function emptyDisk(): Disk {
  return { files: new Map(), keyValue: new Map(), keychain: new Map(), capacity: Infinity };
}

export function usedBytes({ files }: Disk): number {
  return [...files.values()].reduce((total, bytes) => total + bytes.length, 0);
}

/** A phone's storage in memory: no write is atomic, and it can be killed or fill up. */
export function bootDevice(disk = emptyDisk()): TestDevice {
  let stepsLeft = Infinity;

  function step(whole: () => void, half?: () => void): void {
    if (stepsLeft-- > 0) return whole();
    if (stepsLeft === -1) half?.();
    throw new Error('The app was killed.');
  }

  // The paths under each folder, so that a large library does not take quadratic time to build.
  const known = new Map<string, Set<string>>();
  function note(path: string): void {
    for (const { index } of path.matchAll(/\//g)) {
      const folder = path.slice(0, index);
      known.set(folder, (known.get(folder) ?? new Set<string>()).add(path));
    }
  }
  for (const path of disk.files.keys()) note(path);
  const under = (folder: string): string[] =>
    [...(known.get(folder) ?? [])].filter((path) => disk.files.has(path));

  const files: FileStore = {
    async read(path) {
      const bytes = disk.files.get(path);
      if (!bytes) throw new Error(`There is no file ${path}.`);
      return bytes;
    },
    readText: async (path) => new TextDecoder().decode(await files.read(path)),
    async write(path, bytes) {
      if (disk.files.has(path)) throw new Error(`${path} would be overwritten.`);
      note(path);
      const room = Math.max(0, await files.freeBytes());
      step(
        () => disk.files.set(path, bytes.length > room ? bytes.slice(0, room) : bytes),
        () => disk.files.set(path, bytes.slice(0, bytes.length >> 1)),
      );
      if (bytes.length > room) throw new StorageFullError();
    },
    list: async (folder) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    async remove(path) {
      for (const file of disk.files.has(path) ? [path] : under(path))
        step(() => disk.files.delete(file));
    },
    freeBytes: async () => disk.capacity - (disk.capacity === Infinity ? 0 : usedBytes(disk)),
    addressOf: () => null,
  };

  const storeOn = (map: Map<string, string>): KeyValueStore => ({
    getItem: async (key) => map.get(key) ?? null,
    setItem: async (key, value) => step(() => map.set(key, value)),
    removeItem: async (key) => step(() => map.delete(key)),
  });

  return {
    disk,
    files,
    cryptography,
    keyValue: storeOn(disk.keyValue),
    keychain: storeOn(disk.keychain),
    coordinator: createCoordinator(),
    killAfter: (steps) => void (stepsLeft = steps),
    killed: () => stepsLeft < 0,
  };
}
