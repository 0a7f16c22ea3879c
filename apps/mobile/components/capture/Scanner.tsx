import { Mutex } from 'async-mutex';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useHandedPhotos, useScanActions, useScanSession } from '../../hooks/useScanSession';
import { useTask } from '../../hooks/useTask';
import type { Destination } from '../../lib/features/capture/tray';
import { Watcher } from '../../lib/features/capture/watcher';
import { strings } from '../../lib/i18n';
import type { PhotoFile } from '../../lib/platform/album/types';
import { goBack } from '../ui/goBack';
import { Underlay } from '../ui/Underlay';
import { CameraScreen } from './CameraScreen';
import { Darkroom } from './Darkroom';
import { ReviewStep } from './ReviewStep';

type Props = Destination & {
  /** How many pages the document has as the camera opens. */
  earlierPages?: number;
};

/** The loop of camera and Crop/adjust. The camera stays mounted beneath, to be back at once. */
export function Scanner({ earlierPages = 0, ...destination }: Props): ReactNode {
  const { engine } = useServices();
  const { confirm } = usePrompts();
  const navigation = useNavigation();
  const session = useScanSession(destination);
  const { importPhotos, mayLeave } = useScanActions(session);
  const [watcher] = useState(() => new Watcher(engine));
  // After a shot the camera stays in view until Crop/adjust is ready.
  const review = useStore(session.state, (now) =>
    now.review === 'opening' && !now.importing ? null : now.review,
  );
  const { pageIds, arriving } = useStore(session.tray.state);
  const [pagesAtStart] = useState(earlierPages);
  const storedPages = pagesAtStart + pageIds.length;

  const [imports] = useState(() => new Mutex());
  const importAll = (photos?: PhotoFile[]): Promise<void> =>
    imports.runExclusive(() => importPhotos(photos));

  const [leaving, importing] = [useTask(), useTask()];
  const left = useRef(false);
  const leave = (to: 'document' | 'back'): void =>
    leaving.run(async () => {
      if (!(await mayLeave())) return;
      // Left to go on unseen, an import would let the document be shared with pages missing.
      if (session.state.getState().importing) {
        if (to === 'back') {
          if (!(await confirm(strings.capture.stopImport))) return;
          session.stop();
        }
        await imports.waitForUnlock();
      }
      const id = await session.tray.settled();
      if (left.current) return;
      left.current = true;
      if (id && to === 'document' && !destination.documentId) router.replace(`/document/${id}`);
      else goBack();
    });
  useAndroidBack(() => leaving.busy || leave('back'));

  // Photos from the Library or another app need no camera, and lead straight on to their document.
  const handed = useHandedPhotos();
  const [cameraOn] = useState(handed.length === 0);
  const importHanded = useEffectEvent(() => {
    const photos = handed.splice(0);
    importing.run(() =>
      importAll(photos).finally(() => navigation.isFocused() && leave('document')),
    );
  });
  useEffect(() => {
    if (handed.length > 0) importHanded();
  }, [handed]);

  return (
    <Darkroom>
      <Underlay covered={review !== null}>
        <CameraScreen
          session={session}
          watcher={watcher}
          pageCount={storedPages + arriving}
          cameraOn={cameraOn}
          busy={leaving.busy ? 'leaving' : importing.busy ? 'importing' : null}
          onImport={() => importing.run(importAll)}
          onDone={() => leave('document')}
          onClose={() => leave('back')}
        />
      </Underlay>
      {review && (
        <View style={StyleSheet.absoluteFill}>
          <ReviewStep
            session={session}
            review={review}
            otherPages={storedPages}
            onRetake={() => watcher.rearm()}
            onKept={() => destination.retake && leave('document')}
          />
        </View>
      )}
    </Darkroom>
  );
}
