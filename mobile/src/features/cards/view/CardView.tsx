import { buildDirectionsUrl, buildPhoneUrl, hasLocation } from '@stopfolio/core/cards/contactUrls';
import { applyFlightStatus } from '@stopfolio/core/flights/lastFlightStatus';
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
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { ScrollContent } from '../../../components/ScrollContent';
import { getFieldLabel } from '../../../i18n/getFieldLabel';
import { sizes, spacing } from '../../../theme/tokens';
import { CardExpenseButton } from '../../budget/CardExpenseButton';
import { FlightStatusPanel } from '../../flights/FlightStatusPanel';
import { useFlightStatusFinder } from '../../flights/useFlightStatusFinder';
import { CardMap } from '../../maps/CardMap';
import { AttachmentList } from '../../media/AttachmentList';
import { PlainFieldValue } from '../../records/PlainFieldValue';
import { ConflictNotice } from '../../trash/ConflictNotice';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { ShowTicketButton } from '../ticket/ShowTicketButton';
import { BookingTerms } from './BookingTerms';
import { CardTicket } from './CardTicket';
import { DriverView } from './DriverView';

export interface CardViewProps {
  card: Card;
}

/** Everything on a card, read-only. */
export function CardView({ card }: CardViewProps): ReactNode {
  const { t } = useTranslation('cards');
  const { data } = card;
  const status = useFlightStatusFinder()(data);
  const detailFields = listFilledFields('card', data, 'address', 'localScript', 'contact');
  const noteFields = listFilledFields('card', data, 'notes');
  return (
    <ScrollContent>
      <ConflictNotice recordId={card.id} />
      {data.cancelled ? (
        <Notice message={t('cancellation.notice')} />
      ) : (
        <ShowTicketButton card={card} />
      )}
      <CardTicket card={applyFlightStatus(card, status)} />
      <CardActions card={card} />
      {data.type === 'flight' && !data.cancelled && <FlightStatusPanel flight={data} />}
      <AttachmentList attachments={data.attachments} />
      {(detailFields.length > 0 || hasLocation(data)) && (
        <Panel>
          {detailFields.map(field => (
            <PlainFieldValue key={field.name} type="card" data={data} field={field} />
          ))}
          <CardMap card={card} />
        </Panel>
      )}
      <BookingTerms card={data} priceAction={<CardExpenseButton card={card} />} />
      {noteFields.length > 0 && (
        <Panel>
          {noteFields.map(({ name, value }) => (
            <Column key={name} gap="xxs">
              <AppText variant="help">{getFieldLabel('card', name, data)}</AppText>
              <LinkedText text={value} />
            </Column>
          ))}
        </Panel>
      )}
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
