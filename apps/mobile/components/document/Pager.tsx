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

type Props = {
  pages: Page[];
  index: number;
  size: Size;
  find?: string;
  onChange: (index: number) => void;
};

/** The page in view and one on either side: never more than three full images. */
const WINDOW = 2;
const FLICK_SPEED = 250;
const TURN = { type: 'timing', duration: 220 } as const;

export function Pager({ pages, index, size, find, onChange }: Props): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  if (zoomedId !== null && zoomedId !== pages[index].id) setZoomedId(null);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index)
      carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  const progress = useSharedValue(index);
  const count = pages.length;
  const configurePan = useCallback(
    (pan: CarouselPanGesture) => {
      const turnTo = (target: number): void =>
        carousel.current?.scrollTo({ index: target, animated: true });
      // Taps and pinches are left to the page.
      pan.activeOffsetX([-10, 10]).maxPointers(1);
      // The carousel settles on the nearest page. A flick turns one page, however short it is.
      pan.onEnd(({ velocityX }) => {
        'worklet';
        const target = velocityX < 0 ? Math.ceil(progress.value) : Math.floor(progress.value);
        if (Math.abs(velocityX) > FLICK_SPEED && target >= 0 && target < count)
          scheduleOnRN(turnTo, target);
      });
    },
    [progress, count],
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
      snapMode="nearest"
      snapMomentum={0}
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
            find={find}
            zoomed={item.id === zoomedId}
            onZoom={setZoomedId}
          />
        </View>
      )}
    />
  );
}
