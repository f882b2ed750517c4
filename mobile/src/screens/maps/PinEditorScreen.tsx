import { setCardPin } from '@stopfolio/core/maps/cardLocations';
import { findCoordinates, type Coordinates } from '@stopfolio/core/foundation/coordinates';
import { getPinCamera } from '@stopfolio/core/maps/getPinCamera';
import { parseCoordinates } from '@stopfolio/core/maps/parseCoordinates';
import { containsLink, parseMapLink } from '@stopfolio/core/maps/parseMapLink';
import { MIN_PLACE_QUERY_LENGTH, type Place } from '@stopfolio/core/maps/place';
import { listRoutePoints } from '@stopfolio/core/maps/routePoints';
import { CITY_ZOOM, STREET_ZOOM } from '@stopfolio/core/maps/viewport';
import type { Card, Stop } from '@stopfolio/core/records/recordTypes';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { NavigationGuard } from '../../components/NavigationGuard';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAction } from '../../hooks/useAction';
import { useDiscardQuestion } from '../../components/Question';
import { useRecords } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme/tokens';
import { useResolvedCard } from '../../features/cards/useItinerary';
import { CenterPin } from '../../features/maps/CenterPin';
import { LiveMap } from '../../features/maps/LiveMap';
import { MapFrame } from '../../features/maps/MapFrame';
import { PlaceSuggestions } from '../../features/maps/PlaceSuggestions';
import { SystemMapQuestion } from '../../features/maps/SystemMapQuestion';
import { useStreetMap } from '../../features/maps/useMapRenderer';

const DISPLAYED_DIGIT_COUNT = 5;

export interface PinEditorScreenProps {
  cardId: string;
}

export function PinEditorScreen({ cardId }: PinEditorScreenProps): ReactNode {
  const card = useResolvedCard(cardId);
  const stops = useRecords('stop', card?.data.tripId ?? null);
  return card && stops ? (
    <PinEditor card={card} stops={stops} />
  ) : (
    <RecordPlaceholder isMissing={card === null} />
  );
}

function PinEditor({ card, stops }: { card: Card; stops: Stop[] }): ReactNode {
  const { t } = useTranslation('maps');
  const navigation = useAppNavigation();
  const { store } = useServices();
  const streetMap = useStreetMap();
  const [initialCamera] = useState(() => getPinCamera(card, stops));
  const [camera, setCamera] = useState(initialCamera);
  const isSavedRef = useRef(false);
  const isMoved = formatCoordinates(camera.center) !== formatCoordinates(initialCamera.center);
  const { questionSheet, confirmLeaving } = useDiscardQuestion({
    hasUnsavedChanges: () => !isSavedRef.current,
    discardChanges: () => setCamera(initialCamera),
  });
  const [query, setQuery] = useState('');
  const [isLocated, setIsLocated] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const hasPin = findCoordinates(card.data) !== null;
  // The centre of an untouched map is not a position that the user chose.
  const position = isMoved || isLocated || hasPin ? camera.center : null;
  const isLink = containsLink(query);
  const isSearching =
    query.trim().length >= MIN_PLACE_QUERY_LENGTH && !isLink && !parseCoordinates(query);

  const savePin = useAction(async (newPosition: Coordinates | null) => {
    setIsSaving(true);
    await setCardPin(store, card.id, newPosition).finally(() => setIsSaving(false));
    isSavedRef.current = true;
    navigation.goBack();
  });

  function changeQuery(text: string): void {
    setQuery(text);
    const center = parseCoordinates(text) ?? parseMapLink(text);
    if (center) {
      setIsLocated(true);
      setCamera({ center, zoom: STREET_ZOOM });
    }
  }

  function showPlace({ lat, lon, kind }: Place): void {
    Keyboard.dismiss();
    setQuery('');
    setIsLocated(true);
    setCamera({ center: { lat, lon }, zoom: kind === 'address' ? STREET_ZOOM : CITY_ZOOM });
  }

  return (
    <Screen
      title={t('pin.title')}
      subtitle={card.data.address || card.data.title}
      footer={
        <>
          <AppText variant="caption" align="center">
            {position ? formatCoordinates(position) : t('pin.noPosition')}
          </AppText>
          <PillButton
            label={t('pin.save')}
            isBusy={isSaving}
            onPress={() => (position ? savePin(position) : navigation.goBack())}
          />
          {hasPin && (
            <PillButton variant="text" label={t('pin.remove')} onPress={() => savePin(null)} />
          )}
        </>
      }>
      <Column fills style={styles.content}>
        <SearchField label={t('pin.search')} value={query} onChange={changeQuery} />
        {isLink && !parseMapLink(query) && (
          <Notice tone="warning" message={t('pin.linkWithoutPosition')} />
        )}
        <SystemMapQuestion />
        <Column fills gap="sm">
          <MapFrame>
            {size => (
              <>
                {/* The outline has no names, so the trip's stops serve as landmarks. */}
                <LiveMap
                  camera={camera}
                  size={size}
                  route={streetMap ? [] : listRoutePoints(stops)}
                  onCameraChange={setCamera}
                />
                <CenterPin />
              </>
            )}
          </MapFrame>
          <AppText variant="help" align="center">
            {t(
              !position ? 'pin.untouchedHelp' : streetMap === null ? 'pin.outlineHelp' : 'pin.help',
            )}
          </AppText>
          {isSearching && (
            <View style={styles.suggestions}>
              <ScrollView keyboardShouldPersistTaps="handled">
                <Panel style={styles.suggestionPanel}>
                  <PlaceSuggestions
                    query={query}
                    onSelect={showPlace}
                    fallbackHint={t('pin.searchHint')}
                  />
                </Panel>
              </ScrollView>
            </View>
          )}
        </Column>
      </Column>
      <NavigationGuard isActive={isMoved} confirmLeaving={confirmLeaving} />
      {questionSheet}
    </Screen>
  );
}

function formatCoordinates({ lat, lon }: Coordinates): string {
  return [lat, lon].map(degrees => degrees.toFixed(DISPLAYED_DIGIT_COUNT)).join(', ');
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  suggestions: { position: 'absolute', width: '100%', maxHeight: '100%' },
  suggestionPanel: { margin: spacing.sm },
});
