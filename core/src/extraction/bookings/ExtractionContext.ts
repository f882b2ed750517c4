import type { AirportDirectory } from '../../airports/AirportDirectory';
import { loadAirportDirectory } from '../../airports/loadAirportDirectory';
import type { CityDirectory } from '../../cities/CityDirectory';
import { loadCityDirectory } from '../../cities/loadCityDirectory';

export interface ExtractionContext {
  /** A date without a year is its next occurrence on or after this date. */
  referenceDate: string;
  /** The trip's stops count as known places. */
  stopNames: string[];
  airports: AirportDirectory;
  cities: CityDirectory;
}

export async function loadExtractionContext(
  referenceDate: string,
  stopNames: string[] = [],
): Promise<ExtractionContext> {
  const [airports, cities] = await Promise.all([loadAirportDirectory(), loadCityDirectory()]);
  return { referenceDate, stopNames, airports, cities };
}
