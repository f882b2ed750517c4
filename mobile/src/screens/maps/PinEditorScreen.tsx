import { setCardPin } from '@stopfolio/core/maps/cardLocations';
import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import { getPinCamera } from '@stopfolio/core/maps/getPinCamera';
import { parseCoordinates } from '@stopfolio/core/maps/parseCoordinates';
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
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAction } from '../../hooks/useAction';
import { useDiscardQuestion } from '../../components/Question';
import { useRecord, useRecords } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme/tokens';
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
  const card = useRecord('card', cardId);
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
  const [isSaving, setIsSaving] = useState(false);
  const isSearching = query.trim().length >= MIN_PLACE_QUERY_LENGTH && !parseCoordinates(query);

  const savePin = useAction(async () => {
    setIsSaving(true);
    await setCardPin(store, card.id, camera.center).finally(() => setIsSaving(false));
    isSavedRef.current = true;
    navigation.goBack();
  });

  function changeQuery(text: string): void {
    setQuery(text);
    const center = parseCoordinates(text);
    if (center) {
      setCamera({ center, zoom: STREET_ZOOM });
    }
  }

  function showPlace({ lat, lon, kind }: Place): void {
    Keyboard.dismiss();
    setQuery('');
    setCamera({ center: { lat, lon }, zoom: kind === 'address' ? STREET_ZOOM : CITY_ZOOM });
  }

  return (
    <Screen
      title={t('pin.title')}
      subtitle={card.data.address || card.data.title}
      footer={
        <>
          <AppText variant="caption" align="center">
            {formatCoordinates(camera.center)}
          </AppText>
          <PillButton label={t('pin.save')} isBusy={isSaving} onPress={savePin} />
        </>
      }>
      <Column fills style={styles.content}>
        <SearchField label={t('pin.search')} value={query} onChange={changeQuery} />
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
            {t(streetMap === null ? 'pin.outlineHelp' : 'pin.help')}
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
