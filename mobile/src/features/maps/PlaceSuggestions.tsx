import { MIN_PLACE_QUERY_LENGTH, type Place } from '@stopfolio/core/maps/place';
import { mergeSuggestions, searchPlaces } from '@stopfolio/core/maps/searchPlaces';
import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Plane from 'lucide-react-native/icons/plane';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { usePlaceDirectory } from '../../hooks/usePlaceDirectory';
import { useServices } from '../../services/useServices';
import { useLookupBlocker } from './useLookupBlocker';

const DEBOUNCE_MS = 250;
const MAX_SUGGESTION_COUNT = 5;
const KIND_ICONS: Record<Place['kind'], IconGlyph> = {
  city: Building,
  island: TreePalm,
  airport: Plane,
  area: Mountain,
  address: MapPin,
};

export interface PlaceSuggestionsProps {
  query: string;
  onSelect: (place: Place) => void;
  /** What the user can do when there is no suggestion. Defaults to the advice for a stop. */
  fallbackHint?: string;
}

export function PlaceSuggestions({ query, ...listProps }: PlaceSuggestionsProps): ReactNode {
  const trimmedQuery = query.trim();
  return trimmedQuery.length < MIN_PLACE_QUERY_LENGTH ? null : (
    <SuggestionList query={trimmedQuery} {...listProps} />
  );
}

function SuggestionList({ query, onSelect, fallbackHint }: PlaceSuggestionsProps): ReactNode {
  const { t } = useTranslation('maps');
  const { apiClient } = useServices();
  const blocker = useLookupBlocker('placeSearch');
  const [settledQuery, setSettledQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const {
    data: serverPlaces = [],
    isError,
    isFetching,
  } = useQuery({
    queryKey: ['places', settledQuery],
    queryFn: () => searchPlaces(apiClient, settledQuery),
    enabled: !blocker && settledQuery !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  const cities = usePlaceDirectory()?.cities.searchCities(query, MAX_SUGGESTION_COUNT);
  if (!cities) {
    return null;
  }
  const places = mergeSuggestions(cities, blocker ? [] : serverPlaces);

  if (places.length === 0) {
    const state =
      blocker ?? (isFetching || settledQuery !== query ? null : isError ? 'failed' : 'empty');
    return (
      <AppText variant="help" aria-live="polite">
        {state
          ? `${t(`search.${state}`)} ${fallbackHint ?? t('search.stopHint')}`
          : t('search.searching')}
      </AppText>
    );
  }
  return (
    <View role="group" aria-label={t('search.suggestions')}>
      {places.slice(0, MAX_SUGGESTION_COUNT).map((place, index) => (
        <ListRow
          key={index}
          icon={KIND_ICONS[place.kind]}
          title={place.name}
          description={joinCaptionParts(
            place.region !== place.name && place.region,
            findCountry(place.countryCode)?.name,
          )}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}
