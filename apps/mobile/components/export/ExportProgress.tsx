import type { ReactNode } from 'react';

import type { ExportStep } from '../../hooks/useExportRun';
import { strings } from '../../lib/i18n';
import { ProgressCard } from '../ui/ProgressCard';

type Props = { step: ExportStep; onCancel: () => void };

const words = strings.export;

export function ExportProgress({ step, onCancel }: Props): ReactNode {
  return step === 'waiting' ? (
    <ProgressCard title={words.waiting} onCancel={onCancel} />
  ) : (
    <ProgressCard
      title={words[step.doing]}
      detail={words.prepared(step.done, step.total)}
      progress={step.done / step.total}
      onCancel={onCancel}
    />
  );
}
