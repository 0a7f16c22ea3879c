import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { writeConfirmation } from '../lib/features/fax/confirmation';
import type { FaxJob } from '../lib/features/fax/types';
import { strings } from '../lib/i18n';
import { useHandOver } from './useHandOver';
import { useLocalPaper } from './useLocalPaper';
import { useOutbox } from './useOutbox';
import { usePremium } from './usePremium';
import { useProtection } from './useProtection';

export type FaxAction = 'retry' | 'cancel' | 'remove' | 'share';

const { history, report } = strings.fax;

/** What can be done with a job in the history. `title` is its document's, if that is still there. */
export function useFaxActions(
  job: FaxJob,
  title: string | undefined,
): Record<FaxAction, () => Promise<unknown>> {
  const { engine, keeper } = useServices();
  const { confirm, toast } = usePrompts();
  const { ensure } = usePremium();
  const { unlock } = useProtection();
  const outbox = useOutbox();
  const handOver = useHandOver();
  const paper = useLocalPaper();
  return {
    async retry() {
      if (!(await ensure('fax'))) return;
      const lockAgain = keeper.visit(job.documentId);
      if (await unlock(job.documentId).finally(lockAgain)) await outbox.retry(job.id);
    },
    async cancel() {
      if (!(await confirm({ ...history.cancellation, destructive: true }))) return;
      await outbox.cancel(job.id);
      toast({ message: history.cancelled });
    },
    async remove() {
      if (await confirm({ ...history.removal, destructive: true })) await outbox.remove(job.id);
    },
    share: () =>
      handOver('share', (add) =>
        add(report.fileName(job.createdAt), 'application/pdf', (write) =>
          writeConfirmation(engine, job, { title, paper, write }),
        ),
      ),
  };
}
