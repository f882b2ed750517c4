import {
  createMoneyFormatter,
  type MoneyFormatter,
} from '@stopfolio/core/foundation/money/createMoneyFormatter';
import { useServices } from '../services/useServices';

const formattersByLocale: Record<string, MoneyFormatter> = {};

export function useMoneyFormatter(): MoneyFormatter {
  const { locale } = useServices().adapters.device;
  return (formattersByLocale[locale] ??= createMoneyFormatter(locale));
}
