import type { Transport } from '@flatleaf/engine/client/types';
import type { ComponentType } from 'react';

export interface EngineHost {
  transport: Transport;
  /** What must stay mounted for the transport to work. */
  Host: ComponentType | null;
}
