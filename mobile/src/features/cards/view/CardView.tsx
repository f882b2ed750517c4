import {
  buildDirectionsUrl,
  buildEmailUrl,
  buildPhoneUrl,
  hasLocation,
} from '@stopfolio/core/cards/contactUrls';
import type { Card } from '@stopfolio/core/records/recordTypes';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { SheetAction } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { ScrollContent } from '../../../components/ScrollContent';
import { sizes, spacing } from '../../../theme/tokens';
import { FlightStatusPanel } from '../../flights/FlightStatusPanel';
import { CardMap } from '../../maps/CardMap';
import { AttachmentList } from '../../media/AttachmentList';
import { ConflictNotice } from '../../trash/ConflictNotice';
import { useOpenUrl } from '../useOpenUrl';
import { CardTicket } from './CardTicket';
import { DriverView } from './DriverView';
import { LabeledValue } from './LabeledValue';

/** Longer notes, such as a pasted email, go below the attachments and the address. */
const MAX_LEADING_NOTES_LENGTH = 300;

export interface CardViewProps {
  card: Card;
}

/** Everything on a card, read-only. */
export function CardView({ card }: CardViewProps): ReactNode {
  const { t } = useTranslation('cards');
  const { data } = card;
  const hasDetails = hasLocation(data) || Boolean(data.localName || data.phone || data.email);
  const hasLongNotes = data.notes.length > MAX_LEADING_NOTES_LENGTH;
  const notesPanel = data.notes.trim() !== '' && (
    <Panel>
      <LabeledValue variant="body" label={t('fields.notes')} value={data.notes} />
    </Panel>
  );
  return (
    <ScrollContent>
      <ConflictNotice recordId={card.id} />
      <CardTicket card={data} />
      <CardActions card={card} />
      {data.type === 'flight' && <FlightStatusPanel flight={data} />}
      {!hasLongNotes && notesPanel}
      <AttachmentList attachments={data.attachments} />
      {hasDetails && (
        <Panel>
          <LabeledValue
            label={t('fields.address')}
            value={data.address}
            copyLabel={t('view.copy.address')}
          />
          <LabeledValue label={t('fields.localName')} value={data.localName} />
          <LabeledValue
            label={t('fields.localAddress')}
            value={data.localAddress}
            copyLabel={t('view.copy.localAddress')}
          />
          <LabeledValue
            variant="code"
            label={t('fields.phone')}
            value={data.phone}
            url={buildPhoneUrl(data.phone)}
            copyLabel={t('view.copy.phone')}
          />
          <LabeledValue
            label={t('fields.email')}
            value={data.email}
            url={buildEmailUrl(data.email)}
            copyLabel={t('view.copy.email')}
          />
          <CardMap card={card} />
        </Panel>
      )}
      {hasLongNotes && notesPanel}
    </ScrollContent>
  );
}

function CardActions({ card }: CardViewProps): ReactNode {
  const { t } = useTranslation('cards');
  const openUrl = useOpenUrl();
  const [isDriverViewOpen, setIsDriverViewOpen] = useState(false);
  const { data } = card;
  const phoneUrl = buildPhoneUrl(data.phone);
  const directionsUrl = buildDirectionsUrl(data, Platform.OS);
  const hasDestination = hasLocation(data) || Boolean(data.localName);
  if (!phoneUrl && !directionsUrl && !hasDestination) {
    return null;
  }
  return (
    <>
      <Row wraps align="stretch">
        {directionsUrl ? (
          <ActionTile
            icon={Navigation}
            label={
              hasLocation(data)
                ? t('view.directions')
                : t('view.directionsTo', { name: data.originCode || data.origin })
            }
            onPress={() => openUrl(directionsUrl)}
          />
        ) : null}
        {phoneUrl ? (
          <ActionTile icon={Phone} label={t('view.call')} onPress={() => openUrl(phoneUrl)} />
        ) : null}
        {hasDestination && (
          <ActionTile
            icon={CarTaxiFront}
            label={t('view.showToDriver')}
            onPress={() => setIsDriverViewOpen(true)}
          />
        )}
      </Row>
      {isDriverViewOpen && <DriverView card={card} onClose={() => setIsDriverViewOpen(false)} />}
    </>
  );
}

function ActionTile({ icon, label, onPress }: SheetAction): ReactNode {
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <Icon glyph={icon} size="icon" />
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: sizes.thumbnail,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
