import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePreferences } from '../context/PreferencesContext';
import { usePrompts } from '../context/PromptsContext';
import { serviceHook, useServices } from '../context/ServicesContext';
import { ScanSession, type ScanMode } from '../lib/features/capture/session';
import type { Destination } from '../lib/features/capture/tray';
import { strings } from '../lib/i18n';
import { album } from '../lib/platform/album';
import type { PhotoFile } from '../lib/platform/album/types';
import { usePageQueue } from './usePageQueue';
import { usePremium } from './usePremium';

const words = strings.capture;

/** Photos on their way to the next scan screen that opens. */
export const useHandedPhotos = serviceHook((): PhotoFile[] => []);

/** Makes a new document of photos that were picked or shared, and discards their copies. */
export function useScanPhotos(folder: string | null = null): (photos: PhotoFile[]) => void {
  const handed = useHandedPhotos();
  return (photos) => {
    if (photos.length === 0) return;
    handed.push(...photos);
    router.push({ pathname: '/scan', params: folder === null ? {} : { folder } });
  };
}

export function useScanSession(destination: Destination): ScanSession {
  const { library, engine } = useServices();
  const { defaultColour } = usePreferences();
  const parts = { library, engine, album, queue: usePageQueue() };
  const [session] = useState(() => new ScanSession(parts, destination, defaultColour));
  useEffect(
    () => () => {
      // A batch import needs nobody, so it goes on without the screen.
      if (session.state.getState().mode !== 'batch') session.stop();
    },
    [session],
  );
  return session;
}

interface ScanActions {
  /** Opens the picker, unless it is given the photos. */
  importPhotos: (given?: PhotoFile[]) => Promise<void>;
  changeMode: (mode: ScanMode) => Promise<void>;
  /** Asks first if half an ID card would be lost. */
  mayLeave: () => Promise<boolean>;
}

/** What the user does to a session that may need a question asked. */
export function useScanActions(session: ScanSession): ScanActions {
  const { confirm } = usePrompts();
  const { ensure } = usePremium();

  async function importPhotos(given?: PhotoFile[]): Promise<void> {
    const photos = given ?? (await album.pick({ multiple: !session.destination.retake }));
    const refused = await session.importPhotos(photos);
    if (refused.length === 0) return;
    const again = await confirm({
      title: words.refused(refused.length),
      message: refused.map(({ name, reason }) => words.refusal(name, reason)).join('\n\n'),
      action: words.chooseOthers,
      cancel: strings.common.close,
    });
    if (again) await importPhotos();
  }

  async function mayLeave(): Promise<boolean> {
    return !session.state.getState().front || confirm(words.dropFront);
  }

  async function changeMode(mode: ScanMode): Promise<void> {
    if (mode === session.state.getState().mode || !(await mayLeave())) return;
    if (mode !== 'batch' || (await ensure('batch'))) session.state.setState({ mode, front: null });
  }

  return { importPhotos, changeMode, mayLeave };
}
