import type { ReactNode } from 'react';

import { strings } from '../../lib/i18n';
import { ProgressCard } from '../ui/ProgressCard';

type Props = { done: number | 'waiting'; total: number; onCancel: () => void };

export function ExportProgress({ done, total, onCancel }: Props): ReactNode {
  const { waiting, preparing, prepared } = strings.export;
  return done === 'waiting' ? (
    <ProgressCard title={waiting} onCancel={onCancel} />
  ) : (
    <ProgressCard
      title={preparing}
      detail={prepared(done, total)}
      progress={done / total}
      onCancel={onCancel}
    />
  );
}
