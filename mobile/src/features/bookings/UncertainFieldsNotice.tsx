import type { BookingField } from '@stopfolio/core/extraction/bookings/Booking';
import type { CardProposal } from '@stopfolio/core/extraction/bookings/proposeCards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useCardFormatters } from '../cards/useCardFormatters';

export function UncertainFieldsNotice({ proposal }: { proposal: CardProposal }): ReactNode {
  const { t } = useTranslation(['bookings', 'fields']);
  const { getEndpointLabel } = useCardFormatters();

  function getFieldLabel(field: BookingField): string {
    const endpoint = getEndpointLabel(proposal.form, field.startsWith('start') ? 'start' : 'end');
    switch (field) {
      case 'startDate':
      case 'endDate':
        return t('fields:card.endpointDate', { endpoint });
      case 'startTime':
      case 'endTime':
        return t('fields:card.endpointTime', { endpoint });
      case 'originCode':
        return t('fields:card.origin');
      case 'destinationCode':
        return t('fields:card.destination');
      default:
        return t(`fields:card.${field}`);
    }
  }

  const fields = proposal.uncertainFields.map(getFieldLabel).join(', ');
  return fields ? <Notice tone="warning" message={t('uncertain', { fields })} /> : null;
}
