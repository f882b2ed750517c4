import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { buildFileName, createTextFile } from '@stopfolio/core/exchange/outgoingFiles';
import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { joinSeats } from '@stopfolio/core/tickets/listTickets';
import { loadItinerary } from '@stopfolio/core/timeline/loadItinerary';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import { useServices } from '../../services/useServices';
import { useCardFormatters } from '../cards/useCardFormatters';
import { useExportAction } from './useExportAction';

export function CalendarExportRow({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'formats.calendar' });
  const { store, adapters } = useServices();
  const { formatPeriod } = useCardFormatters();
  const describeCard = (card: CardData): string =>
    [
      formatPeriod(card),
      ...listFilledFields(
        'card',
        { ...card, seat: joinSeats(card) },
        'booking',
        'boarding',
        'contact',
        'notes',
      ).map(({ name, value }) => `${getFieldLabel('card', name, card)}: ${value}`),
    ].join('\n');
  const { startAction } = useExportAction(async () => {
    const { buildTripCalendar, CALENDAR_MIME_TYPE } =
      await import('@stopfolio/core/exchange/calendar/buildCalendar');
    const { name } = trip.data;
    const text = buildTripCalendar(name, await loadItinerary(store, trip), describeCard);
    return adapters.fileSharer.shareFile(
      createTextFile(buildFileName(name, 'ics'), CALENDAR_MIME_TYPE, text),
    );
  });
  return (
    <ListRow
      icon={CalendarDays}
      title={t('title')}
      description={t('description')}
      onPress={startAction}
    />
  );
}
