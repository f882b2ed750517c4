import {
  SEARCHABLE_TYPES,
  searchRecords,
  splitSearchTerms,
} from '@stopfolio/core/search/searchRecords';
import { sortTrips } from '@stopfolio/core/records/tripProgress';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { useToday } from '../../hooks/useCurrentTime';
import { useRecords, useStoreQuery } from '../../hooks/useStoreQuery';
import { spacing } from '../../theme/tokens';
import { SearchResults } from '../../features/search/SearchResults';

const FIRST_GROUP_LIMIT = 6;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('search')}>
      <SearchPane />
    </Screen>
  );
}

function SearchPane(): ReactNode {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState('');
  const [groupLimit, setGroupLimit] = useState(FIRST_GROUP_LIMIT);
  const trips = useRecords('trip');
  const today = useToday();
  const preferredTripId = useMemo(() => sortTrips(trips ?? [], today)[0]?.id, [trips, today]);
  const terms = splitSearchTerms(query);
  const result = useStoreQuery({
    key: ['search', terms, groupLimit, preferredTripId],
    recordTypes: SEARCHABLE_TYPES,
    keepsPreviousResult: true,
    read: async store => ({
      terms,
      groups: await searchRecords(store, terms, { groupLimit, preferredTripId }),
    }),
  });
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('placeholder')}
          value={query}
          autoFocus
          onChange={text => {
            setQuery(text);
            setGroupLimit(FIRST_GROUP_LIMIT);
          }}
        />
      </View>
      <ScrollContent>
        {result?.terms.length === 0 && (
          <EmptyState icon={Search} title={t('idle.title')} message={t('idle.message')} />
        )}
        {result?.groups.length === 0 && result.terms.length > 0 && (
          <EmptyState icon={SearchX} title={t('empty.title')} message={t('empty.message')} />
        )}
        {result && trips && (
          <SearchResults {...result} trips={trips} setGroupLimit={setGroupLimit} />
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
