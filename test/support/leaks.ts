import type { Page } from '@playwright/test';

import { readDisk } from './browser-storage';

/** How JPEG, PNG and PDF files begin, as bytes and in base64. */
const FILE_STARTS = [
  '\xff\xd8\xff\xe0\x00\x10',
  '\xff\xd8\xff\xdb\x00',
  '\x89PNG\r\n',
  '%PDF-',
  '/9j/4AAQ',
  'iVBORw0K',
  'JVBERi0',
];

/** The browser's other stores: the origin's private files, its caches, its session and its cookies. */
function readOtherStores(page: Page): Promise<[string, Uint8Array | string][]> {
  return page.evaluate(async () => {
    const found: [string, Uint8Array | string][] = [
      ['cookies', document.cookie],
      ...Object.entries<string>(sessionStorage),
    ];
    const keep = async (name: string, source: Blob | Response): Promise<number> =>
      found.push([name, new Uint8Array(await source.arrayBuffer())]);
    const walk = async (folder: FileSystemDirectoryHandle): Promise<void> => {
      for await (const entry of folder.values()) {
        await (entry.kind === 'file' ? keep(entry.name, await entry.getFile()) : walk(entry));
      }
    };
    await walk(await navigator.storage.getDirectory());
    for (const name of await caches.keys()) {
      for (const response of await (await caches.open(name)).matchAll()) await keep(name, response);
    }
    const resultOf = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    for (const { name } of await indexedDB.databases()) {
      if (name === 'flatleaf') continue;
      if (name !== 'flatleaf-keys') throw new Error(`Unread database: ${name}`);
      const database = await resultOf(indexedDB.open(name));
      const keys = await resultOf(database.transaction('keys').objectStore('keys').getAll());
      database.close();
      if (keys.some((key) => !(key instanceof CryptoKey) || key.extractable)) {
        throw new Error('A stored key can be read.');
      }
    }
    return found;
  });
}

/** Every place in the browser's storage that holds an image or a PDF in the clear, or one of the secrets. */
export async function findLeaks(page: Page, secrets: string[]): Promise<string[]> {
  const { files, keyValue } = await readDisk(page);
  const needles = [
    ...FILE_STARTS.map((start) => Buffer.from(start, 'latin1')),
    ...secrets
      .flatMap((secret) => [secret, secret.toLowerCase()])
      .map((secret) => Buffer.from(secret)),
  ];
  return [...files, ...keyValue, ...(await readOtherStores(page))]
    .filter(([, content]) => needles.some((needle) => Buffer.from(content).includes(needle)))
    .map(([name]) => name);
}
