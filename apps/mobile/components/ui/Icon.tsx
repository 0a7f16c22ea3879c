import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { usePalette } from '../../context/AppearanceContext';
import type { IconName } from '../../lib/theme/tokens';

type Props = { name: IconName; size?: number; colour?: string };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, colour }: Props): ReactNode {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour ?? palette.text} />
  );
}
