import type { Engine } from '@flatleaf/engine/client/types';
import type { ComponentType } from 'react';

import type { Device, Library } from './documents/library';
import type { Preferences } from './preferences/preferences';
import type { StoredValue } from './storage/storedValue';

/** All that the app works with. An entry point builds it once and hands it to `App`. */
export interface Services extends Device {
  engine: Engine;
  EngineHost: ComponentType | null;
  library: Library;
  preferences: StoredValue<Preferences>;
  /** The address of the fax and language-pack server, with no slash at its end. Null if unset. */
  serverUrl: string | null;
}
