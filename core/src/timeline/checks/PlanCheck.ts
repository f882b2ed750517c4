import type { Card } from '../../records/recordTypes';

export type PlanCheck = {
  /** Changes with the facts, so that a dismissal does not hide a new problem. */
  key: string;
  /** The day that lists the check. */
  date: string;
} & (
  | { kind: 'noStay'; endDate: string }
  | { kind: 'overlap'; card: Card; previousCard: Card }
  | { kind: 'layover' | 'airportChange'; card: Card; previousCard: Card; minuteCount: number }
  | { kind: 'nightDeparture'; card: Card }
);

export function buildCheckKey(kind: PlanCheck['kind'], ...cards: Card[]): string {
  return [kind, ...cards.flatMap(({ data }) => [data.startAt, data.endAt])].join();
}
