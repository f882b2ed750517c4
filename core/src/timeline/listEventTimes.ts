import { isContinuous } from '../cards/cardTimes';
import { getTimePart } from '../foundation/time/localDateTimes';
import type { CardEvent } from './cardEvents';

/** The event's `HH:mm`, if it has one, followed by the end time of a journey or reservation. */
export function listEventTimes({ card: { data }, endpoint, localDateTime }: CardEvent): string[] {
  const hasEndTime = endpoint === 'start' && isContinuous(data) && getTimePart(localDateTime);
  return [localDateTime, hasEndTime ? data.endAt : null]
    .map(getTimePart)
    .filter(time => time !== null);
}
