import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';

import { NO_ENTITLEMENT, PLANS, type Entitlement, type Plan } from './types';

/** The product ids in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'flatleaf.premium.monthly',
  yearly: 'flatleaf.premium.yearly',
  lifetime: 'flatleaf.premium.lifetime',
};

const DAYS = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };

export function trialOfferOf(product: ProductSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(({ paymentMode }) => paymentMode === 'free-trial');
}

export function trialDaysOf(product: ProductSubscription): number {
  const period = trialOfferOf(product)?.period;
  return period ? period.value * DAYS[period.unit] : 0;
}

/** What each renewal costs. On Android the product's own price can be that of its trial. */
export function renewalPriceOf(product: ProductSubscription): string {
  const phases = product.subscriptionOffers?.at(0)?.pricingPhasesAndroid?.pricingPhaseList;
  return phases?.at(-1)?.formattedPrice ?? product.displayPrice;
}

function expiryOf(purchase: Purchase, plan: Plan): Date | null {
  if (plan === 'lifetime') return null;
  if ('expirationDateIOS' in purchase && purchase.expirationDateIOS) {
    const billingGrace = purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
    return new Date(Math.max(purchase.expirationDateIOS, billingGrace));
  }
  // Google reports no expiry, only that the subscription is active: take its next anniversary.
  const months = plan === 'yearly' ? 12 : 1;
  const periods = Math.floor(differenceInMonths(Date.now(), purchase.transactionDate) / months);
  return addMonths(purchase.transactionDate, (periods + 1) * months);
}

function inForce(purchase: Purchase): boolean {
  const refunded = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.purchaseState === 'purchased' && !refunded;
}

/** The best plan among the purchases that the store lists as current. */
export function entitlementOf(purchases: Purchase[]): Entitlement {
  for (const plan of [...PLANS].reverse()) {
    const purchase = purchases.find((one) => one.productId === PRODUCT_IDS[plan] && inForce(one));
    if (purchase)
      return { premium: true, plan, expiresAt: expiryOf(purchase, plan)?.toISOString() ?? null };
  }
  return NO_ENTITLEMENT;
}
