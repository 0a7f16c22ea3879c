import { fitInside, turnSize } from '@flatleaf/engine/geometry/quad';
import type { EncodedImage } from '@flatleaf/engine/model/bytes';
import type { Rotation, Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { useImageUri } from '../../hooks/usePicture';
import { TurnedPicture } from './TurnedPicture';

type Props = { image: EncodedImage | undefined; rotation: Rotation; bounds: Size; label?: string };

export function ResultPicture({ image, rotation, bounds, label }: Props): ReactNode {
  const uri = useImageUri(image);
  const { secondary } = usePalette();
  if (!image) return <ActivityIndicator aria-hidden color={secondary} />;
  const size = fitInside(turnSize(image, rotation), bounds);
  return <TurnedPicture uri={uri} rotation={rotation} size={size} label={label} />;
}
