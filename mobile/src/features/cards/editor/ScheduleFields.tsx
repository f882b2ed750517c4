import { isFieldVisible, LOCATION_FIELDS } from '@stopfolio/core/cards/cardFields';
import {
  AUTOMATIC_STOP_ID,
  changeStartDate,
  resolveSchedule,
} from '@stopfolio/core/cards/cardForm';
import type { CardSchedule } from '@stopfolio/core/cards/schedule/deriveSchedules';
import type { PlaceDirectory } from '@stopfolio/core/cities/PlaceDirectory';
import {
  getDurationMinutes,
  hasRoute,
  hasTwoPlaces,
  listEndsWithoutZone,
  type CardEndpoint,
} from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import { getDatePart } from '@stopfolio/core/foundation/time/localDateTimes';
import type { DateRange } from '@stopfolio/core/foundation/time/calendarDates';
import { useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { FieldRow } from '../../../components/FieldRow';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { SelectField } from '../../../components/SelectField';
import { TimeField } from '../../../components/TimeField';
import { TimeZoneField } from '../../../components/TimeZoneField';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlaceDirectory } from '../../../hooks/usePlaceDirectory';
import { useCardFormatters } from '../useCardFormatters';
import type { CardFormProps } from './CardFormProps';
import { LocationField } from './LocationField';
import { TripCardsContext } from './TripCardsProvider';

export interface ScheduleFieldsProps extends CardFormProps {
  range: DateRange;
  stops: Stop[];
}

/** Where and when. A value that the form leaves automatic is shown as it is derived. */
export function ScheduleFields({ range, stops, ...formProps }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const { formatDateRange } = useFormatters();
  const places = usePlaceDirectory();
  const tripCards = useContext(TripCardsContext);
  const { values } = formProps;
  // It derives the whole trip's schedule.
  const schedule = useMemo(
    () => places && resolveSchedule(values, stops, { ...tripCards, places }),
    [values, stops, tripCards, places],
  );
  if (!places || !schedule) {
    return <LoadingState />;
  }
  const endpointProps = { ...formProps, range, schedule, places };
  const stopField = stops.length > 0 && (
    <SelectField
      label={t('fields:card.stopId')}
      placeholder={t('editor.noStop')}
      options={[
        ...(formProps.values.stopId === AUTOMATIC_STOP_ID
          ? []
          : [{ value: AUTOMATIC_STOP_ID, label: t('editor.automaticStop') }]),
        ...stops.map(({ id, data }) => ({
          value: id,
          label: data.name,
          caption: formatDateRange(data.arrive, data.depart, 'short'),
        })),
      ]}
      value={schedule.stopId}
      onChange={stopId => formProps.onChange({ stopId })}
      onClear={() => formProps.onChange({ stopId: null })}
    />
  );

  if (hasTwoPlaces(formProps.values)) {
    return (
      <>
        <Panel>
          <EndpointFields endpoint="start" {...endpointProps} />
          <EndpointTimeZoneField endpoint="start" {...endpointProps} />
        </Panel>
        <Panel>
          <EndpointFields endpoint="end" {...endpointProps} />
          <EndpointTimeZoneField endpoint="end" {...endpointProps} />
          <DurationNotice schedule={schedule} />
          {stopField}
        </Panel>
      </>
    );
  }
  return (
    <Panel>
      <EndpointFields endpoint="start" {...endpointProps} />
      <EndpointFields endpoint="end" {...endpointProps} />
      <FieldRow>
        {stopField}
        {isFieldVisible(formProps.values, 'startTimeZone') && (
          <EndpointTimeZoneField endpoint="start" {...endpointProps} />
        )}
      </FieldRow>
    </Panel>
  );
}

interface EndpointProps extends CardFormProps {
  endpoint: CardEndpoint;
  range: DateRange;
  schedule: CardSchedule;
  places: PlaceDirectory;
}

function EndpointFields({ endpoint, range, schedule, ...formProps }: EndpointProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const { getEndpointLabel, formatDayOffset } = useCardFormatters();
  const { values, onChange, getError } = formProps;
  const dateField = `${endpoint}Date` as const;
  const timeField = `${endpoint}Time` as const;
  const labelValues = { endpoint: getEndpointLabel(values, endpoint) };
  const hasPlainLabels = endpoint === 'start' && !hasRoute(values) && values.type !== 'hotel';
  const hasDate = isFieldVisible(values, dateField);
  const hasTime = isFieldVisible(values, timeField);
  return (
    <>
      {isFieldVisible(values, LOCATION_FIELDS[endpoint]) && (
        <LocationField endpoint={endpoint} {...formProps} />
      )}
      {(hasDate || hasTime) && (
        <FieldRow>
          {hasDate && (
            <DateField
              label={
                hasPlainLabels
                  ? t('fields:card.dayDate')
                  : t('fields:card.endpointDate', labelValues)
              }
              highlightedRange={
                endpoint === 'end'
                  ? { ...range, startDate: values.startDate ?? range.startDate }
                  : range
              }
              value={getDatePart(schedule[`${endpoint}At`])}
              error={getError(dateField)}
              onChange={date =>
                onChange(endpoint === 'start' ? changeStartDate(values, date) : { endDate: date })
              }
              onClear={() => onChange({ [dateField]: null, [timeField]: null })}
            />
          )}
          {hasTime && (
            <TimeField
              label={
                hasPlainLabels ? t('fields:card.time') : t('fields:card.endpointTime', labelValues)
              }
              help={hasDate ? undefined : formatDayOffset(schedule)}
              value={values[timeField]}
              onChange={time => onChange({ [timeField]: time })}
              onClear={() => onChange({ [timeField]: null })}
            />
          )}
        </FieldRow>
      )}
    </>
  );
}

function EndpointTimeZoneField({ endpoint, schedule, values, onChange }: EndpointProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const { getEndpointLabel } = useCardFormatters();
  const field = `${endpoint}TimeZone` as const;
  return (
    <TimeZoneField
      label={
        hasTwoPlaces(values)
          ? t('fields:card.endpointTimeZone', { endpoint: getEndpointLabel(values, endpoint) })
          : t('fields:card.timeZone')
      }
      value={schedule[field]}
      placeName={values[field] ? null : schedule[`${endpoint}ZoneName`]}
      onChange={timeZone => onChange({ [field]: timeZone })}
      onClear={values[field] ? () => onChange({ [field]: null }) : undefined}
    />
  );
}

/** Lets the user compare the result with the ticket before saving. */
function DurationNotice({ schedule }: { schedule: CardSchedule }): ReactNode {
  const { t } = useTranslation('cards');
  const { formatDuration, formatDayOffset } = useCardFormatters();
  const durationMinutes = getDurationMinutes(schedule) ?? 0;
  const [endWithoutZone] = listEndsWithoutZone(schedule);
  if (endWithoutZone) {
    return <Notice tone="warning" message={t(`editor.unknownZone.${endWithoutZone}`)} />;
  }
  return durationMinutes > 0 ? (
    <Notice
      tone="accent"
      message={joinCaptionParts(formatDuration(durationMinutes), formatDayOffset(schedule))}
    />
  ) : (
    <Notice message={t('editor.timeZoneHelp')} />
  );
}
