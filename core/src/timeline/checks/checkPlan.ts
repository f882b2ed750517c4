import type { RecordStore } from '../../storage/RecordStore';
import { listCardEvents, type Itinerary } from '../cardEvents';
import { checkJourneys } from './checkJourneys';
import { checkNights } from './checkNights';
import { checkOverlaps } from './checkOverlaps';
import type { PlanCheck } from './PlanCheck';

/** What is worth a second look from `today` on. A trip with nothing planned has no checks. */
export function checkPlan(itinerary: Itinerary, today: string): PlanCheck[] {
  const plan = { ...itinerary, cards: itinerary.cards.filter(({ data }) => !data.cancelled) };
  const events = listCardEvents(plan).filter(({ endpoint }) => endpoint === 'start');
  if (events.length === 0) {
    return [];
  }
  const { startDate } = itinerary.range;
  const checks = [...checkOverlaps(events), ...checkJourneys(events), ...checkNights(plan)]
    .filter(check => (check.kind === 'noStay' ? check.endDate > today : check.date >= today))
    .map(check => (check.date < startDate ? { ...check, date: startDate } : check));
  return [...new Map(checks.map(check => [check.key, check])).values()];
}

export function setCheckDismissed(
  store: RecordStore,
  tripId: string,
  checkKey: string,
  isDismissed: boolean,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const trip = await store.getRecord('trip', tripId);
    const otherKeys = (trip?.data.dismissedChecks ?? []).filter(key => key !== checkKey);
    const dismissedChecks = isDismissed ? [...otherKeys, checkKey] : otherKeys;
    await transaction.updateRecord('trip', tripId, { dismissedChecks });
  });
}
