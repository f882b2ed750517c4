// PENDING(budget)
import type { Billing } from '@stopfolio/core/pro/Billing';
import type { BaseAdapters } from '@stopfolio/mobile/src/adapters/BaseAdapters';

export function createFakeBilling(
  _adapters: Pick<BaseAdapters, 'clock' | 'keyValueStore'>,
): Billing {
  throw new Error('createFakeBilling is pending');
}
