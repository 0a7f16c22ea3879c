import { isCancellation } from '@flatleaf/engine/model/failure';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { PlainError } from '../lib/features/errors';
import {
  writeExport,
  type ExportOrder,
  type ExportWatch,
} from '../lib/features/export/exportFiles';
import { strings } from '../lib/i18n';
import { outlets } from '../lib/platform/outlets';
import type { Outlet } from '../lib/platform/outlets/types';
import type { ExportForm } from './useExportForm';
import { useExportReading } from './useExportReading';
import { useHandOver } from './useHandOver';
import { useLongTask } from './useLongTask';
import { usePhotoAccess } from './usePhotoAccess';
import { usePremium } from './usePremium';
import { useProtection } from './useProtection';

const PRODUCTS = { pdf: 'pdf', jpeg: 'jpeg', photos: 'jpeg', print: outlets.prints } as const;

/** `waiting` lasts while some pages are pending. */
export type ExportStep =
  'waiting' | { doing: 'reading' | 'preparing'; done: number; total: number };

export interface ExportRun {
  start: (outlet: Outlet) => void;
  cancel: () => void;
  /** Null before and after. */
  progress: ExportStep | null;
  error: Error | null;
}

export function useExportRun(form: ExportForm, onDone: () => void): ExportRun {
  const services = useServices();
  const { allows } = usePremium();
  const { unlock, confirmUnprotected } = useProtection();
  const photos = usePhotoAccess();
  const handOver = useHandOver();
  const read = useExportReading();
  const [progress, setProgress] = useState<ExportRun['progress']>(null);

  /** Asks whatever must be asked first. Null when the user backs out. */
  async function takeOrder(outlet: Outlet): Promise<ExportOrder | null> {
    const { format, quality, paper } = form.choices;
    const way = { share: format, save: photos ? 'photos' : format, print: 'print' } as const;
    const chosen = way[outlet];
    if (form.locked && chosen !== 'pdf' && !(await confirmUnprotected(chosen))) return null;
    if (chosen === 'photos' && !(await photos?.request()))
      throw new PlainError(strings.export.photosRefused);

    const needPassword = chosen === 'pdf';
    const excerpts: ExportOrder['excerpts'] = [];
    for (const excerpt of form.excerpts) {
      const access = await unlock(excerpt.scan.id, { needPassword });
      if (!access) return null;
      excerpts.push({
        ...excerpt,
        door: access.door,
        password: needPassword ? access.password : null,
      });
    }
    return {
      product: PRODUCTS[chosen],
      excerpts,
      quality,
      paper,
      footer: allows('noFooter') ? null : strings.export.footerMark,
      estimatedBytes: form.estimatedBytes ?? 0,
    };
  }

  async function makeSearchable(order: ExportOrder, signal: AbortSignal): Promise<boolean> {
    if (order.product !== 'pdf' || form.choices.text === 'skip') return true;
    return read(order.excerpts, signal, (done, total) =>
      setProgress({ doing: 'reading', done, total }),
    );
  }

  async function run(signal: AbortSignal, outlet: Outlet): Promise<void> {
    // A locked document's pending pages are processed only while it is being visited.
    const visits = form.excerpts.map(({ scan }) => services.keeper.visit(scan.id));
    const leave = (): void => visits.splice(0).forEach((end) => end());
    try {
      const order = await takeOrder(outlet);
      if (!order || !(await makeSearchable(order, signal))) return;
      setProgress('waiting');
      const watch: ExportWatch = {
        signal,
        onPagesDone: (done) => setProgress({ doing: 'preparing', done, total: form.pageCount }),
      };
      const gone = await handOver(outlet, (add) =>
        writeExport(services, order, add, watch).finally(leave),
      );
      if (gone) onDone();
    } catch (error) {
      if (!isCancellation(error)) throw error;
    } finally {
      leave();
      setProgress(null);
    }
  }

  const { mutate, isPending, cancel, error } = useLongTask(run);
  return {
    start(outlet) {
      if (!isPending) mutate(outlet);
    },
    cancel,
    progress,
    error,
  };
}
