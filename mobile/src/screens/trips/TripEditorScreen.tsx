import type { Trip } from '@stopfolio/core/records/recordTypes';
import { saveTrip, validateTripInput, type TripInput } from '@stopfolio/core/trips/saveTrip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/CurrencyField';
import { DateRangeField } from '../../components/DateField';
import { EditorScreen } from '../../components/EditorScreen';
import { Panel } from '../../components/Panel';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { TextField } from '../../components/TextField';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useOpenedRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useCoverPhotoId } from '../../features/trips/useCoverPhotoId';
import { CoverPhotoField } from '../../features/media/CoverPhotoField';
import { useHomeCurrency } from '../../features/settings/useHomeCurrency';
import { ConflictNotice } from '../../features/trash/ConflictNotice';
import { useDateChangeQuestion } from '../../features/trips/useDateChangeQuestion';

export interface TripEditorScreenProps {
  tripId?: string;
}

export function TripEditorScreen({ tripId }: TripEditorScreenProps): ReactNode {
  const trip = useOpenedRecord('trip', tripId);
  return tripId && !trip ? (
    <RecordPlaceholder isMissing={trip === null} />
  ) : (
    <TripForm trip={trip ?? null} />
  );
}

function TripForm({ trip }: { trip: Trip | null }): ReactNode {
  const { t } = useTranslation(['trips', 'fields']);
  const navigation = useAppNavigation();
  const { store, adapters } = useServices();
  const storedCoverId = useCoverPhotoId(trip);
  const defaultCurrency = useHomeCurrency();
  const { questionSheet, askForShiftDayCount } = useDateChangeQuestion();
  const {
    name = '',
    startDate = null,
    endDate = null,
    homeCurrency = defaultCurrency,
    coverPhotoId = null,
  } = trip?.data ?? {};
  const form = useEditorForm<TripInput, Trip>({
    draftKey: `trip:${trip?.id ?? 'new'}`,
    initialValues: { name, startDate, endDate, homeCurrency, coverPhotoId, importedCover: null },
    base: trip,
    errorNamespace: 'trips',
    async save(values, base) {
      const shiftDayCount = trip ? await askForShiftDayCount(trip, validateTripInput(values)) : 0;
      return shiftDayCount === null ? null : saveTrip(store, values, base, shiftDayCount);
    },
    onSaved(savedTrip) {
      if (trip) {
        navigation.goBack();
      } else {
        void adapters.requestPersistentStorage();
        navigation.replace('TripDetail', { tripId: savedTrip.id });
      }
    },
  });
  const { values } = form;
  const range =
    values.startDate && values.endDate
      ? { startDate: values.startDate, endDate: values.endDate }
      : null;
  return (
    <EditorScreen title={t(trip ? 'editor.editTitle' : 'editor.newTitle')} form={form}>
      {trip && <ConflictNotice recordId={trip.id} />}
      <Panel>
        <TextField
          label={t('fields:trip.name')}
          placeholder={t('editor.namePlaceholder')}
          autoFocus={!trip}
          {...form.bindField('name')}
        />
        <DateRangeField
          label={t('editor.dates')}
          value={range}
          error={form.bindField('startDate').error ?? form.bindField('endDate').error}
          onChange={form.setValues}
        />
        <CurrencyField
          label={t('fields:trip.homeCurrency')}
          help={t('editor.homeCurrencyHelp')}
          {...form.bindField('homeCurrency')}
        />
      </Panel>
      <CoverPhotoField
        mediaId={values.coverPhotoId === coverPhotoId ? storedCoverId : values.coverPhotoId}
        onChange={image =>
          form.setValues({ coverPhotoId: image?.mediaId ?? null, importedCover: image })
        }
      />
      {questionSheet}
    </EditorScreen>
  );
}
