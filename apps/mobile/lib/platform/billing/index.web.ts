import type { Billing } from './types';

/** A browser has no app store. The paywall then says that purchases are made in the phone app. */
export function createStoreBilling(): Billing | null {
  return null;
}
