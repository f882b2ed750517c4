import { addCalendarDays, countDaysBetween } from '../foundation/time/calendarDates';
import type { Stop } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { sortStops } from './stopOrder';
import { clearOutdatedGuesses } from './storedGuesses';

/**
 * The route with `stopId` at `targetIndex`. The stops from its old to its new position get new dates:
 * each keeps its nights, and the days between stops stay where they were.
 */
export function planStopMove(stops: Stop[], stopId: string, targetIndex: number): Stop[] {
  const oldRoute = sortStops(stops);
  const sourceIndex = oldRoute.findIndex(({ id }) => id === stopId);
  if (sourceIndex < 0 || !oldRoute[targetIndex]) {
    return oldRoute;
  }
  const route = [...oldRoute];
  route.splice(targetIndex, 0, ...route.splice(sourceIndex, 1));
  const [firstIndex, lastIndex] = [
    Math.min(sourceIndex, targetIndex),
    Math.max(sourceIndex, targetIndex),
  ];
  let previousDepart: string | undefined;
  return route.map((stop, index) => {
    let { arrive, depart } = stop.data;
    if (index >= firstIndex && index <= lastIndex) {
      const nightCount = countDaysBetween(arrive, depart);
      arrive = oldRoute[index]?.data.arrive ?? arrive;
      if (previousDepart) {
        const gapDayCount = countDaysBetween(oldRoute[index - 1]?.data.depart ?? arrive, arrive);
        arrive = addCalendarDays(previousDepart, Math.max(0, gapDayCount));
      }
      previousDepart = depart = addCalendarDays(arrive, nightCount);
    }
    return { ...stop, data: { ...stop.data, order: index, arrive, depart } };
  });
}

/** The stops of `route` whose dates differ from those in `stops`. */
export function listRedatedStops(route: Stop[], stops: Stop[]): Stop[] {
  return route.filter(({ id, data }) =>
    stops.some(
      stop =>
        stop.id === id && (stop.data.arrive !== data.arrive || stop.data.depart !== data.depart),
    ),
  );
}

/** Stores `planStopMove`. Cards keep their dates. */
export function moveStop(store: RecordStore, stop: Stop, targetIndex: number): Promise<void> {
  return store.runTransaction(async transaction => {
    const stops = await store.listRecords('stop', stop.data.tripId);
    const route = planStopMove(stops, stop.id, targetIndex);
    const redatedStops = listRedatedStops(route, stops);
    await clearOutdatedGuesses(store, transaction, stops, route);
    for (const routeStop of route) {
      const { order, arrive, depart } = routeStop.data;
      const oldOrder = stops.find(({ id }) => id === routeStop.id)?.data.order;
      if (order !== oldOrder || redatedStops.includes(routeStop)) {
        await transaction.updateRecord('stop', routeStop.id, { order, arrive, depart });
      }
    }
  });
}
