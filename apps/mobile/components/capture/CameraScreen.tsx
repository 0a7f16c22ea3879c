import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePreferences } from '../../context/PreferencesContext';
import { usePrompts, usePromptState } from '../../context/PromptsContext';
import { useLiveCamera, useLowStorage } from '../../hooks/useLiveCamera';
import type { ScanSession } from '../../lib/features/capture/session';
import type { Watcher } from '../../lib/features/capture/watcher';
import { strings } from '../../lib/i18n';
import { thump } from '../../lib/platform/haptics';
import { fixedColours, sizes } from '../../lib/theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { LoadingState } from '../ui/LoadingState';
import { ProgressCard } from '../ui/ProgressCard';
import { Screen } from '../ui/Screen';
import { LiveText } from '../ui/LiveText';
import { Blink } from './Blink';
import { CameraToggles } from './CameraToggles';
import { CaptionedButton } from './CaptionedButton';
import { GuidanceLine } from './GuidanceLine';
import { LiveOutline } from './LiveOutline';
import { LivePicture } from './LivePicture';
import { ModeSwitch } from './ModeSwitch';
import { PageStack } from './PageStack';
import { ShutterButton } from './ShutterButton';
import { useCountdown } from './useCountdown';

type Props = {
  session: ScanSession;
  watcher: Watcher;
  /** With the pages that the document had before. */
  pageCount: number;
  cameraOn: boolean;
  busy: 'importing' | 'leaving' | null;
  onImport: () => void;
  onDone: () => void;
  onClose: () => void;
};

const words = strings.capture;

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function CameraScreen({
  session,
  watcher,
  pageCount,
  cameraOn,
  busy,
  onImport,
  onDone,
  onClose,
}: Props): ReactNode {
  const { showError } = usePrompts();
  const { mode, filter, review, front, importing } = useStore(session.state);
  const { documentId, pageIds } = useStore(session.tray.state);
  const [auto, setAuto] = useState(usePreferences().autoShutter);
  const [torch, setTorch] = useState(false);
  const [shots, setShots] = useState(0);
  const lowStorage = useLowStorage(shots + pageCount);

  const asking = usePromptState(({ queue }) => queue.length > 0);
  const occupied = review !== null || busy !== null;
  const watching = !occupied && !asking;
  const countdown = useCountdown(watcher, auto && watching);
  const camera = useLiveCamera({
    watcher,
    on: cameraOn,
    watching,
    auto,
    onShot(photo) {
      thump();
      setShots(shots + 1);
      session.shoot(photo).catch(showError);
    },
  });
  const { running, source } = camera;
  const counter = pageCount > 0 ? strings.common.pages(pageCount) : words.camera;
  const wording = {
    ...words.guidance,
    ...(mode === 'card' && (front ? words.backGuidance : words.frontGuidance)),
    ...(!auto && words.manualGuidance),
    ...(!auto && mode === 'card' && (front ? words.manualBack : words.manualFront)),
  };

  return (
    <Screen>
      {mode === 'batch' && (running || importing) && <StayAwake />}
      <View style={styles.top}>
        <IconButton
          icon="close"
          label={words.close}
          disabled={busy === 'leaving'}
          onPress={onClose}
        />
        <LiveText role="heading" variant="heading" numberOfLines={1} style={layout.fill}>
          {session.destination.retake ? words.retake : counter}
        </LiveText>
        <CameraToggles
          auto={auto}
          torch={torch}
          hasTorch={source?.hasTorch ?? false}
          filter={filter}
          onAuto={setAuto}
          onTorch={setTorch}
          onFilter={(choice) => session.state.setState({ filter: choice })}
        />
      </View>
      {lowStorage && (
        <View style={[layout.column, styles.notice]}>
          <Banner tone="warning" message={words.lowStorage} />
        </View>
      )}

      <View style={layout.fill}>
        <LivePicture camera={camera} torch={torch && (!review || review === 'opening')}>
          {(size) => (
            <>
              {source && watching && (
                <>
                  <LiveOutline watcher={watcher} countdown={countdown} size={size} />
                  <GuidanceLine watcher={watcher} wording={wording} />
                </>
              )}
              {review === 'opening' && (
                <View style={[StyleSheet.absoluteFill, styles.dimmed]}>
                  <LoadingState />
                </View>
              )}
              <Blink shots={shots} />
              {documentId && pageIds.length > 0 && (
                <PageStack
                  documentId={documentId}
                  pageIds={pageIds}
                  onUndo={() => void session.tray.undo().then(() => watcher.rearm(), showError)}
                />
              )}
            </>
          )}
        </LivePicture>
        {mode === 'batch' && importing && (
          <View style={[StyleSheet.absoluteFill, layout.centre]}>
            <View style={layout.column}>
              <ProgressCard
                title={words.importing}
                detail={words.photoOf(importing.number, importing.total)}
                progress={(importing.number - 1) / importing.total}
                onCancel={() => session.stop()}
              />
            </View>
          </View>
        )}
      </View>

      {!session.destination.retake && <ModeSwitch session={session} disabled={occupied} />}
      <View style={[layout.column, styles.bottom]}>
        <View style={styles.left}>
          <CaptionedButton
            icon="image-multiple-outline"
            label={words.photos}
            aria-label={words.importPhotos}
            disabled={occupied}
            onPress={onImport}
          />
        </View>
        <ShutterButton
          countdown={countdown}
          disabled={!source || occupied}
          onPress={() => watcher.press()}
        />
        <View style={styles.right}>
          <Button
            label={strings.common.done}
            variant={pageIds.length > 0 ? 'main' : 'quiet'}
            busy={busy === 'leaving'}
            onPress={onDone}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
  },
  notice: { paddingTop: 0, paddingBottom: 8 },
  dimmed: { backgroundColor: fixedColours.scrim },
  bottom: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingTop: 6, paddingBottom: 12 },
  left: { flex: 1, alignItems: 'flex-start' },
  right: { flex: 1, alignItems: 'flex-end' },
});
