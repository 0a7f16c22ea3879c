import type { ReactNode } from 'react';

import type { ImportRow } from '../../hooks/usePdfImport';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';
import { RowCard } from '../ui/RowCard';
import { useSpoken } from '../ui/useSpoken';

type Props = { row: ImportRow };

const words = strings.intake;

const looks = {
  waiting: { icon: 'clock-outline', tone: 'neutral', detail: words.waiting },
  imported: { icon: 'check', tone: 'success', detail: words.imported },
  notImported: { icon: 'file-alert-outline', tone: 'danger', detail: words.notImported },
} as const;

export function ImportedFile({ row: { name, state, pages, problem } }: Props): ReactNode {
  const detail = pages ? words.pageOf(pages.done, pages.count) : words.opening;
  useSpoken(state === 'importing' ? detail : null);
  if (state !== 'importing') {
    return (
      <RowCard title={name} {...looks[state]}>
        {problem && <Banner tone="danger" message={problem} />}
      </RowCard>
    );
  }
  return (
    <RowCard title={name} icon="file-pdf-box" detail={detail}>
      <ProgressBar label={name} progress={pages && pages.done / pages.count} />
    </RowCard>
  );
}
