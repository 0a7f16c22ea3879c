import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { fixedColours } from '../../lib/theme/tokens';
import { Touchable } from '../ui/Touchable';

type Props = { countdown: SharedValue<number>; disabled: boolean; onPress: () => void };

const MovingCircle = Animated.createAnimatedComponent(Circle);
const RING = { r: 35, fill: 'none', strokeWidth: 4 };
const AROUND = 2 * Math.PI * RING.r;

/** Its ring fills as the auto shutter counts down. */
export function ShutterButton({ countdown, ...rest }: Props): ReactNode {
  const { accent } = usePalette().tones.brand;
  const filling = useAnimatedProps(() => ({ strokeDashoffset: AROUND * (1 - countdown.get()) }));
  return (
    <Touchable aria-label={strings.capture.shutter} {...rest}>
      <Svg aria-hidden width={76} height={76} viewBox="-38 -38 76 76">
        <Circle r={29} fill={fixedColours.onSolid} />
        <Circle {...RING} stroke={fixedColours.onSolid} />
        <MovingCircle
          {...RING}
          animatedProps={filling}
          stroke={accent}
          strokeWidth={6}
          strokeDasharray={AROUND}
          transform="rotate(-90)"
        />
      </Svg>
    </Touchable>
  );
}
