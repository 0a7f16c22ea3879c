import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePageProcessing } from '../../hooks/usePageQueue';
import { purgeTrash } from '../../lib/features/documents/trash';
import { logFault } from '../../lib/platform/log';
import { temporaryFiles } from '../../lib/platform/temporary';

/** What goes on whichever screen is open. */
export function BackgroundWork(): null {
  const { library, membership } = useServices();
  useEffect(() => void library.recover().catch(logFault), [library]);
  useEffect(() => void temporaryFiles.sweep().catch(logFault), []);
  usePageProcessing();
  useOnForeground(() => purgeTrash(library));
  useOnForeground(membership.refresh);
  useEffect(() => {
    const timer = setInterval(() => void membership.refresh().catch(logFault), millisecondsInHour);
    return () => clearInterval(timer);
  }, [membership]);
  return null;
}
