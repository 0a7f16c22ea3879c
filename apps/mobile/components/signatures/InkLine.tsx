import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { inkPath, type InkPoint } from '../../lib/features/markup/ink';

type Props = { points: InkPoint[]; colour: string };

/** A stroke only ever grows, so one with the same last point need not be outlined again. */
export const InkLine = memo(
  function InkLine({ points, colour }: Props): ReactNode {
    return <Path d={inkPath(points)} fill={colour} />;
  },
  (old, next) => old.points.at(-1) === next.points.at(-1) && old.colour === next.colour,
);
