import { getZoneTime } from '@stopfolio/core/utilities/worldClock';
import { minutesInHour } from 'date-fns/constants';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import type { IconGlyph } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';
import type { Tone } from '../../theme/palettes';

export interface ClockReading {
  timeText: string;
  dateText: string;
  /** Relative to the device, such as "5 h 45 min ahead". */
  offsetText: string;
  icon: IconGlyph;
  tone: Tone;
}

/** The current time in `timeZone`, updated each minute; null without a known zone. */
export function useClockReading(timeZone: string | null | undefined): ClockReading | null {
  const { t } = useTranslation('utilities');
  const { clock } = useServices().adapters;
  const { formatDate, formatTime } = useFormatters();
  const zoneTime = getZoneTime(timeZone, useCurrentTimeMs(), clock.getTimeZone());
  if (!zoneTime) {
    return null;
  }
  const { localDateTime, offsetMinutes, isDaytime } = zoneTime;
  const hourCount = Math.floor(Math.abs(offsetMinutes) / minutesInHour);
  const minuteCount = Math.abs(offsetMinutes) % minutesInHour;
  const duration = [
    hourCount && t('clock.hours', { count: hourCount }),
    minuteCount && t('clock.minutes', { count: minuteCount }),
  ]
    .filter(Boolean)
    .join(' ');
  const offsetKey = offsetMinutes > 0 ? 'clock.ahead' : 'clock.behind';
  return {
    timeText: formatTime(localDateTime),
    dateText: formatDate(localDateTime, 'weekday'),
    offsetText: offsetMinutes === 0 ? t('clock.sameTime') : t(offsetKey, { duration }),
    icon: isDaytime ? Sun : Moon,
    tone: isDaytime ? 'accent' : 'neutral',
  };
}
