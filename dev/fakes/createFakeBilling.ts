import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { FakeBilling } from './FakeBilling';

export function createFakeBilling({
  clock,
  keyValueStore,
}: Pick<PlatformAdapters, 'clock' | 'keyValueStore'>): FakeBilling {
  return new FakeBilling(clock, keyValueStore);
}
