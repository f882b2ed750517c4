import type { CardType } from '../records/cardDeclaration';
import type { CardForm } from './cardForm';

export const LOCATION_FIELDS = { start: 'origin', end: 'destination' } as const;
export const BOARDING_FIELDS = ['terminal', 'gate', 'seat'] as const;

const START_FIELDS = ['startDate', 'startTime', 'startTimeZone'] as const;
const TIME_FIELDS = [...START_FIELDS, 'endDate', 'endTime'] as const;
const ROUTE_FIELDS = ['origin', 'destination', ...BOARDING_FIELDS] as const;

const FIELDS_BY_TYPE: Record<CardType, (keyof CardForm)[]> = {
  hotel: [...TIME_FIELDS, 'confirmation', 'address', 'phone', 'email'],
  flight: [...TIME_FIELDS, ...ROUTE_FIELDS, 'confirmation', 'flightNumber'],
  restaurant: [...START_FIELDS, 'endTime', 'confirmation', 'address', 'phone'],
  transport: [...TIME_FIELDS, ...ROUTE_FIELDS, 'confirmation', 'address', 'phone'],
  contact: ['startDate', 'address', 'phone', 'email'],
  other: [...TIME_FIELDS, 'confirmation', 'address', 'phone'],
};

/** A filled field of another type stays visible, so a change of type neither hides nor drops it. */
export function isFieldVisible(form: CardForm, field: keyof CardForm): boolean {
  return FIELDS_BY_TYPE[form.type].includes(field) || Boolean(form[field]);
}
