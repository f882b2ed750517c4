// PENDING(budget)
import type { Billing } from '@stopfolio/core/pro/Billing';

export function createBrowserBilling(): Billing {
  throw new Error('createBrowserBilling is pending');
}
