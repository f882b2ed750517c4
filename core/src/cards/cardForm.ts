import type { PlaceSource } from '../cities/PlaceDirectory';
import { DERIVED_CARD_FIELDS } from '../records/cardDeclaration';
import { isTextKind, type TextKind } from '../records/fields/Field';
import type { FieldName } from '../records/fields/fieldTables';
import { listFields } from '../records/fields/listFields';
import type { Stop } from '../records/recordTypes';
import { addCalendarDays, countDaysBetween } from '../foundation/time/calendarDates';
import { getDatePart, getTimePart, joinDateAndTime } from '../foundation/time/localDateTimes';
import { getPinAfterEdit } from './cardPin';
import { hasTwoPlaces, type CardData } from './cardTimes';
import {
  findFirstEndAt,
  hasProvisionalEnd,
  readChoices,
  type CardChoices,
} from './schedule/cardChoices';
import { deriveSchedules, type CardSchedule } from './schedule/deriveSchedules';

/** The `stopId` of a form whose stop is derived. */
export const AUTOMATIC_STOP_ID = 'automatic';

/**
 * The editor's values. Dates and times are separate text, so no time zone is involved in combining
 * them. A null zone is derived, and a null `endDate` follows `endTime`.
 */
export interface CardForm extends Omit<
  CardData,
  | 'tripId'
  | 'dayDate'
  | 'startAt'
  | 'endAt'
  | 'provisionalEndAt'
  | 'chosenFields'
  | 'lat'
  | 'lon'
  | 'isPinChosen'
> {
  startDate: string | null;
  startTime: string | null;
  endDate: string | null;
  endTime: string | null;
}

/** What a form's schedule depends on besides the form and the stops. */
export interface FormContext {
  places: PlaceSource;
  /** The trip's other cards, as stored. */
  otherCards?: CardData[];
  /** The card that is being edited or duplicated. */
  source?: CardData;
}

export type StoredSchedule = CardChoices &
  Pick<CardData, 'dayDate' | 'startAt' | 'endAt' | 'provisionalEndAt'>;

const NO_PLACES: PlaceSource = { listCandidates: () => [] };

const EMPTY_TEXTS = Object.fromEntries(
  listFields('card')
    .filter(({ kind }) => isTextKind(kind))
    .map(({ name }) => [name, '']),
) as Record<FieldName<'card', { kind: TextKind }>, string>;

const EMPTY_FORM: CardForm = {
  ...EMPTY_TEXTS,
  type: 'hotel',
  attachments: [],
  stopId: AUTOMATIC_STOP_ID,
  startDate: null,
  startTime: null,
  startTimeZone: null,
  endDate: null,
  endTime: null,
  endTimeZone: null,
  transportMode: null,
  travelers: [],
  price: null,
  priceCurrency: null,
  cancelBy: null,
  cancelled: false,
};

/** The form of a stored card: its choices, with everything else left automatic. */
export function createCardForm(card: Partial<CardData>, stops: Stop[]): CardForm {
  const startAt = card.startAt ?? card.dayDate ?? null;
  const endAt = card.endAt ?? null;
  const { chosenFields, stopId, ...zones } = readChoices(card, stops);
  const form: CardForm = {
    ...EMPTY_FORM,
    ...Object.fromEntries(
      Object.entries(card).filter(([field, value]) => field in EMPTY_FORM && value !== undefined),
    ),
    ...zones,
    stopId: chosenFields.includes('stopId') ? stopId : AUTOMATIC_STOP_ID,
    startDate: getDatePart(startAt),
    startTime: getTimePart(startAt),
    endDate: getDatePart(endAt),
    endTime: getTimePart(endAt),
  };
  // Within one place, no zone can change the date that follows from the two times.
  const followsFromTimes =
    !hasTwoPlaces(form) && endAt === readFormSchedule({ ...form, endDate: null }).endAt;
  return hasProvisionalEnd(card) || followsFromTimes ? { ...form, endDate: null } : form;
}

/** A picked end date moves with the start, except a stay's or a rental's while it is still ahead. */
export function changeStartDate(form: CardForm, startDate: string): Partial<CardForm> {
  const isPeriod = form.type === 'hotel' || form.transportMode === 'car';
  if (!form.startDate || !form.endDate || (isPeriod && startDate < form.endDate)) {
    return { startDate };
  }
  const dayCount = countDaysBetween(form.startDate, startDate);
  return { startDate, endDate: addCalendarDays(form.endDate, dayCount) };
}

/** The form's schedule as readers of the saved card will see it. */
export function resolveSchedule(
  form: CardForm,
  stops: Stop[],
  { places, otherCards = [], source }: FormContext = { places: NO_PLACES },
): CardSchedule {
  const card = { ...form, ...readFormSchedule(form), ...getPinAfterEdit(source, form.address) };
  return deriveSchedules([card, ...otherCards], stops, places, 1)[0] as CardSchedule;
}

/** The form's dates, times and choices, without anything that can be derived. */
export function readFormSchedule(form: CardForm, places = NO_PLACES): StoredSchedule {
  const { startDate, endDate, endTime } = form;
  const getChosenZone = (timeZone: string | null, code: string): string | null =>
    code && places.listCandidates('code', code)[0]?.timeZone === timeZone ? null : timeZone;
  const choices = {
    stopId: form.stopId === AUTOMATIC_STOP_ID ? null : form.stopId,
    startTimeZone: getChosenZone(form.startTimeZone, form.originCode),
    endTimeZone: getChosenZone(form.endTimeZone, form.destinationCode),
  };
  const start = {
    dayDate: startDate ?? endDate,
    startAt: joinDateAndTime(startDate, form.startTime),
  };
  const provisionalEndAt =
    startDate && endTime && !endDate && form.type !== 'hotel'
      ? findFirstEndAt({ ...start, endAt: joinDateAndTime(startDate, endTime) })
      : null;
  return {
    ...choices,
    ...start,
    provisionalEndAt,
    endAt: provisionalEndAt ?? joinDateAndTime(endDate, endTime),
    chosenFields: DERIVED_CARD_FIELDS.filter(field =>
      field === 'stopId' ? form.stopId !== AUTOMATIC_STOP_ID : choices[field],
    ),
  };
}
