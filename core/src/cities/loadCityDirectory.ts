import { CityDirectory } from './CityDirectory';

let directory: CityDirectory | undefined;

/** Loads the bundled table on first use, which keeps it off the start-up path. */
export async function loadCityDirectory(): Promise<CityDirectory> {
  const { default: table } = await import('./cities.generated.json');
  directory ??= new CityDirectory(table);
  return directory;
}
