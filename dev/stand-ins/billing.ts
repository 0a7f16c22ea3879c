import { standingSchema } from '@flatleaf/mobile/lib/features/premium/standing';
import { createStoredValue } from '@flatleaf/mobile/lib/features/storage/storedValue';
import {
  NO_ENTITLEMENT,
  type Billing,
  type Entitlement,
  type Offer,
} from '@flatleaf/mobile/lib/platform/billing/types';
import { add } from 'date-fns/add';

import { standInStorage, switches, type Switches } from './switches';

const SLOW_MS = 4000;
const TRIAL_DAYS = 3;

/** What the store account has bought. */
const account = createStoredValue<Entitlement>(
  standInStorage,
  'dev.storeAccount',
  standingSchema.pick({ premium: true, plan: true, expiresAt: true }),
  NO_ENTITLEMENT,
);

async function reachStore(): Promise<Switches['billing']> {
  const { billing } = await switches.read();
  if (billing === 'unreachable') throw new Error('The store cannot be reached.');
  return billing;
}

async function getPlans(): Promise<Offer[]> {
  await reachStore();
  const neverBought = (await account.read()).plan === 'none';
  return [
    { plan: 'monthly', price: '$4.99', trialDays: 0 },
    { plan: 'yearly', price: '$29.99', trialDays: neverBought ? TRIAL_DAYS : 0 },
    { plan: 'lifetime', price: '$79.99', trialDays: 0 },
  ];
}

export async function expirePurchase(): Promise<void> {
  await account.update((bought) => ({ ...bought, premium: false }));
}

export const standInBilling: Billing = {
  getPlans,
  async purchase(plan) {
    const mode = await reachStore();
    if (mode === 'cancelled' || mode === 'pending') return mode;
    if (mode === 'refused') throw new Error('Your card was declined.');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));

    const days = (await getPlans()).find((offer) => offer.plan === plan)?.trialDays;
    const term = days ? { days } : { months: plan === 'yearly' ? 12 : 1 };
    const expiresAt = plan === 'lifetime' ? null : add(new Date(), term).toISOString();
    await account.update(() => ({ premium: true, plan, expiresAt }));
    return 'purchased';
  },
  restore: async () => void (await reachStore()),
  async getEntitlement() {
    await reachStore();
    const bought = await account.read();
    const lapsed = bought.expiresAt !== null && Date.parse(bought.expiresAt) <= Date.now();
    return bought.premium && !lapsed ? bought : NO_ENTITLEMENT;
  },
  onChange: account.subscribe,
  // There is no store page to open, so this does what one would go there for.
  manage: expirePurchase,
};
