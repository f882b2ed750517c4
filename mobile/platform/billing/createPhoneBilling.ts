// PENDING(native)
import type { Billing } from '@stopfolio/core/pro/Billing';

export function createPhoneBilling(): Billing {
  throw new Error('createPhoneBilling is pending');
}
