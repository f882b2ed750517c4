import type { BillingProduct } from '@stopfolio/core/foundation/adapters/Billing';
import { useTranslation } from 'react-i18next';

const PERIOD_UNITS = ['D', 'W', 'M', 'Y'] as const;

/** Returns a function that words the store's price and period, such as "€19.99 a year". */
export function usePriceFormatter(): (product: BillingProduct) => string {
  const { t } = useTranslation('pro');
  return ({ displayPrice: price, billingPeriod }) => {
    const unit = PERIOD_UNITS.find(candidate => billingPeriod.endsWith(candidate));
    const count = Number(billingPeriod.slice(1, -1));
    return unit && count ? t(`plans.price.${unit}`, { price, count }) : price;
  };
}
