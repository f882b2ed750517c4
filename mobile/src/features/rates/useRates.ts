import { RATE_CACHE_KEY, type RateCache } from '@stopfolio/core/rates/rateCache';
import type { RateTable } from '@stopfolio/core/rates/rateTable';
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

/** "Rates as of <date>", in the device's time zone. */
export function useRateDateText(table: RateTable | undefined): string {
  const { t } = useTranslation('utilities');
  const { clock } = useServices().adapters;
  const { formatDate } = useFormatters();
  if (!table) {
    return t('rates.none');
  }
  const fetchedAt = getLocalDateTime(Date.parse(table.fetchedAt), clock.getTimeZone());
  return t('rates.asOf', { date: formatDate(fetchedAt) });
}
