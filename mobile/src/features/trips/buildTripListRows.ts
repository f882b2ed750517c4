import type { Trip } from '@stopfolio/core/records/recordTypes';
import { getTripProgress, sortTrips, type TripPhase } from '@stopfolio/core/records/tripProgress';

export interface TripListRow {
  key: string;
  phase: TripPhase;
  startsPhase: boolean;
  /** Null pads the last row of a phase. */
  cells: (Trip | null)[];
}

export function buildTripListRows(
  trips: Trip[],
  today: string,
  columnCount: number,
): TripListRow[] {
  const rows: TripListRow[] = [];
  for (const trip of sortTrips(trips, today)) {
    const { phase } = getTripProgress(trip.data, today);
    const lastRow = rows.at(-1);
    if (lastRow?.phase === phase && lastRow.cells.includes(null)) {
      lastRow.cells[lastRow.cells.indexOf(null)] = trip;
    } else {
      rows.push({
        key: trip.id,
        phase,
        startsPhase: lastRow?.phase !== phase,
        cells: [trip, ...Array<null>(columnCount - 1).fill(null)],
      });
    }
  }
  return rows;
}
