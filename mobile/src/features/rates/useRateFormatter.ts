import { convertRateToQuote, getQuotedPair } from '@stopfolio/core/rates/rateQuotes';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_FRACTION_DIGIT_COUNT = 10;

/** Returns a function that words a rate as "1 USD = 25,400 VND", the stronger currency first. */
export function useRateFormatter(): (
  rate: string,
  fromCurrency: string,
  toCurrency: string,
) => string {
  const { t } = useTranslation('utilities');
  const { formatNumber } = useFormatters();
  return (rate, fromCurrency, toCurrency) =>
    t('rates.quote', {
      ...getQuotedPair(fromCurrency, toCurrency),
      quote: formatNumber(
        Number(convertRateToQuote(rate, fromCurrency, toCurrency)),
        MAX_FRACTION_DIGIT_COUNT,
      ),
    });
}
