import { getTimeZoneCity } from '@stopfolio/core/foundation/regions/regions';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import {
  createUtilityScreen,
  type UtilityProps,
} from '../../features/utilities/createUtilityScreen';
import { useClockReading } from '../../features/utilities/useClockReading';

export const WorldClockScreen = createUtilityScreen(WorldClock);

function WorldClock({ trip, stops }: UtilityProps): ReactNode {
  const { t } = useTranslation('utilities');
  const navigation = useAppNavigation();
  const deviceTimeZone = useServices().adapters.clock.getTimeZone();
  const openStopEditor = (stopId?: string): void =>
    navigation.navigate('StopEditor', { tripId: trip.id, stopId });
  return (
    <Screen title={t('clock.title')}>
      <ScrollContent tabIndex={0}>
        <Panel isList>
          <ClockRow
            title={t('clock.device')}
            caption={getTimeZoneCity(deviceTimeZone)}
            timeZone={deviceTimeZone}
          />
        </Panel>
        {stops.length === 0 ? (
          <EmptyState
            icon={Clock}
            title={t('clock.emptyTitle')}
            message={t('clock.emptyMessage')}
            action={{ label: t('clock.addStop'), onPress: () => openStopEditor() }}
          />
        ) : (
          <Section title={t('clock.stops')}>
            {stops.map(({ id, data }) => (
              <Panel key={id} isList testID="stop-clock">
                <ClockRow
                  title={data.name}
                  timeZone={data.timeZone}
                  onSetTimeZone={() => openStopEditor(id)}
                />
              </Panel>
            ))}
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

interface ClockRowProps {
  title: string;
  /** Replaces the offset. */
  caption?: string;
  timeZone: string | null;
  onSetTimeZone?: () => void;
}

function ClockRow({ title, caption, timeZone, onSetTimeZone }: ClockRowProps): ReactNode {
  const { t } = useTranslation('utilities');
  const reading = useClockReading(timeZone);
  if (!reading) {
    return (
      <ListRow
        icon={Clock}
        tone="neutral"
        title={title}
        caption={t('clock.noTimeZone')}
        onPress={onSetTimeZone}
      />
    );
  }
  return (
    <ListRow
      icon={reading.icon}
      tone={reading.tone}
      title={title}
      caption={caption ?? reading.offsetText}
      trailing={
        <Column gap="xxs" align="flex-end">
          <AppText variant="heading">{reading.timeText}</AppText>
          <AppText variant="caption">{reading.dateText}</AppText>
        </Column>
      }
    />
  );
}
