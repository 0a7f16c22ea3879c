import { isCancellation } from '@flatleaf/engine/model/failure';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { usePrompts } from '../context/PromptsContext';
import { serviceHook, useServices } from '../context/ServicesContext';
import { explain } from '../lib/features/explain';
import { importPdf, type Destination } from '../lib/features/intake/importPdf';
import { strings } from '../lib/i18n';
import { incoming } from '../lib/platform/incoming';
import type { IncomingFile } from '../lib/platform/incoming/types';
import { useLongTask } from './useLongTask';

interface Arrival {
  documents: IncomingFile[];
  images: IncomingFile[];
  destination: Destination;
}

export interface ImportRow {
  name: string;
  state: 'waiting' | 'importing' | 'imported' | 'notImported';
  pages?: { done: number; count: number };
  documentId?: string;
  problem?: string;
}

export interface ImportOutcome {
  rows: ImportRow[];
  arrival: Arrival;
}

const words = strings.intake;

/** Picked files on their way to the import screen. */
const usePicked = serviceHook((): Arrival[] => []);

/** Opens the file picker and then the import screen, for the end of a document or for new ones. */
export function usePdfPicker(folder: string | null = null): (documentId?: string) => void {
  const { library } = useServices();
  const { showError } = usePrompts();
  const picked = usePicked();

  async function pick(documentId?: string): Promise<void> {
    const destination = documentId ? library.open(documentId) : { folder };
    const documents = await incoming.pick(['application/pdf'], { multiple: true });
    if (documents.length === 0) return;
    picked.push({ documents, images: [], destination });
    router.push('/import');
  }

  return (documentId) => void pick(documentId).catch(showError);
}

/** Imports what was just picked or shared, file by file. One that fails does not stop the rest. */
export function usePdfImport(onSmoothEnd: (outcome: ImportOutcome) => void): {
  rows: ImportRow[];
  outcome: ImportOutcome | undefined;
  error: Error | null;
  cancel: () => void;
} {
  const services = useServices();
  const { ask } = usePrompts();
  const picked = usePicked();
  const [shownRows, setRows] = useState<ImportRow[]>([]);

  async function importOne(
    file: IncomingFile,
    destination: Destination,
    signal: AbortSignal,
    update: (changes: Partial<ImportRow>) => void,
  ): Promise<void> {
    update({ state: 'importing' });
    try {
      const documentId = await importPdf(services, file, {
        destination,
        signal,
        onProgress: (done, count) => update({ pages: { done, count } }),
        askPassword: (validate) =>
          ask({
            title: words.passwordTitle,
            message: words.passwordMessage(file.name),
            label: words.password,
            action: words.open,
            secret: true,
            validate,
          }),
      });
      update({ state: 'imported', documentId });
    } catch (error) {
      update({ state: 'notImported', problem: isCancellation(error) ? undefined : explain(error) });
    } finally {
      file.discard();
    }
  }

  const { mutate, data, error, cancel } = useLongTask(async (signal): Promise<ImportOutcome> => {
    const arrival = picked.shift() ?? {
      ...(await incoming.takeShared()),
      destination: { folder: null },
    };
    const rows = arrival.documents.map(({ name }): ImportRow => ({ name, state: 'waiting' }));
    for (const [index, file] of arrival.documents.entries()) {
      await importOne(file, arrival.destination, signal, (changes) => {
        rows[index] = { ...rows[index], ...changes };
        setRows([...rows]);
      });
    }
    return { rows, arrival };
  });

  const onSuccess = useEffectEvent((outcome: ImportOutcome) => {
    if (!outcome.rows.some(({ problem }) => problem)) onSmoothEnd(outcome);
  });
  useEffect(() => mutate(undefined, { onSuccess: (outcome) => onSuccess(outcome) }), [mutate]);

  return { rows: shownRows, outcome: data, error, cancel };
}
