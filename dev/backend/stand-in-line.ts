import { randomUUID } from 'node:crypto';

import type { CallState, FaxLine } from '@flatleaf/server/line/line';
import { REASONS } from '@flatleaf/server/line/reasons';

import type { FaxSwitches } from './controls';
import { TEST_NUMBERS } from './test-numbers';

/** How a pretended call stands by now. */
export function pretendedState(
  toNumber: string,
  startedAt: number,
  switches: FaxSwitches,
): CallState {
  if (Date.now() - startedAt < switches.sendingMs) return { kind: 'under-way' };
  if (toNumber === TEST_NUMBERS.busy) return { kind: 'failed', reason: REASONS.busy };
  if (toNumber === TEST_NUMBERS.noAnswer) return { kind: 'failed', reason: REASONS.noAnswer };
  return { kind: 'delivered' };
}

/** A line for the real server that dials nobody. */
export function createStandInLine(switches: FaxSwitches): FaxLine {
  const firstTried = new Map<string, number>();
  const calls = new Map<string, { toNumber: string; startedAt: number }>();
  return {
    async call({ faxId, toNumber }, mayStart) {
      const since = firstTried.get(faxId) ?? Date.now();
      firstTried.set(faxId, since);
      if (Date.now() - since < switches.queuedMs) throw new Error('The stand-in line is held.');
      const callId = randomUUID();
      if (await mayStart(callId)) calls.set(callId, { toNumber, startedAt: Date.now() });
    },
    stateOf({ callId }) {
      const call = calls.get(callId);
      return Promise.resolve(
        call ? pretendedState(call.toNumber, call.startedAt, switches) : { kind: 'absent' },
      );
    },
    forget({ callId }) {
      calls.delete(callId);
      return Promise.resolve();
    },
  };
}
