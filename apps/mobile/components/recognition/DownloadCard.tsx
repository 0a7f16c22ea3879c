import type { ReactNode } from 'react';

import { languageOf } from '../../lib/features/recognition/language';
import type { Download } from '../../lib/features/recognition/packs';
import { strings } from '../../lib/i18n';
import { ProgressCard } from '../ui/ProgressCard';

type Props = { download: Download; onCancel: () => void };

const words = strings.recognition.packs;

export function DownloadCard({ download: { code, received, size }, onCancel }: Props): ReactNode {
  return (
    <ProgressCard
      title={words.downloading(languageOf(code).name)}
      detail={size === null ? words.connecting : words.received(received, size)}
      progress={size === null ? undefined : received / size}
      tone="text"
      onCancel={onCancel}
    />
  );
}
