import type { Bytes } from '@flatleaf/engine/model/bytes';

/** AES-256-GCM under a key that never leaves this device. */
export interface DeviceKey {
  encrypt: (clear: Bytes) => Promise<Bytes>;
  /** Rejects when the bytes were changed, or were encrypted on another device. */
  decrypt: (sealed: Bytes) => Promise<Bytes>;
}

/** Makes the key when there is none yet, so callers must take turns. */
export type OpenDeviceKey = () => Promise<DeviceKey>;
