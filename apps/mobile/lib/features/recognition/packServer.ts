import { packListSchema, PACKS_PATH, type Pack } from '@flatleaf/contract/packs';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { stopIfCancelled } from '@flatleaf/engine/model/failure';

import { strings } from '../../i18n';
import { PlainError } from '../errors';
import { parseJson } from '../storage/json';

/** A slow connection may take its time, but one that sends nothing for this long is given up. */
const SILENCE_MS = 30_000;

const words = strings.recognition.packs;

/** Fails with a sentence for the user, or as cancelled. `read` calls `alive` as bytes arrive. */
async function ask<Result>(
  url: string,
  signal: AbortSignal,
  read: (response: Response, alive: () => void) => Promise<Result>,
): Promise<Result> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let timer = setTimeout(abort, SILENCE_MS);
  let failure = words.offline;
  signal.addEventListener('abort', abort);
  try {
    stopIfCancelled(signal);
    const response = await fetch(url, { signal: request.signal });
    failure = response.ok ? words.cut : words.serverFailed;
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    return await read(response, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, SILENCE_MS);
    });
  } catch (cause) {
    abort();
    stopIfCancelled(signal);
    throw new PlainError(failure, { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}

function packsUrl(serverUrl: string | null): string {
  if (serverUrl === null) throw new PlainError(words.noServer);
  return serverUrl + PACKS_PATH;
}

export async function fetchPackList(
  serverUrl: string | null,
  signal: AbortSignal,
): Promise<Pack[]> {
  const body = await ask(packsUrl(serverUrl), signal, (response) => response.text());
  const list = parseJson(packListSchema, body);
  if (!list) throw new PlainError(words.serverFailed);
  return list.packs;
}

/** Takes no more bytes than the list promised. The caller checks that they are the right ones. */
export function fetchPack(
  serverUrl: string | null,
  { code, size }: Pack,
  signal: AbortSignal,
  onReceived: (count: number) => void,
): Promise<Bytes> {
  onReceived(0);
  return ask(`${packsUrl(serverUrl)}/${code}`, signal, async ({ body }, alive) => {
    const bytes = new Uint8Array(size);
    const reader = body?.getReader();
    for (let received = 0; ; alive()) {
      const chunk = (await reader?.read())?.value;
      if (!chunk) return bytes;
      bytes.set(chunk, received);
      onReceived((received += chunk.length));
    }
  });
}
