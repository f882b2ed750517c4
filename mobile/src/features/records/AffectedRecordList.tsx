import { getStartDate } from '@stopfolio/core/cards/cardTimes';
import type { Card, Stop } from '@stopfolio/core/records/recordTypes';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export interface AffectedRecordListProps {
  records: (Stop | Card)[];
}

export function AffectedRecordList({ records }: AffectedRecordListProps): ReactNode {
  const { formatDate, formatDateRange } = useFormatters();
  const formatCardDate = (card: Card['data']): string | null => {
    const date = getStartDate(card);
    return date && formatDate(date);
  };
  return (
    <View>
      {records.map(({ id, type, data }) =>
        type === 'stop' ? (
          <ListRow
            key={id}
            icon={MapPin}
            title={data.name}
            caption={formatDateRange(data.arrive, data.depart)}
          />
        ) : (
          <ListRow key={id} icon={Ticket} title={data.title} caption={formatCardDate(data)} />
        ),
      )}
    </View>
  );
}
