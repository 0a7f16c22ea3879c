import type { Size } from '@flatleaf/engine/model/plane';
import type { Look } from '@flatleaf/engine/model/sheet';
import { useMemo, type ReactNode } from 'react';

import { usePreviews } from '../../hooks/useAdjusting';
import type { Side } from '../../lib/features/capture/adjust';
import { strings } from '../../lib/i18n';
import { ResultPicture } from './ResultPicture';

type Props = { side: Side; look: Look; bounds: Size };

const LONG_EDGE = 1400;

export function ResultPreview({ side, look, bounds }: Props): ReactNode {
  const looks = useMemo(() => [look], [look]);
  const [image] = usePreviews(side, looks, LONG_EDGE);
  return (
    <ResultPicture
      image={image}
      rotation={side.crop.rotation}
      bounds={bounds}
      label={strings.capture.result}
    />
  );
}
