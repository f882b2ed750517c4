import { listHeaderRows, listLeadingRows } from '@stopfolio/core/agenda/buildAgenda';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Column } from '../../../components/Column';
import { Panel } from '../../../components/Panel';
import { PillButton } from '../../../components/PillButton';
import { useAppNavigation } from '../../../routes/useAppNavigation';
import { useItinerary } from '../useItinerary';
import { AgendaListRow } from './AgendaListRow';
import { JourneyTicket } from './JourneyTicket';
import { useAgenda } from './useAgenda';

export interface NowAndNextProps {
  trip: Trip;
  /** `rows` has no leading ticket, and `sideBySide` sets it beside the rows. */
  layout: 'rows' | 'stacked' | 'sideBySide';
  style?: StyleProp<ViewStyle>;
  /** Defaults to opening the card's screen. */
  onOpenCard?: (cardId: string) => void;
}

/** The next journey as a ticket, then the day's other bookings in the order they are needed. */
export const NowAndNext = memo(function NowAndNext({
  trip,
  layout,
  style,
  onOpenCard,
}: NowAndNextProps): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const agenda = useAgenda(useItinerary(trip));
  const openDetail = useCallback(
    (cardId: string) => navigation.navigate('CardDetail', { cardId }),
    [navigation],
  );
  if (!agenda?.rows.length) {
    return null;
  }
  const journey = layout === 'rows' ? null : agenda.journey;
  const rows = agenda.rows.filter(row => row !== journey);
  const leadingRows = layout === 'rows' ? listHeaderRows(rows) : listLeadingRows(rows, 2);
  const shownRows = isExpanded ? rows : leadingRows;
  const isSideBySide = layout === 'sideBySide';
  const itemProps = {
    today: agenda.today,
    onOpenCard: onOpenCard ?? openDetail,
  };
  return (
    <Column
      role="region"
      aria-label={t('nowAndNext.title')}
      style={[isSideBySide && styles.panes, style]}>
      {journey && (
        <Column fills={isSideBySide}>
          <JourneyTicket row={journey} {...itemProps} />
        </Column>
      )}
      {rows.length > 0 && (
        <Column fills={isSideBySide}>
          <Panel isList>
            {shownRows.map(row => (
              <AgendaListRow key={row.event.card.id} row={row} {...itemProps} />
            ))}
            {shownRows.length < rows.length && (
              <PillButton
                variant="text"
                label={t('nowAndNext.showMore', { count: rows.length - shownRows.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </Panel>
        </Column>
      )}
      {isSideBySide && !(journey && rows.length > 0) && <Column fills />}
    </Column>
  );
});

const styles = StyleSheet.create({ panes: { flexDirection: 'row', alignItems: 'flex-start' } });
