import { isCancellation } from '@flatleaf/engine/model/failure';
import { useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { z } from 'zod';

import { serviceHook, useServices } from '../context/ServicesContext';
import { BACKUP_TYPE, type Tracking } from '../lib/features/backup/format';
import { restoreLibrary } from '../lib/features/backup/restore';
import { writeBackup, type BackupReport } from '../lib/features/backup/write';
import { explain } from '../lib/features/explain';
import { SIGNATURES } from '../lib/features/markup/signatures';
import { createStoredValue } from '../lib/features/storage/storedValue';
import { strings } from '../lib/i18n';
import { incoming } from '../lib/platform/incoming';
import { refresh } from './queryClient';
import { useHandOver } from './useHandOver';
import { useLongTask } from './useLongTask';
import { useStoredValue } from './useStoredValue';

type Work = 'creating' | 'restoring';

interface Verdict {
  tone: 'success' | 'warning' | 'danger';
  message: string;
}

interface Backup {
  lastCreated: string | null | undefined;
  start: (work: Work) => void;
  cancel: () => void;
  running: { work: Work; progress: number } | null;
  /** How the last work ended. */
  verdict: Verdict | null;
}

const words = strings.backup;

/** Cloud drives and Windows give a ZIP several types. */
const PICKED_TYPES = [BACKUP_TYPE, 'application/x-zip-compressed', 'application/octet-stream'];

const useLastCreated = serviceHook((services) =>
  createStoredValue(services, 'lastBackup', z.iso.datetime().nullable(), null),
);

function verdictOf(done: (string | false)[], shortfall: string | false): Verdict {
  const message = [...done, shortfall].filter(Boolean).join(' ');
  return { tone: shortfall ? 'warning' : 'success', message };
}

export function useBackup(): Backup {
  const services = useServices();
  const queries = useQueryClient();
  const handOver = useHandOver();
  const lastCreated = useLastCreated();
  const [progress, setProgress] = useState<number | null>(null);

  async function create(tracking: Tracking): Promise<Verdict | null> {
    let report!: BackupReport;
    setProgress(0);
    const handedOver = await handOver('share', (add) =>
      add(words.fileName(format(new Date(), 'yyyy-MM-dd')), BACKUP_TYPE, async (write) => {
        report = await writeBackup(services, write, tracking);
      }),
    );
    if (!handedOver) return null;
    await lastCreated.update(() => new Date().toISOString());
    return verdictOf(
      [words.saved(report.saved)],
      report.damaged > 0 && words.leftOut(report.damaged),
    );
  }

  async function restore(tracking: Tracking): Promise<Verdict | null> {
    const file = (await incoming.pick(PICKED_TYPES, { multiple: false })).at(0);
    if (!file) return null;
    setProgress(0);
    try {
      const { restored, alreadyHere, blocked } = await restoreLibrary(services, file, tracking);
      return verdictOf(
        [words.restored(restored), alreadyHere > 0 && words.alreadyHere(alreadyHere)],
        blocked > 0 && words.blocked(blocked),
      );
    } catch (error) {
      if (isCancellation(error)) return verdictOf([], words.restoreStopped);
      throw error;
    } finally {
      file.discard();
      refresh(queries, [SIGNATURES]);
    }
  }

  const { mutate, cancel, variables, data, error, isPending } = useLongTask(
    (signal, work: Work) => {
      // Whole percents, so that thousands of files do not each draw the screen again.
      const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100);
      const run = work === 'creating' ? create : restore;
      return run({ signal, onProgress }).finally(() => setProgress(null));
    },
  );

  const failed = error && !isCancellation(error);
  return {
    lastCreated: useStoredValue(lastCreated).data,
    start(work) {
      if (!isPending) mutate(work);
    },
    cancel,
    running: variables && progress !== null ? { work: variables, progress } : null,
    verdict: failed ? { tone: 'danger', message: explain(error) } : (data ?? null),
  };
}
