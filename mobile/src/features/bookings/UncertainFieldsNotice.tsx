import type { BookingField } from '@stopfolio/core/extraction/bookings/Booking';
import type { CardProposal } from '@stopfolio/core/extraction/bookings/proposeCards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useCardFormatters } from '../cards/useCardFormatters';

export function UncertainFieldsNotice({ proposal }: { proposal: CardProposal }): ReactNode {
  const { t } = useTranslation(['cards', 'bookings']);
  const { getEndpointLabel } = useCardFormatters();

  function getFieldLabel(field: BookingField): string {
    const endpoint = getEndpointLabel(proposal.form, field.startsWith('start') ? 'start' : 'end');
    switch (field) {
      case 'startDate':
      case 'endDate':
        return t('fields.endpointDate', { endpoint });
      case 'startTime':
      case 'endTime':
        return t('fields.endpointTime', { endpoint });
      case 'originCode':
        return t('fields.origin');
      case 'destinationCode':
        return t('fields.destination');
      default:
        return t(`fields.${field}`);
    }
  }

  const fields = proposal.uncertainFields.map(getFieldLabel).join(', ');
  return fields ? <Notice tone="warning" message={t('bookings:uncertain', { fields })} /> : null;
}
