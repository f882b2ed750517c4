import { findCoordinates, type Coordinates } from '@stopfolio/core/foundation/coordinates';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { truncateLabel } from '@stopfolio/core/maps/truncateLabel';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import { convertTemperature } from '@stopfolio/core/weather/temperature';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { useAgeFormatter } from '../../hooks/useFormatters';
import { getConditionIcon } from './getConditionIcon';
import { useForecast } from './useForecast';
import { useTemperatureUnit } from './useTemperatureUnit';

export interface CurrentWeatherBadgeProps {
  stop: Stop;
}

export function CurrentWeatherBadge({ stop }: CurrentWeatherBadgeProps): ReactNode {
  const coordinates = findCoordinates(stop.data);
  return coordinates && <LocatedWeatherBadge stopName={stop.data.name} coordinates={coordinates} />;
}

function LocatedWeatherBadge({
  stopName,
  coordinates,
}: {
  stopName: string;
  coordinates: Coordinates;
}): ReactNode {
  const { t } = useTranslation('weather');
  const unit = useTemperatureUnit();
  const formatAge = useAgeFormatter();
  const { forecast, failure, isFresh } = useForecast(coordinates);
  if (!forecast?.current) {
    return forecast === null && failure && failure !== 'blocked' ? (
      <StatusBadge
        icon={CloudOff}
        label={t(failure === 'unreachable' ? 'badge.offline' : 'badge.unavailable')}
      />
    ) : null;
  }
  const { tempC, condition, isDay } = forecast.current;
  const temperature = t(`temperature.${unit}`, { degrees: convertTemperature(tempC, unit) });
  const parts = [
    t('badge.current', { temperature, name: truncateLabel(stopName) }),
    condition !== 'unknown' && t(`conditions.${condition}`),
    (failure || !isFresh) && formatAge(forecast.fetchedAtMs),
  ];
  return (
    <StatusBadge icon={getConditionIcon(condition, isDay)} label={joinCaptionParts(...parts)} />
  );
}
