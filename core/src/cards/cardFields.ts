import { CARD_FIELD_TABLE, type CardField } from '../records/fields/cardFieldTable';
import type { CardForm } from './cardForm';

export const LOCATION_FIELDS = { start: 'origin', end: 'destination' } as const;

const TIMED_TYPES = CARD_FIELD_TABLE.startTimeZone.cardTypes;

/** The form enters `startAt` and `endAt` as a date and a time each. */
const FORM_FIELDS: Record<keyof CardForm, CardField> = {
  ...CARD_FIELD_TABLE,
  startDate: CARD_FIELD_TABLE.startAt,
  startTime: { ...CARD_FIELD_TABLE.startAt, cardTypes: TIMED_TYPES },
  endDate: { ...CARD_FIELD_TABLE.endAt, cardTypes: ['hotel', 'flight', 'transport', 'other'] },
  endTime: { ...CARD_FIELD_TABLE.endAt, cardTypes: TIMED_TYPES },
};

/** A filled field of another type stays visible, so a change of type neither hides nor drops it. */
export function isFieldVisible(form: CardForm, field: keyof CardForm): boolean {
  const value = form[field];
  const isFilled = Array.isArray(value) ? value.length > 0 : Boolean(value);
  const isPerTraveler = field === 'seat' && form.travelers.length > 0;
  return (
    isFilled || (!isPerTraveler && (FORM_FIELDS[field].cardTypes?.includes(form.type) ?? true))
  );
}
