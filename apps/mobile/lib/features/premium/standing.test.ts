import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { NO_ENTITLEMENT } from '../../platform/billing/types';
import { createMembership } from './membership';
import {
  afterRecognition,
  allows,
  FIRST_STANDING,
  hasPremium,
  PREMIUM_FEATURES,
  recognitionsLeft,
} from './standing';

const LIFETIME = { premium: true, plan: 'lifetime', expiresAt: null };

beforeEach(() => vi.useFakeTimers({ toFake: ['Date'], now: new Date(2027, 2, 10, 23, 59) }));
afterEach(() => vi.useRealTimers());

it('leaves a free user only recognition, three times a local day', () => {
  expect(PREMIUM_FEATURES.filter((feature) => allows(FIRST_STANDING, feature))).toEqual([
    'recognition',
  ]);
  const spent = [1, 2, 3].reduce(afterRecognition, FIRST_STANDING);
  expect(allows(spent, 'recognition')).toBe(false);
  vi.setSystemTime(new Date(2027, 2, 9));
  expect(recognitionsLeft(spent)).toBe(0);
  vi.setSystemTime(new Date(2027, 2, 11));
  expect(recognitionsLeft(spent)).toBe(3);
});

it('never lets lifetime lapse, and counts no recognition against it', () => {
  const standing = { ...FIRST_STANDING, ...LIFETIME };
  vi.setSystemTime(new Date(2090, 0));
  expect(hasPremium(standing)).toBe(true);
  expect(afterRecognition(standing)).toEqual(standing);
});

it('keeps a purchase when an older answer from the store arrives after it', async () => {
  const answers = [];
  const billing = {
    onChange() {},
    getEntitlement: () => new Promise((give) => answers.push(give)),
  };
  const membership = createMembership(bootDevice(), billing);
  const [older, newer] = [membership.refresh(), membership.refresh()];
  answers[1](LIFETIME);
  await newer;
  answers[0](NO_ENTITLEMENT);
  expect(await older).toMatchObject(LIFETIME);
});
