import { createEngine } from '@flatleaf/engine/client/engine';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLibrary } from './lib/features/documents/library';
import { createPreferences } from './lib/features/preferences/preferences';
import type { Services } from './lib/features/services';
import { createCoordinator } from './lib/platform/coordinator';
import { cryptography } from './lib/platform/cryptography';
import { createEngineHost } from './lib/platform/engine';
import { files } from './lib/platform/files';

/** What an entry point chooses. The rest is the same in all of them. */
type Given = Pick<Services, 'serverUrl'>;

export function createServices(given: Given): Services {
  const device = { files, keyValue: AsyncStorage, coordinator: createCoordinator(), cryptography };
  const { transport, Host } = createEngineHost();
  return {
    ...device,
    ...given,
    engine: createEngine(transport),
    EngineHost: Host,
    library: createLibrary(device),
    preferences: createPreferences(device),
  };
}
