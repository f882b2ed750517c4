import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { chooseLanguage } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import { findRate } from '@stopfolio/core/rates/rateTable';
import { chooseForeignCurrency } from '@stopfolio/core/rates/tripCurrencies';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { findVisitedStop } from '@stopfolio/core/trips/stopOrder';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { IconTile } from '../../components/IconTile';
import { LoadingState } from '../../components/LoadingState';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusBadge } from '../../components/StatusBadge';
import { useToday } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useRateFormatter } from '../../features/rates/useRateFormatter';
import { useRateCache, useRateDateText } from '../../features/rates/useRates';
import { useStops } from '../../features/stops/useStops';
import { useClockReading } from '../../features/utilities/useClockReading';
import { UtilityGridItem } from '../../features/utilities/UtilityGridItem';

export interface TripUtilitiesScreenProps {
  trip: Trip;
}

export function TripUtilitiesScreen({ trip }: TripUtilitiesScreenProps): ReactNode {
  const { t } = useTranslation('utilities');
  const navigation = useAppNavigation();
  const formatRate = useRateFormatter();
  const today = useToday();
  const stops = useStops(trip.id);
  const table = useRateCache()?.table;
  const rateDateText = useRateDateText(table);
  const stop = stops && findVisitedStop(stops, today);
  const reading = useClockReading(stop?.data.timeZone);
  if (!stops) {
    return <LoadingState />;
  }
  const { homeCurrency } = trip.data;
  const currency = chooseForeignCurrency(trip, stops, today);
  const rate = findRate(table ?? null, currency, homeCurrency);
  const routeParams = { tripId: trip.id };
  return (
    <ScrollContent>
      <Panel>
        {stop && reading ? (
          <Row>
            <Column fills gap="xxs">
              <AppText variant="label" color="textSecondary" numberOfLines={2}>
                {t('summary.localTime', { name: stop.data.name })}
              </AppText>
              <AppText variant="display">{reading.timeText}</AppText>
              <AppText variant="caption">
                {joinCaptionParts(reading.dateText, reading.offsetText)}
              </AppText>
            </Column>
            <IconTile isLarge icon={reading.icon} tone={reading.tone} />
          </Row>
        ) : (
          <Column gap="xs">
            <AppText variant="heading">{t('summary.noStopsTitle')}</AppText>
            <AppText color="textSecondary">{t('summary.noStopsMessage')}</AppText>
          </Column>
        )}
        {rate !== null && (
          <Row wraps>
            <StatusBadge tone="accent" label={formatRate(rate, currency, homeCurrency)} />
            <AppText variant="help">{rateDateText}</AppText>
          </Row>
        )}
      </Panel>
      <Row wraps gap="md" align="stretch">
        <UtilityGridItem
          icon={ArrowRightLeft}
          title={t('converter.title')}
          caption={joinCaptionParts(currency, homeCurrency)}
          onPress={() => navigation.navigate('Converter', routeParams)}
        />
        <UtilityGridItem
          icon={Languages}
          title={t('phrasebook.title')}
          caption={t(`phrasebook.languages.${chooseLanguage(stops, today)}`)}
          onPress={() => navigation.navigate('Phrasebook', routeParams)}
        />
        <UtilityGridItem
          icon={Clock}
          title={t('clock.title')}
          caption={t('clock.stopCount', { count: stops.length })}
          onPress={() => navigation.navigate('WorldClock', routeParams)}
        />
      </Row>
    </ScrollContent>
  );
}
