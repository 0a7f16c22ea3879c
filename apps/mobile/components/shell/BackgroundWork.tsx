import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIdleReading } from '../../hooks/useIdleReading';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useFaxDelivery } from '../../hooks/useOutbox';
import { usePageProcessing } from '../../hooks/usePageQueue';
import { purgeTrash } from '../../lib/features/documents/trash';
import { logFault } from '../../lib/platform/log';
import { temporaryFiles } from '../../lib/platform/temporary';

/** The check of every folder would otherwise queue ahead of the first thumbnails. */
const RECOVERY_DELAY_MS = 2000;

/** What goes on whichever screen is open. */
export function BackgroundWork(): null {
  const { library, membership } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => void library.recover().catch(logFault), RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [library]);
  useEffect(() => void temporaryFiles.sweep().catch(logFault), []);
  usePageProcessing();
  useIdleReading();
  useFaxDelivery();
  useOnForeground(() => purgeTrash(library));
  useOnForeground(membership.refresh);
  useEffect(() => {
    const timer = setInterval(() => void membership.refresh().catch(logFault), millisecondsInHour);
    return () => clearInterval(timer);
  }, [membership]);
  return null;
}
