import type { Engine } from '@flatleaf/engine/client/types';
import type { ComponentType } from 'react';

import type { Billing } from '../platform/billing/types';
import type { Biometrics } from '../platform/biometrics/types';
import type { Camera } from '../platform/camera/types';
import type { Device, Library } from './documents/library';
import type { Preferences } from './preferences/preferences';
import type { Membership } from './premium/membership';
import type { Keeper } from './protection/keeper';
import type { StoredValue } from './storage/storedValue';

/** All that the app works with. An entry point builds it once and hands it to `App`. */
export interface Services extends Device {
  engine: Engine;
  EngineHost: ComponentType | null;
  library: Library;
  preferences: StoredValue<Preferences>;
  membership: Membership;
  keeper: Keeper;
  camera: Camera;
  /** Null where there is no app store. */
  billing: Billing | null;
  /** Null where the device has no authentication of its own. */
  biometrics: Biometrics | null;
  /** The address of the fax and language-pack server, with no slash at its end. Null if unset. */
  serverUrl: string | null;
}
