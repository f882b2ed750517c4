import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from './useCurrentTime';
import { useServices } from '../services/useServices';
import type { Formatters } from '../format/createFormatters';

const AGE_UNITS = [
  ['days', millisecondsInDay],
  ['hours', millisecondsInHour],
  ['minutes', millisecondsInMinute],
] as const;

export function useFormatters(): Formatters {
  return useServices().formatters;
}

/** Returns a function that words a past instant as "just now" or "3 hours ago". */
export function useAgeFormatter(): (timeMs: number) => string {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTimeMs();
  return timeMs => {
    const ageMs = currentTimeMs - timeMs;
    const unit = AGE_UNITS.find(([, unitMs]) => ageMs >= unitMs);
    return unit ? t(`age.${unit[0]}`, { count: Math.floor(ageMs / unit[1]) }) : t('age.now');
  };
}
