import { fitInside, turnBy, turnSize } from '@flatleaf/engine/geometry/quad';
import type { Point, Quad, Size } from '@flatleaf/engine/model/plane';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useImageUri } from '../../hooks/usePicture';
import type { Side } from '../../lib/features/capture/adjust';
import { moveHandle, placeOf, turnOutline, type Handle } from '../../lib/features/capture/outline';
import { Magnifier } from './Magnifier';
import { OutlinedPhoto } from './OutlinedPhoto';
import { OutlineHandle } from './OutlineHandle';

type Props = {
  side: Side;
  bounds: Size;
  onChange: (corners: Quad) => void;
  onDragging: (dragging: boolean) => void;
};

/** Corners come last, so that they lie on top where a small outline crowds its handles. */
const HANDLES = (['edge', 'corner'] as const).flatMap((kind) =>
  [0, 1, 2, 3].map((index): Handle => ({ kind, index })),
);

export function OutlineEditor({
  side: { proof, crop },
  bounds,
  onChange,
  onDragging,
}: Props): ReactNode {
  const uri = useImageUri(proof.image);
  const [drag, setDrag] = useState<{ handle: Handle; by: Point } | null>(null);
  const { rotation } = crop;
  const size = fitInside(turnSize(proof.image, rotation), bounds);
  const resting = turnOutline(crop);
  const outline = drag ? moveHandle(resting, drag.handle, drag.by) : resting;
  const photo = { uri, rotation, size, outline };

  function hold(next: typeof drag): void {
    setDrag(next);
    onDragging(next !== null);
  }

  function move(handle: Handle, by: Point): void {
    hold(null);
    if (by.x === 0 && by.y === 0) return;
    onChange(
      turnOutline({ corners: moveHandle(resting, handle, by), rotation: turnBy(0, -rotation) }),
    );
  }

  return (
    <View style={size}>
      <OutlinedPhoto {...photo} />
      {HANDLES.map((handle) => (
        <OutlineHandle
          key={handle.kind + handle.index}
          handle={handle}
          outline={outline}
          size={size}
          onDrag={(by) => hold({ handle, by })}
          onMove={(by) => move(handle, by)}
        />
      ))}
      <Magnifier {...photo} spot={drag && placeOf(outline, drag.handle)} />
    </View>
  );
}
