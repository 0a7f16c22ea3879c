import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { useHandedPhotos, useScanActions, useScanSession } from '../../hooks/useScanSession';
import type { Destination } from '../../lib/features/capture/tray';
import { Watcher } from '../../lib/features/capture/watcher';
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
  const { showError } = usePrompts();
  const session = useScanSession(destination);
  const { importPhotos, mayLeave } = useScanActions(session);
  const [watcher] = useState(() => new Watcher(engine));
  const review = useStore(session.state, (state) => state.review);
  const { pageIds, arriving } = useStore(session.tray.state);
  const [pagesAtStart] = useState(earlierPages);
  const storedPages = pagesAtStart + pageIds.length;

  const leaving = useMutation({
    async mutationFn(to: 'document' | 'back') {
      if (!(await mayLeave())) return;
      const id = await session.tray.settled();
      if (id && to === 'document' && !destination.documentId) router.replace(`/document/${id}`);
      else goBack();
    },
    onError: showError,
  });
  const finish = (): void => leaving.mutate('document');
  const importing = useMutation({ mutationFn: importPhotos, onError: showError });

  // Photos from another app need no camera, and lead straight on to their document.
  const handed = useHandedPhotos();
  const [cameraOn] = useState(handed.length === 0);
  const importHanded = useEffectEvent(() =>
    importing.mutate(handed.splice(0), { onSettled: finish }),
  );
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
          busy={leaving.isPending ? 'leaving' : importing.isPending ? 'importing' : null}
          onImport={() => importing.mutate(undefined)}
          onDone={finish}
          onClose={() => leaving.mutate('back')}
        />
      </Underlay>
      {review && (
        <View style={StyleSheet.absoluteFill}>
          <ReviewStep
            session={session}
            review={review}
            otherPages={storedPages}
            onRetake={() => watcher.rearm()}
            onKept={() => destination.retake && finish()}
          />
        </View>
      )}
    </Darkroom>
  );
}
