// The last step of the build. It takes several seconds, so it runs only when its inputs have changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { INDEX_PATH } from './geo/gazetteer/index-format';

const FINGERPRINT_PATH = `${INDEX_PATH}.sha256`;
/** It pins the versions of the data packages. */
const MANIFEST_PATH = join(__dirname, '../package.json');
const INPUT_DIRECTORIES = [
  './geo/gazetteer/index-builder',
  '@stopfolio/core/foundation/regions/regions',
  '@stopfolio/core/foundation/text/normalizeSearchText',
  '@stopfolio/core/weather/forecast',
].map(specifier => dirname(require.resolve(specifier)));

async function updateIndexFile(): Promise<void> {
  const fingerprint = INPUT_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => join(directory, entry.name)),
  )
    .concat(MANIFEST_PATH)
    .reduce((hash, path) => hash.update(readFileSync(path)), createHash('sha256'))
    .digest('hex');
  const isBuilt = [INDEX_PATH, FINGERPRINT_PATH].every(existsSync);
  if (!isBuilt || readFileSync(FINGERPRINT_PATH, 'utf8') !== fingerprint) {
    await (await import('./geo/gazetteer/write-index-file')).writeIndexFile();
    writeFileSync(FINGERPRINT_PATH, fingerprint);
  }
}

void updateIndexFile();
