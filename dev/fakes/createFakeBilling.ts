import type { BaseAdapters } from '@stopfolio/mobile/src/adapters/BaseAdapters';
import { FakeBilling } from './FakeBilling';

export function createFakeBilling({
  clock,
  keyValueStore,
}: Pick<BaseAdapters, 'clock' | 'keyValueStore'>): FakeBilling {
  return new FakeBilling(clock, keyValueStore);
}
