import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import { findUniqueTimeZone } from '@stopfolio/core/foundation/regions/regions';
import { createStopInput, renameStop, saveStop } from '@stopfolio/core/trips/saveStop';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryField } from '../../components/CountryField';
import { DateField } from '../../components/DateField';
import { EditorScreen } from '../../components/EditorScreen';
import { FieldRow } from '../../components/FieldRow';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { TextField } from '../../components/TextField';
import { TimeZoneField } from '../../components/TimeZoneField';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeleteWithUndo } from '../../features/trash/useDeleteWithUndo';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useQuestion } from '../../components/Question';
import { useOpenedRecord, useRecords } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { PlaceSuggestions } from '../../features/maps/PlaceSuggestions';
import { ConflictNotice } from '../../features/trash/ConflictNotice';
import { AffectedRecordList } from '../../features/trips/AffectedRecordList';

export interface StopEditorScreenProps {
  tripId: string;
  stopId?: string;
}

export function StopEditorScreen({ tripId, stopId }: StopEditorScreenProps): ReactNode {
  const trip = useOpenedRecord('trip', tripId);
  const stop = useOpenedRecord('stop', stopId);
  const stops = useRecords('stop', tripId);
  if (!trip || !stops || (stopId && !stop)) {
    return <RecordPlaceholder isMissing={trip === null || (Boolean(stopId) && stop === null)} />;
  }
  return <StopForm trip={trip} stops={stops} stop={stop ?? null} />;
}

function StopForm({
  trip,
  stops,
  stop,
}: {
  trip: Trip;
  stops: Stop[];
  stop: Stop | null;
}): ReactNode {
  const { t } = useTranslation(['trips', 'fields']);
  const navigation = useAppNavigation();
  const { store } = useServices();
  const { formatDateRange } = useFormatters();
  const form = useEditorForm({
    draftKey: `stop:${stop?.id ?? trip.id}`,
    initialValues: createStopInput(trip, stops, stop),
    base: stop,
    errorNamespace: 'trips',
    save: (values, base) => saveStop(store, trip, values, base),
    onSaved: () => navigation.goBack(),
  });
  const { values } = form;
  const [isNameEdited, setIsNameEdited] = useState(false);
  return (
    <EditorScreen
      title={t(stop ? 'stops.editTitle' : 'stops.newTitle')}
      subtitle={t('stops.tripDates', {
        dates: formatDateRange(trip.data.startDate, trip.data.endDate, 'short'),
      })}
      form={form}>
      {stop && <ConflictNotice recordId={stop.id} />}
      <Panel>
        <TextField
          label={t('fields:stop.name')}
          placeholder={t('stops.namePlaceholder')}
          autoFocus={!stop}
          {...form.bindField('name')}
          onChange={name => {
            setIsNameEdited(true);
            form.setValues(renameStop(values, name));
          }}
        />
        {(isNameEdited || values.lat === null) && (
          <PlaceSuggestions
            query={values.name}
            onSelect={({ name, lat, lon, timeZone, countryCode }) => {
              setIsNameEdited(false);
              form.setValues({ name, lat, lon, timeZone, countryCode });
            }}
          />
        )}
        <FieldRow>
          <DateField
            label={t('fields:stop.arrive')}
            highlightedRange={trip.data}
            {...form.bindField('arrive')}
          />
          <DateField
            label={t('fields:stop.depart')}
            highlightedRange={{ ...trip.data, startDate: values.arrive ?? trip.data.startDate }}
            {...form.bindField('depart')}
          />
        </FieldRow>
      </Panel>
      <Panel>
        <CountryField
          label={t('fields:stop.countryCode')}
          {...form.bindField('countryCode')}
          onChange={countryCode =>
            countryCode !== values.countryCode &&
            form.setValues({
              countryCode,
              timeZone: findUniqueTimeZone(countryCode),
              lat: null,
              lon: null,
            })
          }
          onClear={() => form.setValues({ countryCode: null })}
        />
        <TimeZoneField
          label={t('fields:stop.timeZone')}
          help={t('stops.timeZoneHelp')}
          countryCode={values.countryCode}
          {...form.bindField('timeZone')}
          onClear={() => form.setValues({ timeZone: null })}
        />
      </Panel>
      {stop && (
        <DeleteStopButton
          stop={stop}
          onDeleted={() => {
            form.discardChanges();
            navigation.goBack();
          }}
        />
      )}
    </EditorScreen>
  );
}

function DeleteStopButton({ stop, onDeleted }: { stop: Stop; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation('trips');
  const cards = useRecords('card', stop.data.tripId)?.filter(card => card.data.stopId === stop.id);
  const { questionSheet, askQuestion } = useQuestion();
  const deleteWithUndo = useDeleteWithUndo();
  if (!cards) {
    return null;
  }
  const deleteStop = async (): Promise<void> => {
    const isConfirmed =
      cards.length === 0 ||
      (await askQuestion({
        title: t('stops.deleteTitle', { name: stop.data.name }),
        message: t('stops.deleteMessage', { count: cards.length }),
        details: <AffectedRecordList records={cards} />,
        choices: [{ value: 'delete', label: t('stops.delete'), variant: 'danger' }],
      }));
    if (isConfirmed) {
      await deleteWithUndo(stop, onDeleted);
    }
  };
  return (
    <>
      <PillButton variant="danger" icon={Trash} label={t('stops.delete')} onPress={deleteStop} />
      {questionSheet}
    </>
  );
}
