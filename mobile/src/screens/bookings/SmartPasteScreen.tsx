import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/EditorScreen';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { useOpenedRecord } from '../../hooks/useStoreQuery';
import { useStops } from '../../features/stops/useStops';
import { PasteField } from '../../features/bookings/PasteField';
import { ProposalReview } from '../../features/bookings/ProposalReview';
import { useSmartPasteForm } from '../../features/bookings/useSmartPasteForm';

export interface SmartPasteScreenProps {
  tripId: string;
}

export function SmartPasteScreen({ tripId }: SmartPasteScreenProps): ReactNode {
  const trip = useOpenedRecord('trip', tripId);
  const stops = useStops(tripId);
  return trip && stops ? (
    <SmartPaste trip={trip} stops={stops} />
  ) : (
    <RecordPlaceholder isMissing={trip === null} />
  );
}

function SmartPaste({ trip, stops }: { trip: Trip; stops: Stop[] }): ReactNode {
  const { t } = useTranslation('bookings');
  const { form, hasFailedSave, questionSheet } = useSmartPasteForm(trip, stops);
  const count = form.values.proposals.length;
  return (
    <EditorScreen
      title={t('title')}
      subtitle={trip.data.name}
      form={form}
      saveLabel={count > 0 ? t('save', { count }) : t('extract')}>
      {count > 0 ? (
        <ProposalReview
          trip={trip}
          stops={stops}
          values={form.values}
          showsErrors={hasFailedSave}
          onChange={form.setValues}
        />
      ) : (
        <PasteField {...form.bindField('text')} />
      )}
      {questionSheet}
    </EditorScreen>
  );
}
