import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import {
  CAPTION_SEPARATOR,
  joinCaptionParts,
} from '@stopfolio/core/foundation/text/joinCaptionParts';
import { truncateLabel } from '@stopfolio/core/maps/truncateLabel';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import { getForecastCoverage, listStayForecasts } from '@stopfolio/core/weather/forecastCoverage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { useIsOffered } from '../../hooks/useCapabilities';
import { useAgeFormatter, useFormatters } from '../../hooks/useFormatters';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme/tokens';
import { ForecastDay } from './ForecastDay';
import { useForecast } from './useForecast';

export interface StopForecastProps {
  stop: Stop;
}

export function StopForecast({ stop }: StopForecastProps): ReactNode {
  const { t } = useTranslation('weather');
  const { formatDate } = useFormatters();
  const today = useToday();
  const coverage = getForecastCoverage(stop, today);
  if (!useIsOffered('weather') || coverage.state === 'past') {
    return null;
  }
  return (
    <Column gap="sm" style={styles.forecast}>
      {coverage.state === 'unlocated' && <AppText variant="help">{t('unlocated')}</AppText>}
      {coverage.state === 'beyondRange' && (
        <AppText variant="help">
          {t('startsOn', {
            name: truncateLabel(stop.data.name),
            date: formatDate(coverage.startDate),
          })}
        </AppText>
      )}
      {coverage.state === 'covered' && (
        <StayForecast stop={stop} coordinates={coverage.coordinates} today={today} />
      )}
    </Column>
  );
}

function StayForecast({
  stop,
  coordinates,
  today,
}: StopForecastProps & { coordinates: Coordinates; today: string }): ReactNode {
  const { t } = useTranslation('weather');
  const formatAge = useAgeFormatter();
  const openUrl = useAction((url: string) => Linking.openURL(url));
  const { forecast, failure } = useForecast(coordinates);
  const title = t('title', { name: truncateLabel(stop.data.name) });
  const days = forecast ? listStayForecasts(forecast, stop, today) : [];
  if (!forecast || days.length === 0) {
    const state =
      forecast === undefined ? 'loading' : (failure ?? (forecast ? 'noDays' : 'loading'));
    return <AppText variant="help">{joinCaptionParts(title, t(`states.${state}`))}</AppText>;
  }
  const { text, url } = forecast.attribution;
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Row wraps gap="xs" align="stretch">
        {days.map(day => (
          <ForecastDay key={day.date} day={day} />
        ))}
      </Row>
      <AppText variant="help">
        {joinCaptionParts(title, t('updated', { age: formatAge(forecast.fetchedAtMs) }))}
        {CAPTION_SEPARATOR}
        <AppText
          variant="help"
          {...(url && { role: 'link', style: styles.link, onPress: () => openUrl(url) })}>
          {text}
        </AppText>
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  forecast: { paddingBottom: spacing.sm },
  link: { textDecorationLine: 'underline' },
});
