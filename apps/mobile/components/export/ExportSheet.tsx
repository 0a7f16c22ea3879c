import type { ReactNode } from 'react';

import { useExportForm } from '../../hooks/useExportForm';
import { useExportRun } from '../../hooks/useExportRun';
import { explain } from '../../lib/features/explain';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';
import { ExportActions } from './ExportActions';
import { ExportNotes } from './ExportNotes';
import { ExportOptions } from './ExportOptions';
import { ExportProgress } from './ExportProgress';

type Props = {
  /** Locked documents may be among them; their passwords are asked for when needed. */
  documentIds: string[];
  purpose?: 'share' | 'print';
  onClose: () => void;
};

export function ExportSheet({ documentIds, purpose = 'share', onClose }: Props): ReactNode {
  const form = useExportForm(documentIds);
  const { start, cancel, progress, error } = useExportRun(form, onClose);
  const printing = purpose === 'print';
  const several = documentIds.length > 1;
  const failure = form.error ?? error;
  const facts = [
    several && strings.common.documents(documentIds.length),
    form.pageCount && strings.common.pages(form.pageCount),
    !printing && form.estimatedBytes && strings.export.about(form.estimatedBytes),
  ];
  const frame = {
    title: printing ? strings.export.print : strings.export.title,
    // A blank line keeps the sheet from jumping while a range is being typed.
    subtitle: facts.filter(Boolean).join(' · ') || ' ',
    onClose,
  };

  if (progress !== null) {
    return (
      <Sheet {...frame}>
        <ExportProgress step={progress} onCancel={cancel} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...frame}
      footer={<ExportActions printing={printing} disabled={form.pageCount === 0} onStart={start} />}
    >
      {failure && <Banner tone="danger" message={explain(failure)} />}
      <ExportOptions form={form} printing={printing} several={several} />
      <ExportNotes form={form} printing={printing} />
    </Sheet>
  );
}
