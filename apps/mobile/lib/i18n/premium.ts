export const premium = {
  title: 'Premium',
  subtitle: 'Every tool, with no limits',
  hero: 'Flatleaf Premium',
  pitch: 'Everything Flatleaf can do, as often as you need it.',
  /** Why the paywall opened. */
  reasons: {
    recognition: 'You have used today’s 3 free text recognitions. Premium has no limit.',
    batch: 'Batch mode is part of Premium.',
    fax: 'Sending faxes is part of Premium.',
    password: 'Document passwords are part of Premium.',
    noFooter: 'Premium removes the footer mark from what you export.',
  },
  features: {
    recognition: 'Unlimited text recognition',
    batch: 'Batch scanning, hands-free',
    fax: 'Send faxes',
    password: 'Passwords and encrypted PDFs',
    noFooter: 'No footer mark on exports',
  },
  plansLabel: 'Plans',
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime', none: 'Free' },
  billed: { monthly: 'a month', yearly: 'a year', lifetime: 'once' },
  trial: (days: number): string => `${days} days free`,
  startTrial: (days: number): string => `Start ${days}-day free trial`,
  buy: (price: string, billed: string): string => `Continue for ${price} ${billed}`,
  trialTerms: (days: number, price: string, billed: string): string =>
    `Free for ${days} days, then ${price} ${billed} until you cancel. Cancel in your store account at least a day before the trial ends, and you pay nothing.`,
  renewalTerms: (price: string, billed: string): string =>
    `Renews at ${price} ${billed} until you cancel. Cancel in your store account at least a day before it renews.`,
  lifetimeTerms: (price: string): string => `One payment of ${price}. Nothing renews.`,
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  welcome: 'Premium is on. Thank you!',
  active: 'You have Premium',
  activePlan: (plan: string): string => `${plan} plan. Every tool is unlocked.`,
  pending:
    'Your purchase is waiting for approval. Premium turns on by itself when it goes through.',
  nothingToRestore: 'This store account has no active Premium purchase.',
  refused: (reason: string): string => `The store could not do that. ${reason}`,
  noPlans: 'The plans could not be loaded from the store. Check your connection.',
  noStore: 'Purchases are made in the Flatleaf phone app, through the App Store or Google Play.',
};
