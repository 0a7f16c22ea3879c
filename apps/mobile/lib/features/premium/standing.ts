import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { z } from 'zod';

import { NO_ENTITLEMENT, PLANS } from '../../platform/billing/types';

// The one place that decides what is free.

export const PREMIUM_FEATURES = ['recognition', 'batch', 'fax', 'password', 'noFooter'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export const FREE_RECOGNITIONS_A_DAY = 3;
const GRACE_MS = 3 * millisecondsInDay;

/** The store's last answer, and today's use of the free recognitions. */
export const standingSchema = z.object({
  premium: z.boolean(),
  plan: z.enum([...PLANS, 'none']),
  expiresAt: z.string().nullable(),
  freeOcrUsedToday: z.int(),
  ocrDay: z.string(),
});
export type Standing = z.infer<typeof standingSchema>;

export const FIRST_STANDING: Standing = { ...NO_ENTITLEMENT, freeOcrUsedToday: 0, ocrDay: '' };

/** A refresh that succeeds replaces an expired entitlement, so only failed ones reach the grace. */
export function hasPremium({ premium, expiresAt }: Standing): boolean {
  return premium && (expiresAt === null || Date.now() < Date.parse(expiresAt) + GRACE_MS);
}

/** The day is local and only moves forward, so turning the clock back gains nothing. */
function asOfToday(standing: Standing): Standing {
  const today = format(new Date(), 'yyyy-MM-dd');
  return today > standing.ocrDay ? { ...standing, ocrDay: today, freeOcrUsedToday: 0 } : standing;
}

export function recognitionsLeft(standing: Standing): number {
  if (hasPremium(standing)) return Infinity;
  return Math.max(0, FREE_RECOGNITIONS_A_DAY - asOfToday(standing).freeOcrUsedToday);
}

export function afterRecognition(standing: Standing): Standing {
  if (hasPremium(standing)) return standing;
  const today = asOfToday(standing);
  return { ...today, freeOcrUsedToday: today.freeOcrUsedToday + 1 };
}

export function allows(standing: Standing, feature: PremiumFeature): boolean {
  return feature === 'recognition' ? recognitionsLeft(standing) > 0 : hasPremium(standing);
}
