import type { AirportDirectory } from '../../airports/AirportDirectory';
import { loadAirportDirectory } from '../../airports/loadAirportDirectory';

export interface ExtractionContext {
  /** A date without a year is its next occurrence on or after this date. */
  referenceDate: string;
  /** The trip's stops count as known places. */
  stopNames: string[];
  airports: AirportDirectory;
}

export async function loadExtractionContext(
  referenceDate: string,
  stopNames: string[] = [],
): Promise<ExtractionContext> {
  return { referenceDate, stopNames, airports: await loadAirportDirectory() };
}
