import type { Size } from '@flatleaf/engine/model/plane';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import type { Page } from '../../lib/features/documents/types';
import { ZoomablePage } from './ZoomablePage';

type Props = { pages: Page[]; index: number; size: Size; onChange: (index: number) => void };

/** The page in view and one on either side: never more than three full images. */
const WINDOW = 2;
const TURN = { type: 'timing', duration: 220 } as const;

/** Leaves taps and pinches to the page. */
function sidewaysOnly(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-10, 10]).maxPointers(1);
}

export function Pager({ pages, index, size, onChange }: Props): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  if (zoomedId !== null && zoomedId !== pages[index].id) setZoomedId(null);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index)
      carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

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
      onConfigurePanGesture={sidewaysOnly}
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
