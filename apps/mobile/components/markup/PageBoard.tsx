import type { Point } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Board } from '../../hooks/useBoard';
import { type Ending, useFingers } from '../../hooks/useFingers';
import type { Page } from '../../lib/features/documents/types';
import { moveLens, pagePointOf } from '../../lib/features/markup/lens';
import { type Motion, motionOf } from '../../lib/features/markup/motion';
import { strings } from '../../lib/i18n';
import { PageStatus } from '../document/PageStatus';
import { PagePicture } from '../page/PagePicture';
import { layout } from '../ui/layout';

/** What a tool does with a touch: worklets that hear points of the unrotated page. */
export interface Pen {
  /** Called for each finger. Says whether the tool has the touch from here on. */
  land: (at: Point, isFirst: boolean) => boolean;
  move: (motion: Motion) => void;
  lift: (ending: Ending) => void;
}

type Props = { page: Page; board: Board; pen: Pen; children: ReactNode };

/**
 * A page under a tool. A touch that the tool leaves alone moves and zooms the page. One gesture
 * serves both, because the pager's zoom view cannot share its fingers with another gesture.
 */
export function PageBoard({ page, board, pen, children }: Props): ReactNode {
  const { lie, lens, measured, setSize } = board;
  const ready = page.status === 'ready';
  const taken = useSharedValue(false);

  const onPage = (point: Point): Point => {
    'worklet';
    return pagePointOf(point, lens.get(), lie);
  };
  const gesture = useFingers({
    land: (at, isFirst) => {
      'worklet';
      taken.set(ready && pen.land(onPage(at), isFirst));
    },
    move: (before, after) => {
      'worklet';
      if (taken.get()) pen.move(motionOf(before.map(onPage), after.map(onPage)));
      else lens.set(moveLens(lens.get(), motionOf(before, after), lie));
    },
    lift: (ending) => {
      'worklet';
      if (ready) pen.lift(ending);
    },
  });
  const magnified = useAnimatedStyle(() => {
    const { x, y, zoom } = lens.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[layout.fill, layout.centre, styles.board]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setSize(nativeEvent.layout)}
      >
        {measured && (
          <Animated.View
            role="group"
            aria-label={strings.markup.board.page}
            style={[styles.page, magnified]}
          >
            <PagePicture
              key={page.id}
              page={page}
              path={page.processedPath ?? page.originalPath}
              bounds={lie.room}
            >
              {() => children}
            </PagePicture>
          </Animated.View>
        )}
        <PageStatus status={page.status} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  board: { overflow: 'hidden' },
  page: { position: 'absolute', pointerEvents: 'none' },
});
