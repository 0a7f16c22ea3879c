import { LANGUAGES, type LanguageCode } from '@flatleaf/contract/languages';
import type { Bytes } from '@flatleaf/engine/model/bytes';

import { strings } from '../../i18n';
import { PlainError } from '../errors';
import type { Services } from '../services';
import { BUILT_IN, languageOf } from './language';
import { fetchPack, fetchPackList } from './packServer';

// No write is atomic, so a pack counts only once an empty file, written after it, vouches for it.
const FOLDER = 'packs';
const dataName = (code: LanguageCode): string => `${code}.traineddata.gz`;
const proofName = (code: LanguageCode): string => `${code}.whole`;

type Store = Pick<Services, 'files'>;

export interface Download {
  code: LanguageCode;
  received: number;
  /** Null until the server has said. */
  size: number | null;
}

export async function installedPacks({ files }: Store): Promise<LanguageCode[]> {
  const names = new Set(await files.list(FOLDER));
  return LANGUAGES.map(({ code }) => code).filter(
    (code) => code === BUILT_IN || (names.has(proofName(code)) && names.has(dataName(code))),
  );
}

export function readPack({ files }: Store, code: LanguageCode): Promise<Bytes> {
  return files.read(`${FOLDER}/${dataName(code)}`);
}

export async function removePack({ files }: Store, code: LanguageCode): Promise<void> {
  await files.remove(`${FOLDER}/${proofName(code)}`);
  await files.remove(`${FOLDER}/${dataName(code)}`);
}

/** Downloads a pack, unless it is on the device already. */
export async function ensurePack(
  parts: Pick<Services, 'files' | 'cryptography' | 'coordinator' | 'serverUrl'>,
  code: LanguageCode,
  signal: AbortSignal,
  onProgress: (download: Download) => void,
): Promise<void> {
  const { files, cryptography, coordinator, serverUrl } = parts;
  if ((await installedPacks(parts)).includes(code)) return;

  onProgress({ code, received: 0, size: null });
  const pack = (await fetchPackList(serverUrl, signal)).find((offer) => offer.code === code);
  if (!pack) throw new PlainError(strings.recognition.packs.lacking(languageOf(code).name));
  const bytes = await fetchPack(serverUrl, pack, signal, (received) =>
    onProgress({ code, received, size: pack.size }),
  );
  const digest = Array.from(await cryptography.sha256(bytes), (byte) =>
    byte.toString(16).padStart(2, '0'),
  );
  if (digest.join('') !== pack.sha256) throw new PlainError(strings.recognition.packs.cut);

  await coordinator.exclusively(`${FOLDER}/${code}`, async () => {
    await removePack(parts, code);
    try {
      await files.write(`${FOLDER}/${dataName(code)}`, bytes);
      await files.write(`${FOLDER}/${proofName(code)}`, new Uint8Array());
    } catch (error) {
      await removePack(parts, code);
      throw error;
    }
  });
}
