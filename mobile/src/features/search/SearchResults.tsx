import type { AnyRecord, Trip } from '@stopfolio/core/records/recordTypes';
import { findMatchExcerpt, highlightMatches } from '@stopfolio/core/search/highlightMatches';
import type { SearchGroup } from '@stopfolio/core/search/searchRecords';
import { getOwningTripId } from '@stopfolio/core/records/recordData';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { getRecordTitle, RecordRow } from '../records/RecordRow';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation, type AppNavigation } from '../../routes/useAppNavigation';
import { useTheme } from '../../theme/useTheme';

export interface SearchResultsProps {
  terms: string[];
  groups: SearchGroup[];
  trips: Trip[];
  setGroupLimit: (groupLimit: number) => void;
}

const PAGE_SIZE = 30;

export const SearchResults = memo(function SearchResults({
  terms,
  groups,
  trips,
  setGroupLimit,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const { formatDateRange } = useFormatters();
  const navigation = useAppNavigation();
  const matchStyle = [
    styles.match,
    { color: colors.accentText, backgroundColor: colors.accentTint },
  ];
  const renderHighlights = (text?: string): ReactNode =>
    text &&
    highlightMatches(text, terms).map((segment, index) =>
      segment.isMatch ? (
        <Text key={index} testID="search-match" style={matchStyle}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );

  // Rows are keyed by index, so that a keystroke updates their text instead of remounting them.
  return groups.map(({ type, records, hasMore }) => (
    <Section key={type} title={t(`groups.${type}`, { defaultValue: '' })}>
      <Panel isList>
        {records.map((record, index) => (
          <RecordRow
            key={index}
            record={record}
            title={renderHighlights(getRecordTitle(record))}
            caption={
              record.type === 'trip'
                ? formatDateRange(record.data.startDate, record.data.endDate)
                : trips.find(trip => trip.id === getOwningTripId(record))?.data.name
            }
            description={renderHighlights(
              findMatchExcerpt(record, terms) ??
                (record.type === 'card' ? record.data.confirmation : undefined),
            )}
            trailing={null}
            onPress={() => openRecord(navigation, record)}
          />
        ))}
        {hasMore && (
          <PillButton
            variant="text"
            label={t('showMore')}
            onPress={() => setGroupLimit(records.length + PAGE_SIZE)}
          />
        )}
      </Panel>
    </Section>
  ));
});

function openRecord(navigation: AppNavigation, record: AnyRecord): void {
  const tripId = getOwningTripId(record) ?? '';
  switch (record.type) {
    case 'card':
      return navigation.navigate('CardDetail', { cardId: record.id });
    case 'document':
      return navigation.navigate('DocumentDetail', { documentId: record.id });
    case 'expense':
      return navigation.navigate('ExpenseEditor', { tripId, expenseId: record.id });
    case 'stop':
      return navigation.navigate('TripDetail', { tripId, screen: 'Route' });
    case 'packingItem':
      return navigation.navigate('TripDetail', { tripId, screen: 'Packing' });
    default:
      return navigation.navigate('TripDetail', { tripId });
  }
}

const styles = StyleSheet.create({ match: { textDecorationLine: 'underline' } });
