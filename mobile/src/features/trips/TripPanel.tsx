import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { TripPhase } from '@stopfolio/core/records/tripProgress';
import { findCurrentOrNextStop } from '@stopfolio/core/trips/stopOrder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FittedText } from '../../components/FittedText';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { OpenDebtBadge } from '../budget/OpenDebtBadge';
import { OfflineReadiness } from './OfflineReadiness';
import { DocumentWarningBadge } from '../documents/DocumentWarningBadge';
import { RouteCover } from '../maps/RouteCover';
import { MediaImage } from '../media/MediaImage';
import { useStops } from '../stops/useStops';
import { CurrentWeatherBadge } from '../weather/CurrentWeatherBadge';
import { useCoverPhotoId } from './useCoverPhotoId';
import { useTripProgressText } from './useTripProgressText';
import { ConflictBadge } from '../trash/ConflictBadge';

export interface TripPanelProps {
  trip: Trip;
  phase: TripPhase;
}

export function TripPanel({ trip, phase }: TripPanelProps): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { formatDateRange } = useFormatters();
  const stops = useStops(trip.id);
  const progressText = useTripProgressText(trip);
  const nextStop = findCurrentOrNextStop(stops ?? [], useToday());
  const coverPhotoId = useCoverPhotoId(trip);
  const { name, startDate, endDate } = trip.data;
  return (
    <Panel
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      image={
        <View style={[styles.cover, { backgroundColor: colors.accentTint }]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {coverPhotoId ? (
              <MediaImage mediaId={coverPhotoId} style={StyleSheet.absoluteFill} />
            ) : (
              stops && <RouteCover stops={stops} />
            )}
          </View>
          <StatusBadge label={progressText} tone={phase === 'current' ? 'filled' : 'raised'} />
        </View>
      }>
      <Column gap="xs">
        <FittedText variant="heading" numberOfLines={2}>
          {name}
        </FittedText>
        <AppText variant="caption">{formatDateRange(startDate, endDate)}</AppText>
        {stops?.length ? (
          <AppText color="textSecondary" numberOfLines={2}>
            {joinCaptionParts(...stops.map(stop => stop.data.name))}
          </AppText>
        ) : null}
        <Row wraps gap="xs">
          {phase !== 'past' && nextStop && <CurrentWeatherBadge stop={nextStop} />}
          {phase !== 'past' && <DocumentWarningBadge trip={trip} />}
          {trip.data.copiedAt ? <StatusBadge label={t('import.copyLabel')} tone="neutral" /> : null}
          {phase === 'past' && <OpenDebtBadge trip={trip} />}
          <ConflictBadge recordId={trip.id} />
          <OfflineReadiness tripId={trip.id} />
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  cover: { height: sizes.cover, padding: spacing.md, alignItems: 'flex-start' },
});
