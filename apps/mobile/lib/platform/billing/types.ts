export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export interface Offer {
  plan: Plan;
  /** As the store writes it, in the user's currency. */
  price: string;
  /** 0 unless this user can still have the free trial. */
  trialDays: number;
}

export interface Entitlement {
  premium: boolean;
  plan: Plan | 'none';
  /** Null for lifetime and for none. */
  expiresAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = { premium: false, plan: 'none', expiresAt: null };

/** `pending` waits for someone's approval or for a slow payment, and may finish days later. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every call rejects, with the store's reason, when the store refuses or cannot be reached. */
export interface Billing {
  getPlans: () => Promise<Offer[]>;
  purchase: (plan: Plan) => Promise<PurchaseOutcome>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<Entitlement>;
  /** Hears of a purchase that finished by itself: a renewal, or one that had been pending. */
  onChange: (listener: () => void) => void;
  /** Opens the store's own page for changing or cancelling a subscription. */
  manage: () => Promise<void>;
}
