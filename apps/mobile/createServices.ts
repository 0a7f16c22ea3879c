import { createEngine } from '@flatleaf/engine/client/engine';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLibrary } from './lib/features/documents/library';
import { createPreferences } from './lib/features/preferences/preferences';
import { createMembership } from './lib/features/premium/membership';
import { Keeper } from './lib/features/protection/keeper';
import type { Services } from './lib/features/services';
import { createCoordinator } from './lib/platform/coordinator';
import { cryptography } from './lib/platform/cryptography';
import { createEngineHost } from './lib/platform/engine';
import { files } from './lib/platform/files';
import { keychain } from './lib/platform/keychain';
import { logFault } from './lib/platform/log';
import { temporaryFiles } from './lib/platform/temporary';

/** What an entry point chooses. The rest is the same in all of them. */
type Given = Pick<Services, 'billing' | 'biometrics' | 'camera' | 'serverUrl'>;

export function createServices(given: Given): Services {
  const device = { files, keyValue: AsyncStorage, coordinator: createCoordinator(), cryptography };
  const { transport, Host } = createEngineHost();
  const [engine, library] = [createEngine(transport), createLibrary(device)];
  // The disk can work while the fonts and screens load. The Library reports a failure itself.
  library.list().catch(logFault);
  return {
    ...device,
    ...given,
    engine,
    EngineHost: Host,
    library,
    membership: createMembership(device, given.billing),
    keeper: new Keeper({
      ...device,
      ...given,
      engine,
      library,
      keychain,
      sweepExports: temporaryFiles.sweep,
    }),
    preferences: createPreferences(device),
  };
}
