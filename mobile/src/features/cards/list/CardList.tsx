import { CARD_TYPES, type CardType } from '@stopfolio/core/records/cardDeclaration';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { getTripProgress } from '@stopfolio/core/records/tripProgress';
import Plus from 'lucide-react-native/icons/plus';
import Tickets from 'lucide-react-native/icons/tickets';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedSwitch } from '../../../components/SegmentedSwitch';
import { VirtualList } from '../../../components/VirtualList';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { useAppNavigation } from '../../../routes/useAppNavigation';
import { spacing } from '../../../theme/tokens';
import { NowAndNext } from '../agenda/NowAndNext';
import { useTripToday } from '../useTripToday';
import { buildCardListItems, findTodayIndex } from './buildCardListItems';
import { CardPanel } from './CardPanel';
import { GroupHeading } from './GroupHeading';
import { TypeFilter } from './TypeFilter';

const GROUPINGS = ['type', 'day'] as const;

export interface CardListProps {
  trip: Trip;
  itinerary: Itinerary;
  selectedCardId?: string;
  onOpenCard: (cardId: string) => void;
}

export function CardList({
  trip,
  itinerary,
  selectedCardId,
  onOpenCard,
}: CardListProps): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const today = useTripToday(itinerary);
  const { cardGrouping } = useSettings();
  const updateSettings = useUpdateSettings();
  const [pickedType, setPickedType] = useState<CardType | null>(null);
  const types = CARD_TYPES.filter(type => itinerary.cards.some(card => card.data.type === type));
  const typeFilter =
    types.length > 1 && pickedType && types.includes(pickedType) ? pickedType : null;
  const items = useMemo(
    () => buildCardListItems(itinerary, cardGrouping, typeFilter),
    [itinerary, cardGrouping, typeFilter],
  );

  const startsToday =
    cardGrouping === 'day' && getTripProgress(trip.data, today).phase === 'current';
  const addAction = {
    label: t('add'),
    onPress: () =>
      navigation.navigate('CardEditor', {
        tripId: trip.id,
        ...(typeFilter && { type: typeFilter }),
        ...(startsToday && { date: today }),
      }),
  };
  const bookingButton = (
    <PillButton
      variant="outlined"
      label={t('addBooking')}
      onPress={() => navigation.navigate('AddBooking', { tripId: trip.id })}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Tickets}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ ...addAction, icon: Plus }}>
          {bookingButton}
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <Column fills gap="sm">
      <Row style={styles.toolbar}>
        <Column fills>
          <SegmentedSwitch
            label={t('grouping.label')}
            options={GROUPINGS.map(value => ({ value, label: t(`grouping.${value}`) }))}
            value={cardGrouping}
            onChange={value => updateSettings({ cardGrouping: value })}
          />
        </Column>
        {bookingButton}
      </Row>
      <VirtualList
        key={cardGrouping}
        data={items}
        initialScrollIndex={startsToday ? findTodayIndex(items, today) : undefined}
        keyExtractor={item => item.key}
        getItemType={item => (item.kind === 'card' ? item.card.data.type : item.kind)}
        ListHeaderComponent={
          <Column>
            <NowAndNext trip={trip} layout="rows" onOpenCard={onOpenCard} />
            {types.length > 1 && (
              <TypeFilter types={types} value={typeFilter} onChange={setPickedType} />
            )}
          </Column>
        }
        renderItem={({ item }) =>
          'card' in item ? (
            <CardPanel
              item={item}
              isSelected={item.card.id === selectedCardId}
              onOpenCard={onOpenCard}
            />
          ) : (
            <GroupHeading tripId={trip.id} item={item} today={today} />
          )
        }
      />
      <FloatingAddButton {...addAction} />
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
