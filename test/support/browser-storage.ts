import type { Page } from '@playwright/test';

import { createLibrary, type Library } from '../../apps/mobile/lib/features/documents/library';
import type { Switches } from '../../dev/stand-ins/switches';
import { bootDevice, emptyDisk, type Disk, type TestDevice } from './device';

/** Runs `use` on a page of the app's origin: this one if it is there, or else an empty one. */
async function onOrigin(page: Page): Promise<void> {
  if (page.url() !== 'about:blank') return;
  await page.route('**/empty', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/empty');
  await page.unroute('**/empty');
}

/** Merges fields into a JSON value of the app's AsyncStorage. */
export async function setStored(page: Page, key: string, fields: object): Promise<void> {
  await onOrigin(page);
  await page.evaluate(
    ([name, changes]) => {
      const before = JSON.parse(localStorage.getItem(name) ?? '{}');
      localStorage.setItem(name, JSON.stringify({ ...before, ...changes }));
    },
    [key, fields] as const,
  );
}

export function setSwitches(page: Page, switches: Partial<Switches>): Promise<void> {
  return setStored(page, 'dev.switches', switches);
}

/** From the next page load, the user has bought the lifetime plan, and has idle reading off. */
export async function givePremium(page: Page): Promise<void> {
  const lifetime = { premium: true, plan: 'lifetime', expiresAt: null };
  await setStored(page, 'settings', { autoRecognise: false });
  await setStored(page, 'dev.storeAccount', lifetime);
  await setStored(page, 'entitlement', { ...lifetime, freeOcrUsedToday: 0, ocrDay: '' });
}

async function writeDisk(page: Page, disk: Disk): Promise<void> {
  await onOrigin(page);
  // Files that share their bytes, as those of a large generated library do, cross only once.
  const contents = new Map([...new Set(disk.files.values())].map((bytes, index) => [bytes, index]));
  const files = [...disk.files].map(([path, bytes]) => [path, contents.get(bytes)!] as const);
  await page.evaluate(
    async ([paths, distinct, values]) => {
      for (const [key, value] of values) localStorage.setItem(key, value);
      const opening = indexedDB.open('flatleaf', 1);
      opening.onupgradeneeded = () => opening.result.createObjectStore('files');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const entries = new Map<string, Uint8Array | null>();
      for (const [path, index] of paths) {
        path
          .split('/')
          .forEach((_, depth, names) => entries.set(names.slice(0, depth + 1).join('/'), null));
        entries.set(path, distinct[index]);
      }
      const store = opening.result.transaction('files', 'readwrite').objectStore('files');
      for (const [path, bytes] of entries) {
        const names = path.split('/');
        store.put(bytes, [names.slice(0, -1).join('/'), names.at(-1)!]);
      }
      const { transaction } = store;
      await new Promise((resolve, reject) => {
        transaction.oncomplete = resolve;
        transaction.onabort = () => reject(transaction.error);
      });
      opening.result.close();
    },
    [files, [...contents.keys()], [...disk.keyValue, ...disk.keychain]] as const,
  );
}

/** Every file and stored value that the app has in this browser. */
export async function readDisk(page: Page): Promise<Disk> {
  const { files, values } = await page.evaluate(async () => {
    const opening = indexedDB.open('flatleaf');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const store = opening.result.transaction('files').objectStore('files');
    const [keys, contents] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    opening.result.close();
    return {
      files: keys.result.map(
        (key, i) => [(key as string[]).join('/'), contents.result[i]] as const,
      ),
      values: Object.entries<string>(localStorage),
    };
  });
  return {
    ...emptyDisk(),
    files: new Map(files.filter(([, bytes]) => bytes)),
    keyValue: new Map(values),
  };
}

/** A copy of the browser's library, to look into from Node. */
export async function readLibrary(page: Page): Promise<Library> {
  return createLibrary(bootDevice(await readDisk(page)));
}

/** Builds a library in Node with the app's own code, and puts it into the browser before the app opens. */
export async function seed<Result>(
  page: Page,
  fill: (library: Library, device: TestDevice) => Promise<Result>,
): Promise<Result> {
  const device = bootDevice();
  const library = createLibrary(device);
  const result = await fill(library, device);
  await library.list();
  await writeDisk(page, device.disk);
  return result;
}
