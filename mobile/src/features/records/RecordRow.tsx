import {
  getDeclaration,
  type AnyRecord,
  type RecordType,
} from '@stopfolio/core/records/recordTypes';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { i18n } from '../../i18n/i18n';
import { CancelledBadge } from './CancelledBadge';
import { getCardIcon, getCardTone } from './cardIcons';
import type { IconGlyph } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';

const ICONS: Record<Exclude<RecordType, 'card'>, IconGlyph> = {
  trip: Route,
  stop: MapPin,
  document: FileText,
  expense: Wallet,
  traveler: User,
  settlementPayment: Wallet,
  fixedRate: ArrowLeftRight,
  packingItem: Luggage,
  photo: Images,
  emergencyInfo: HeartPulse,
  conflict: ArrowLeftRight,
};

export interface RecordRowProps extends Partial<ListRowProps> {
  record: AnyRecord;
}

export function getRecordTitle({ type, data }: AnyRecord): string {
  return getDeclaration(type).getTitle(data) || i18n.t(`recordTypes.${type}`);
}

/** A row for a record of any type. */
export function RecordRow({ record, ...rowProps }: RecordRowProps): ReactNode {
  const title = getRecordTitle(record);
  if (record.type !== 'card') {
    return <ListRow icon={ICONS[record.type]} title={title} {...rowProps} />;
  }
  const { data } = record;
  return (
    <ListRow icon={getCardIcon(data)} tone={getCardTone(data)} title={title} {...rowProps}>
      <CancelledBadge card={data} />
      {rowProps.children}
    </ListRow>
  );
}
