import * as Store from 'expo-iap';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createStoreBilling } from './index.native';
import { PRODUCT_IDS } from './products';

const listeners = vi.hoisted(() => ({ purchase: new Set(), error: new Set() }));

vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('../presence', () => ({ duringSystemScreen: (call) => call() }));
vi.mock('expo-iap', () => {
  const listen = (set) => (listener) => (set.add(listener), { remove: () => set.delete(listener) });
  const calls =
    'initConnection fetchProducts requestPurchase finishTransaction getAvailablePurchases isEligibleForIntroOfferIOS';
  return {
    ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment' },
    purchaseUpdatedListener: listen(listeners.purchase),
    purchaseErrorListener: listen(listeners.error),
    ...Object.fromEntries(calls.split(' ').map((name) => [name, vi.fn(async () => undefined)])),
  };
});

const emit = (kind, event) => listeners[kind].forEach((listener) => listener(event));
const bought = (plan, more?) => ({
  productId: PRODUCT_IDS[plan],
  purchaseState: 'purchased',
  ...more,
});
const phases = (...prices) => ({
  pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })),
});
const trial = { paymentMode: 'free-trial', period: { unit: 'day', value: 3 } };

const GOOGLE_YEARLY = {
  platform: 'android',
  type: 'subs',
  displayPrice: 'Free',
  subscriptionOffers: [
    { ...trial, offerTokenAndroid: 'trial', pricingPhasesAndroid: phases('Free', '29,99 €') },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: phases('29,99 €') },
  ],
};

function sellYearly(product) {
  Store.fetchProducts.mockImplementation(async ({ skus }) =>
    skus[0] === PRODUCT_IDS.yearly ? [product] : [],
  );
}

let billing;
beforeEach(() => {
  vi.resetAllMocks();
  listeners.purchase.clear();
  billing = createStoreBilling();
});
afterEach(() => vi.useRealTimers());

describe('plans', () => {
  it('show the price after Google’s trial', async () => {
    sellYearly(GOOGLE_YEARLY);
    expect(await billing.getPlans()).toEqual([{ plan: 'yearly', price: '29,99 €', trialDays: 3 }]);
  });

  it.each([
    [true, 3],
    [false, 0],
  ])('follow Apple on who may have the trial (%s)', async (eligible, trialDays) => {
    sellYearly({
      platform: 'ios',
      type: 'subs',
      displayPrice: '¥4,500',
      subscriptionGroupIdIOS: 'g',
      subscriptionOffers: [trial],
    });
    Store.isEligibleForIntroOfferIOS.mockResolvedValue(eligible);
    expect(await billing.getPlans()).toEqual([{ plan: 'yearly', price: '¥4,500', trialDays }]);
  });
});

describe('a purchase', () => {
  it('asks for the trial’s offer and is acknowledged', async () => {
    sellYearly(GOOGLE_YEARLY);
    Store.requestPurchase.mockImplementation(async () => emit('purchase', bought('yearly')));
    expect(await billing.purchase('yearly')).toBe('purchased');
    const [{ request }] = Store.requestPurchase.mock.lastCall;
    expect(request.google.subscriptionOffers).toEqual([
      { sku: PRODUCT_IDS.yearly, offerToken: 'trial' },
    ]);
    expect(Store.finishTransaction).toHaveBeenCalledExactlyOnceWith({
      purchase: bought('yearly'),
      isConsumable: false,
    });
  });

  it.each([
    ['error', { code: 'user-cancelled' }, 'cancelled'],
    ['error', { code: 'deferred-payment' }, 'pending'],
    ['purchase', bought('lifetime', { purchaseState: 'pending' }), 'pending'],
  ])('that ends in %s %j is %s, and not acknowledged', async (kind, event, outcome) => {
    Store.requestPurchase.mockImplementation(async () => emit(kind, event));
    expect(await billing.purchase('lifetime')).toBe(outcome);
    expect(Store.finishTransaction).not.toHaveBeenCalled();
  });

  it('that the store refuses gives its reason', async () => {
    Store.requestPurchase.mockRejectedValue({ code: 'billing-unavailable', message: 'No card.' });
    await expect(billing.purchase('lifetime')).rejects.toThrow('No card.');
  });

  it('that was interrupted is acknowledged at the next refresh', async () => {
    Store.getAvailablePurchases.mockResolvedValue([
      bought('lifetime', { isAcknowledgedAndroid: false }),
    ]);
    expect(await billing.getEntitlement()).toEqual({
      premium: true,
      plan: 'lifetime',
      expiresAt: null,
    });
    expect(Store.finishTransaction).toHaveBeenCalledOnce();
  });
});

it.each([
  [[bought('lifetime', { purchaseState: 'pending' })], 'none', null],
  [[bought('lifetime', { revocationDateIOS: 1 })], 'none', null],
  [[bought('monthly'), bought('lifetime')], 'lifetime', null],
  [
    [bought('yearly', { expirationDateIOS: +new Date(2027, 8, 1) })],
    'yearly',
    new Date(2027, 8, 1),
  ],
  [
    [bought('monthly', { transactionDate: +new Date(2026, 10, 20) })],
    'monthly',
    new Date(2027, 2, 20),
  ],
])('the purchases %j entitle to %s', async (purchases, plan, expiry) => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(2027, 2, 10) });
  Store.getAvailablePurchases.mockResolvedValue(purchases);
  expect(await billing.getEntitlement()).toEqual({
    premium: plan !== 'none',
    plan,
    expiresAt: expiry?.toISOString() ?? null,
  });
});
