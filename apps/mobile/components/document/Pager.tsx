import type { Size } from '@flatleaf/engine/model/plane';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import type { Page } from '../../lib/features/documents/types';
import { ZoomablePage } from './ZoomablePage';

type Props = { pages: Page[]; index: number; size: Size; onChange: (index: number) => void };

/** The page in view and one on either side: never more than three full images. */
const WINDOW = 2;
const TURN = { type: 'timing', duration: 220 } as const;

export function Pager({ pages, index, size, onChange }: Props): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  if (zoomedId !== null && zoomedId !== pages[index].id) setZoomedId(null);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index)
      carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  const progress = useSharedValue(index);
  const [width, count] = [size.width, pages.length];
  const configurePan = useCallback(
    (pan: CarouselPanGesture) => {
      const turnTo = (target: number): void =>
        carousel.current?.scrollTo({ index: target, animated: true });
      // Taps and pinches are left to the page.
      pan.activeOffsetX([-10, 10]).maxPointers(1);
      // The carousel turns only on a flick; a slow drag past the middle should turn too.
      pan.onEnd(({ translationX }) => {
        'worklet';
        const target = Math.round(progress.value);
        if (Math.abs(translationX) > width / 2 && target >= 0 && target < count)
          scheduleOnRN(turnTo, target);
      });
    },
    [progress, width, count],
  );

  return (
    <Carousel
      ref={carousel}
      data={pages}
      defaultIndex={firstIndex}
      loop={false}
      itemSize={size.width}
      style={size}
      animation={TURN}
      renderWindowSize={WINDOW}
      scrollEnabled={zoomedId === null}
      onConfigurePanGesture={configurePan}
      progress={progress}
      onSnapToItem={onChange}
      renderItem={({ item, index: position }) => (
        <View style={size}>
          <ZoomablePage
            page={item}
            number={position + 1}
            size={size}
            zoomed={item.id === zoomedId}
            onZoom={setZoomedId}
          />
        </View>
      )}
    />
  );
}
