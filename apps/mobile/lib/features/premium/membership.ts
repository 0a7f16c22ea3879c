import type { Billing } from '../../platform/billing/types';
import { logFault } from '../../platform/log';
import type { Device } from '../documents/library';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { FIRST_STANDING, standingSchema, type Standing } from './standing';

export interface Membership {
  standing: StoredValue<Standing>;
  /** Asks the store and keeps its answer. When it rejects, the last answer stands. */
  refresh: () => Promise<Standing>;
}

export function createMembership(device: Device, billing: Billing | null): Membership {
  const standing = createStoredValue(device, 'entitlement', standingSchema, FIRST_STANDING);
  let [asked, answered] = [0, 0];

  async function refresh(): Promise<Standing> {
    const turn = ++asked;
    const entitlement = await billing?.getEntitlement();
    // A slow answer from before a purchase must not replace the one from after it.
    if (!entitlement || turn < answered) return standing.read();
    answered = turn;
    return standing.update((last) => ({ ...last, ...entitlement }));
  }

  billing?.onChange(() => void refresh().catch(logFault));
  return { standing, refresh };
}
