import type { EncodedImage } from '@flatleaf/engine/model/bytes';
import { useEffect, useState } from 'react';

import { useCovered } from '../context/CoveredContext';
import { useServices } from '../context/ServicesContext';
import { leasePicture } from '../lib/platform/pictures';
import type { PictureLease } from '../lib/platform/pictures/types';

function typeOf(name: string): string {
  return name.endsWith('png') ? 'image/png' : 'image/jpeg';
}

/** An address for showing an image that is in memory. */
export function useImageUri(
  image: Pick<EncodedImage, 'bytes' | 'extension'> | null | undefined,
): string | null {
  const [uri, setUri] = useState<string | null>(null);
  const { bytes, extension } = image ?? {};
  useEffect(() => {
    const lease = bytes && extension ? leasePicture(bytes, typeOf(extension)) : null;
    setUri(lease?.uri ?? null);
    return lease?.release;
  }, [bytes, extension]);
  return useCovered() ? null : uri;
}

/** An address for showing one of a document's images. The last one stays until the next is read. */
export function useStoredImage(
  documentId: string,
  path: string | null,
): { uri: string | null; failed: boolean } {
  const { library } = useServices();
  const covered = useCovered();
  const [lease, setLease] = useState<PictureLease | null>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => lease?.release, [lease]);

  useEffect(() => {
    if (!path) return;
    let wanted = true;
    let shownAddress: string | null | undefined;

    // Locking a document takes its files' addresses away, and unlocking lets a failed read succeed.
    const load = async (): Promise<void> => {
      const door = library.open(documentId);
      const address = await door.addressOf(path);
      if (address === shownAddress) return;
      const source = address ?? (await door.read(path));
      if (!wanted || address === shownAddress) return;
      shownAddress = address;
      setFailed(false);
      setLease(typeof source === 'string' ? { uri: source } : leasePicture(source, typeOf(path)));
    };
    const show = (changed: string): void => {
      if (changed === documentId) load().catch(() => wanted && setFailed(true));
    };

    show(documentId);
    const stop = library.subscribe(show);
    return () => {
      wanted = false;
      stop();
    };
  }, [library, documentId, path]);

  return path && !covered ? { uri: lease?.uri ?? null, failed } : { uri: null, failed: false };
}
