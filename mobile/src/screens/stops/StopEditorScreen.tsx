import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import type { PlaceDirectory } from '@stopfolio/core/cities/PlaceDirectory';
import type { PlaceDetails } from '@stopfolio/core/cities/selectPlace';
import { createStopInput, saveStop, validateStopInput } from '@stopfolio/core/trips/saveStop';
import { findReorderedRoute, listOverlappingStops } from '@stopfolio/core/trips/stopOrder';
import { changeStopCountry, renameStopPlace } from '@stopfolio/core/trips/stopPlaces';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryField } from '../../components/CountryField';
import { DateField } from '../../components/DateField';
import { EditorScreen } from '../../components/EditorScreen';
import { FieldRow } from '../../components/FieldRow';
import { Notice } from '../../components/Notice';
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
import { usePlaceDirectory } from '../../hooks/usePlaceDirectory';
import { useItinerary } from '../../features/cards/useItinerary';
import { AffectedRecordList } from '../../features/records/AffectedRecordList';
import { useRouteQuestion } from '../../features/stops/useRouteQuestion';

export interface StopEditorScreenProps {
  tripId: string;
  stopId?: string;
}

export function StopEditorScreen({ tripId, stopId }: StopEditorScreenProps): ReactNode {
  const trip = useOpenedRecord('trip', tripId);
  const stop = useOpenedRecord('stop', stopId);
  const stops = useRecords('stop', tripId);
  const places = usePlaceDirectory();
  if (!trip || !stops || !places || (stopId && !stop)) {
    return <RecordPlaceholder isMissing={trip === null || (Boolean(stopId) && stop === null)} />;
  }
  return <StopForm trip={trip} stops={stops} stop={stop ?? null} places={places} />;
}

interface StopFormProps {
  trip: Trip;
  stops: Stop[];
  stop: Stop | null;
  places: PlaceDirectory;
}

function StopForm({ trip, stops, stop, places }: StopFormProps): ReactNode {
  const { t } = useTranslation(['trips', 'fields']);
  const navigation = useAppNavigation();
  const { store } = useServices();
  const { formatDateRange } = useFormatters();
  const { questionSheet, confirmRoute } = useRouteQuestion();
  const form = useEditorForm({
    draftKey: `stop:${stop?.id ?? trip.id}`,
    initialValues: createStopInput(trip, stops, stop),
    base: stop,
    errorNamespace: 'trips',
    async save(values, base) {
      const dates = validateStopInput(values, trip.data);
      const route = stop && findReorderedRoute(stops, stop.id, dates);
      const isConfirmed = !route || (await confirmRoute('newOrder', route));
      return isConfirmed ? saveStop(store, trip, values, base) : null;
    },
    onSaved: () => navigation.goBack(),
  });
  const { values } = form;
  const otherStops = stops.filter(({ id }) => id !== stop?.id);
  const { arrive, depart } = values;
  const overlappingStops =
    arrive && depart ? listOverlappingStops({ arrive, depart }, otherStops) : [];
  // Each keystroke is compared with the place as it was before the typing began.
  const [placeBeforeTyping, setPlaceBeforeTyping] = useState<PlaceDetails | null>(null);

  function setPlace(details: Partial<PlaceDetails>): void {
    setPlaceBeforeTyping(null);
    form.setValues(details);
  }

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
            const place = placeBeforeTyping ?? values;
            setPlaceBeforeTyping(place);
            form.setValues(renameStopPlace(place, name, otherStops, places));
          }}
        />
        {(placeBeforeTyping || values.lat === null) && (
          <PlaceSuggestions
            query={values.name}
            onSelect={({ name, lat, lon, timeZone, countryCode }) =>
              setPlace({ name, lat, lon, timeZone, countryCode })
            }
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
        {overlappingStops.length > 0 && (
          <Notice
            tone="warning"
            message={t('stops.overlap', {
              names: overlappingStops.map(({ data }) => data.name).join(', '),
            })}
          />
        )}
      </Panel>
      <Panel>
        <CountryField
          label={t('fields:stop.countryCode')}
          {...form.bindField('countryCode')}
          onChange={countryCode =>
            countryCode !== values.countryCode &&
            setPlace(changeStopCountry(values, countryCode, otherStops, places))
          }
          onClear={() => setPlace({ countryCode: null })}
        />
        <TimeZoneField
          label={t('fields:stop.timeZone')}
          help={t('stops.timeZoneHelp')}
          countryCode={values.countryCode}
          {...form.bindField('timeZone')}
          onChange={timeZone => setPlace({ timeZone })}
          onClear={() => setPlace({ timeZone: null })}
        />
      </Panel>
      {stop && (
        <DeleteStopButton
          trip={trip}
          stop={stop}
          onDeleted={() => {
            form.discardChanges();
            navigation.goBack();
          }}
        />
      )}
      {questionSheet}
    </EditorScreen>
  );
}

interface DeleteStopButtonProps {
  trip: Trip;
  stop: Stop;
  onDeleted: () => void;
}

function DeleteStopButton({ trip, stop, onDeleted }: DeleteStopButtonProps): ReactNode {
  const { t } = useTranslation('trips');
  const cards = useItinerary(trip)?.cards.filter(card => card.data.stopId === stop.id);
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
