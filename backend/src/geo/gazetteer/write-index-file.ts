import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { convertCity } from './convert-city';
import { IndexBuilder } from './index-builder';
import { INDEX_PATH } from './index-format';
import { readAirports } from './read-airports';
import { readDestinations } from './read-destinations';
import { readGeoNamesRows } from './read-geonames-rows';

/** Replaces the file atomically, so a running server keeps reading the one that it opened. */
export async function writeIndexFile(): Promise<void> {
  const builder = new IndexBuilder();
  for await (const rows of readGeoNamesRows()) {
    builder.addEntries(rows.map(convertCity));
  }
  builder.addEntries(await readDestinations()).addEntries(await readAirports());
  const temporaryPath = `${INDEX_PATH}.${process.pid}`;
  await mkdir(dirname(INDEX_PATH), { recursive: true });
  await writeFile(temporaryPath, builder.finishIndex());
  await rename(temporaryPath, INDEX_PATH);
}
