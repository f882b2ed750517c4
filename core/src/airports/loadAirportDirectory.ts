import { AirportDirectory } from './AirportDirectory';

let directory: AirportDirectory | undefined;

/** Loads the bundled table on first use, which keeps it off the start-up path. */
export async function loadAirportDirectory(): Promise<AirportDirectory> {
  const { default: table } = await import('./airports.generated.json');
  directory ??= new AirportDirectory(table);
  return directory;
}
