import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect } from 'react';

import { serviceHook, useServices } from '../context/ServicesContext';
import { createFaxCalls } from '../lib/features/fax/calls';
import { createOutbox } from '../lib/features/fax/outbox';
import { openDeviceKey } from '../lib/platform/deviceKey';
import { logFault } from '../lib/platform/log';
import { useOnForeground } from './useOnForeground';

export const useOutbox = serviceHook((services) => createOutbox({ ...services, openDeviceKey }));

async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}

/** Uploads faxes and follows their delivery, whichever screen is open. */
export function useFaxDelivery(): void {
  const { serverUrl } = useServices();
  const outbox = useOutbox();
  useEffect(() => {
    if (!serverUrl) return;
    const stop = outbox.start({ calls: createFaxCalls(serverUrl), isOnline });
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) outbox.resume().catch(logFault);
    });
    return () => {
      network.remove();
      stop();
    };
  }, [outbox, serverUrl]);
  useOnForeground(outbox.resume);
}
