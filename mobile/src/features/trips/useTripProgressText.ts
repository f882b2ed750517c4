import type { Trip } from '@stopfolio/core/records/recordTypes';
import { getTripProgress } from '@stopfolio/core/records/tripProgress';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useCurrentTime';

/** The countdown before a trip, and "Day n of m" during it. */
export function useTripProgressText(trip: Trip): string {
  const { t } = useTranslation('trips');
  const progress = getTripProgress(trip.data, useToday());
  switch (progress.phase) {
    case 'upcoming':
      return t('progress.countdown', { count: progress.daysUntilStart });
    case 'current':
      return t('progress.day', progress);
    case 'past':
      return t('progress.ended');
  }
}
