import type { CardData } from '@stopfolio/core/cards/cardTimes';

/** `gate` holds the platform of anything but a flight. */
export function getFieldLabelKey<Field extends string>(
  { type }: Pick<CardData, 'type'>,
  field: Field,
): `fields.${Field | 'platform'}` {
  return field === 'gate' && type !== 'flight' ? 'fields.platform' : `fields.${field}`;
}
