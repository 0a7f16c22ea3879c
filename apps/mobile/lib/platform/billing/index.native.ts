import Constants from 'expo-constants';
import * as Store from 'expo-iap';

import { logFault } from '../log';
import { duringSystemScreen } from '../presence';
import { entitlementOf, PRODUCT_IDS, renewalPriceOf, trialDaysOf, trialOfferOf } from './products';
import { PLANS, type Billing, type Offer, type Plan, type PurchaseOutcome } from './types';

type Product = Store.Product | Store.ProductSubscription;
type StoreFailure = { code?: Store.ErrorCode; message: string };

const OUTCOMES: Partial<Record<Store.ErrorCode, PurchaseOutcome>> = {
  [Store.ErrorCode.UserCancelled]: 'cancelled',
  [Store.ErrorCode.DeferredPayment]: 'pending',
  [Store.ErrorCode.Pending]: 'pending',
  [Store.ErrorCode.AlreadyOwned]: 'purchased',
};

async function productOf(plan: Plan): Promise<Product | undefined> {
  const type = plan === 'lifetime' ? 'in-app' : 'subs';
  return (await Store.fetchProducts({ skus: [PRODUCT_IDS[plan]], type }))?.at(0);
}

async function offerOf(plan: Plan): Promise<Offer[]> {
  const product = await productOf(plan);
  if (!product?.displayPrice) return [];
  if (product.type !== 'subs') return [{ plan, price: product.displayPrice, trialDays: 0 }];
  // Google lists only the offers that this user may have. Apple has to be asked.
  const group = product.platform === 'ios' ? product.subscriptionGroupIdIOS : null;
  const eligible = !group || (await Store.isEligibleForIntroOfferIOS(group));
  return [{ plan, price: renewalPriceOf(product), trialDays: eligible ? trialDaysOf(product) : 0 }];
}

async function request(plan: Plan): Promise<void> {
  const sku = PRODUCT_IDS[plan];
  const [apple, google] = [{ sku }, { skus: [sku] }];
  if (plan === 'lifetime') {
    await Store.requestPurchase({ type: 'in-app', request: { apple, google } });
    return;
  }
  const product = await productOf(plan);
  const offer =
    product?.type === 'subs' ? (trialOfferOf(product) ?? product.subscriptionOffers?.at(0)) : null;
  const subscriptionOffers = offer?.offerTokenAndroid
    ? [{ sku, offerToken: offer.offerTokenAndroid }]
    : [];
  await Store.requestPurchase({
    type: 'subs',
    request: { apple, google: { ...google, subscriptionOffers } },
  });
}

/** Google refunds a purchase that is not acknowledged within three days. */
async function acknowledge(purchase: Store.Purchase): Promise<void> {
  if (purchase.purchaseState !== 'purchased') return;
  await Store.finishTransaction({ purchase, isConsumable: false }).catch(logFault);
}

/** The stores answer through listeners, not through the request. */
async function buy(plan: Plan): Promise<PurchaseOutcome> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const fail = ({ code, message }: StoreFailure): void => {
        const outcome = code && OUTCOMES[code];
        if (outcome) resolve(outcome);
        else reject(new Error(message));
      };
      subscriptions.push(
        Store.purchaseErrorListener(fail),
        Store.purchaseUpdatedListener(({ productId, purchaseState }) => {
          if (productId === PRODUCT_IDS[plan])
            resolve(purchaseState === 'purchased' ? 'purchased' : 'pending');
        }),
      );
      request(plan).catch(fail);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** The App Store or Google Play, directly. */
export function createStoreBilling(): Billing | null {
  const listeners = new Set<() => void>();
  let connection: Promise<unknown> | undefined;

  // Also hears, once connected, the purchases that were interrupted in an earlier run.
  Store.purchaseUpdatedListener((purchase) => {
    void acknowledge(purchase).then(() => listeners.forEach((listener) => listener()));
  });

  async function connected<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      await (connection ??= Store.initConnection());
      return await call();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  async function currentPurchases(): Promise<Store.Purchase[]> {
    const purchases = await connected(() =>
      Store.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true }),
    );
    for (const purchase of purchases) {
      if ('isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid)
        await acknowledge(purchase);
    }
    return purchases;
  }

  return {
    getPlans: () => connected(async () => (await Promise.all(PLANS.map(offerOf))).flat()),
    purchase: (plan) => duringSystemScreen(() => connected(() => buy(plan))),
    restore: () => duringSystemScreen(() => connected(() => Store.restorePurchases())),
    getEntitlement: async () => entitlementOf(await currentPurchases()),
    onChange: (listener) => void listeners.add(listener),
    async manage() {
      const current = (await currentPurchases()).find(
        ({ productId }) => productId !== PRODUCT_IDS.lifetime,
      );
      await Store.deepLinkToSubscriptions({
        skuAndroid: current?.productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
