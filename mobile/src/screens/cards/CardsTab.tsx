import { groupCardsByType } from '@stopfolio/core/timeline/groupCards';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { LoadingState } from '../../components/LoadingState';
import { useIsWide } from '../../hooks/useIsWide';
import { createLazyComponent } from '../../components/LazyComponent';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { CardList } from '../../features/cards/list/CardList';
import { useItinerary } from '../../features/cards/useItinerary';
import { useAgenda } from '../../features/cards/agenda/useAgenda';

const CardPane = createLazyComponent(
  async () => (await import('../../features/cards/view/CardPane')).CardPane,
);

export interface CardsTabProps {
  trip: Trip;
}

export function CardsTab({ trip }: CardsTabProps): ReactNode {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const itinerary = useItinerary(trip);
  const openCard = useCallback(
    (cardId: string) => navigation.navigate('CardDetail', { cardId }),
    [navigation],
  );
  if (!itinerary) {
    return <LoadingState />;
  }
  return isWide ? (
    <SplitView trip={trip} itinerary={itinerary} />
  ) : (
    <CardList trip={trip} itinerary={itinerary} onOpenCard={openCard} />
  );
}

function SplitView({ trip, itinerary }: CardsTabProps & { itinerary: Itinerary }): ReactNode {
  const [selectedCardId, setSelectedCardId] = useState<string>();
  const agenda = useAgenda(itinerary);
  const card =
    itinerary.cards.find(({ id }) => id === selectedCardId) ??
    (agenda?.journey ?? agenda?.rows[0])?.event.card ??
    groupCardsByType(itinerary.cards)[0]?.cards[0];
  if (card && card.id !== selectedCardId) {
    // Keeps the default selection from changing with the time of day.
    setSelectedCardId(card.id);
  }
  return (
    <View style={styles.panes}>
      <Column fills>
        <CardList
          trip={trip}
          itinerary={itinerary}
          selectedCardId={card?.id}
          onOpenCard={setSelectedCardId}
        />
      </Column>
      {card && (
        <Column fills>
          <CardPane key={card.id} card={card} />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
