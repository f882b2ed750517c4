import { buildDirectionsUrl, buildPhoneUrl, hasLocation } from '@stopfolio/core/cards/contactUrls';
import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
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
import { PlainFieldValue } from '../../records/PlainFieldValue';
import { ConflictNotice } from '../../trash/ConflictNotice';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { CardTicket } from './CardTicket';
import { DriverView } from './DriverView';

/** Longer notes, such as a pasted email, go below the attachments and the address. */
const MAX_LEADING_NOTES_LENGTH = 300;

export interface CardViewProps {
  card: Card;
}

/** Everything on a card, read-only. */
export function CardView({ card }: CardViewProps): ReactNode {
  const { data } = card;
  const detailFields = listFilledFields('card', data, 'address', 'localScript', 'contact');
  const noteFields = listFilledFields('card', data, 'notes');
  const hasLongNotes = data.notes.length > MAX_LEADING_NOTES_LENGTH;
  const notesPanel = noteFields.length > 0 && (
    <Panel>
      {noteFields.map(field => (
        <PlainFieldValue key={field.name} type="card" data={data} field={field} variant="body" />
      ))}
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
      {(detailFields.length > 0 || hasLocation(data)) && (
        <Panel>
          {detailFields.map(field => (
            <PlainFieldValue key={field.name} type="card" data={data} field={field} />
          ))}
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
