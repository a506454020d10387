import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { advanceTime } from './async';
import { type FakeRequest, NO_RESPONSE, respondWith } from './fakeServer';

const FAULT_TYPES = [
  'none',
  'slowResponse',
  'lostRequest',
  'lostResponse',
  'errorBeforeCommit',
  'errorAfterCommit',
] as const;
const SLOW_RESPONSE_MS = 3_000;
const MAX_ATTEMPT_INTERVAL_MS = 65_000;

type Fault = (typeof FAULT_TYPES)[number];

/** One fault for each request in turn. Later requests succeed. */
export const faults = fc.array(fc.constantFrom(...FAULT_TYPES), { maxLength: 15, size: 'max' });

export const environmentStep = fc.oneof(
  fc.record({ type: fc.constant('wait'), durationMs: fc.integer({ min: 0, max: 5_000 }) }),
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('restart') }),
);

export function injectFaults(faultList: Fault[], handler: (request: FakeRequest) => unknown) {
  const remainingFaults = [...faultList];
  return async (request: FakeRequest) => {
    const fault = remainingFaults.shift();
    if (fault === 'lostRequest') return NO_RESPONSE;
    if (fault === 'errorBeforeCommit') return respondWith(503);
    const response = handler(request);
    if (fault === 'lostResponse') return NO_RESPONSE;
    if (fault === 'errorAfterCommit') return respondWith(504, '<html>Gateway Timeout</html>');
    if (fault === 'slowResponse') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return response;
  };
}

/** Goes online and advances the clock until every fault can have been met and retried. */
export async function drainFaults(faultList: Fault[]): Promise<void> {
  onlineManager.setOnline(true);
  await advanceTime((faultList.length + 1) * MAX_ATTEMPT_INTERVAL_MS);
}
