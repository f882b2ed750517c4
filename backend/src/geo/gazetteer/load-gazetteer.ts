import { convertCity } from './convert-city';
import { Gazetteer } from './gazetteer';
import { readAirports } from './read-airports';
import { readDestinations } from './read-destinations';
import { readGeoNamesRows } from './read-geonames-rows';

export async function loadGazetteer(): Promise<Gazetteer> {
  const gazetteer = new Gazetteer();
  for await (const rows of readGeoNamesRows()) {
    gazetteer.addEntries(rows.map(convertCity));
  }
  gazetteer.addEntries(await readDestinations());
  gazetteer.addEntries(await readAirports());
  return gazetteer;
}
