import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { OffsetClock } from '../fakes/OffsetClock';

/** Replaces the store and the clock with the stand-ins that the dev panel controls. */
export function addDevAdapters(adapters: PlatformAdapters): PlatformAdapters {
  const clock = new OffsetClock(adapters.clock);
  return { ...adapters, clock, createBilling: () => createFakeBilling({ ...adapters, clock }) };
}
