import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { countDaysBetween } from '@stopfolio/core/foundation/time/calendarDates';
import { findStopDateIssues } from '@stopfolio/core/trips/saveStop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { radius, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { StopForecast } from '../weather/StopForecast';
import { ConflictBadge } from '../trash/ConflictBadge';

export interface StopPanelProps {
  trip: Trip;
  stop: Stop;
  stopNumber: number;
  overlappingStops: Stop[];
  handle: ReactNode;
}

export function StopPanel({
  trip,
  stop,
  stopNumber,
  overlappingStops,
  handle,
}: StopPanelProps): ReactNode {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { formatDateRange } = useFormatters();
  const { name, arrive, depart, countryCode } = stop.data;
  return (
    <Panel isList>
      <ListRow
        leading={
          <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
            <AppText variant="code" color="accentText">
              {stopNumber}
            </AppText>
          </View>
        }
        title={[name, findCountry(countryCode)?.name]
          .filter((text, index) => text && (index === 0 || text !== name))
          .join(', ')}
        caption={joinCaptionParts(
          formatDateRange(arrive, depart, 'short'),
          t('stops.nights', { count: countDaysBetween(arrive, depart) }),
        )}
        trailing={null}
        action={handle}
        onPress={() => navigation.navigate('StopEditor', { tripId: trip.id, stopId: stop.id })}>
        {findStopDateIssues(stop.data, trip.data).length > 0 && (
          <AppText variant="help" color="warningText">
            {t('stops.outsideTrip')}
          </AppText>
        )}
        <ConflictBadge recordId={stop.id} />
        {overlappingStops.length > 0 && (
          <AppText variant="help" color="warningText">
            {t('stops.overlap', {
              names: overlappingStops.map(({ data }) => data.name).join(', '),
            })}
          </AppText>
        )}
      </ListRow>
      <StopForecast stop={stop} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
