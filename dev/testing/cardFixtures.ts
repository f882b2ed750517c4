import { cardDeclaration } from '@stopfolio/core/records/cardDeclaration';
import type { Card, RecordEnvelope, RecordInput, Stop } from '@stopfolio/core/records/recordTypes';
import { stopDeclaration } from '@stopfolio/core/records/stopDeclaration';
import { randomUUID } from 'node:crypto';

/** From UTC−10 to UTC+14, with a half-hour offset and both hemispheres' daylight saving. */
export const DEVICE_TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
];

const TRIP_ID = randomUUID();

/** An unstored card of type `other`. */
export function createCardFixture(fields: Partial<RecordInput<'card'>>): Card {
  const input = { tripId: TRIP_ID, type: 'other', title: 'Card', ...fields };
  return createEnvelope('card', cardDeclaration.schema.parse(input));
}

/** An unstored stop. */
export function createStopFixture(fields: Omit<RecordInput<'stop'>, 'tripId' | 'order'>): Stop {
  return createEnvelope(
    'stop',
    stopDeclaration.schema.parse({ tripId: TRIP_ID, order: 0, ...fields }),
  );
}

function createEnvelope<Type extends string, Data>(
  type: Type,
  data: Data,
): RecordEnvelope<Type, Data> {
  return {
    type,
    data,
    id: randomUUID(),
    versionId: randomUUID(),
    ancestors: [],
    updatedAt: new Date(0).toISOString(),
    revision: 0,
    deleted: false,
    changedAt: null,
  };
}
