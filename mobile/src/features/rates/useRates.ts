import { RATE_CACHE_KEY, type RateCache } from '@stopfolio/core/rates/rateCache';
import { findRateDate, type RateTable } from '@stopfolio/core/rates/rateTable';
import { getLocalDateTime } from '@stopfolio/core/foundation/time/calendarDates';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalValue } from '../../hooks/useStoreQuery';
import { createRateRefreshMutation } from '../../services/sharedQueries';
import { useServices } from '../../services/useServices';

/** Undefined while loading; null until the first table has arrived. */
export function useRateCache(): RateCache | null | undefined {
  return useLocalValue<RateCache>(RATE_CACHE_KEY);
}

export function useRateRefresh(): UseMutationResult<void, Error, void> {
  return useMutation(createRateRefreshMutation(useServices()));
}

/** "Rates as of <date>": the day of publication or, where that is unknown, of the download. */
export function useRateDateText(table: RateTable | undefined, currencies?: string[]): string {
  const { t } = useTranslation('utilities');
  const { clock } = useServices().adapters;
  const { formatDate } = useFormatters();
  if (!table) {
    return t('rates.none');
  }
  const fetchedAt = getLocalDateTime(Date.parse(table.fetchedAt), clock.getTimeZone());
  return t('rates.asOf', { date: formatDate(findRateDate(table, currencies) ?? fetchedAt) });
}
