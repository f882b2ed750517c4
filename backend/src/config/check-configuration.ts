import { LIMITS } from '@stopfolio/core/foundation/limits';
import { findRateDate } from '@stopfolio/core/rates/rateTable';
import { existsSync } from 'node:fs';
import { runWithConnection } from '../database/connect-database';
import { INDEX_PATH } from '../geo/gazetteer/index-format';
import {
  createConfiguredProviders,
  VARIABLE_PREFIXES,
} from '../lookups/create-configured-providers';
import type { LookupProviders } from '../lookups/lookup-providers';
import { openDirectoryMediaStorage } from '../media/directory-media.storage';
import { WEB_DIRECTORY } from './create-server-config';
import {
  databaseEnvironmentSchema,
  mediaEnvironmentSchema,
  parseEnvironment,
  serverEnvironmentSchema,
} from './environment';

const GIGABYTE = 1024 ** 3;
const BERLIN = { lat: 52.52, lon: 13.41 };

export interface CheckResult {
  status: 'ok' | 'off' | 'FAILED';
  subject: string;
  detail: string;
}

type Environment = NodeJS.ProcessEnv;
/** Resolves to what works, or with `off` to what is not set up. Rejects with what is wrong. */
type Check = (environment: Environment) => Promise<string | { off: string }>;

const CHECKS: Record<string, Check> = {
  Settings: checkSettings,
  Database: checkDatabase,
  'Media directory': checkMediaDirectory,
  Build: checkBuild,
  Addresses: createProviderCheck('geocoder', async geocoder => {
    return `${(await geocoder.searchPlaces('hotel')).length} results for "hotel"`;
  }),
  Weather: createProviderCheck('weather', async weather => {
    return `a forecast of ${(await weather.getForecast(BERLIN)).daily.length} days for Berlin`;
  }),
  'Exchange rates': createProviderCheck('rates', async rates => {
    const table = await rates.getRateTable();
    return `${Object.keys(table.rates).length} currencies as of ${findRateDate(table)}`;
  }),
  'Flight status': createProviderCheck('flights', async flights => {
    const query = { number: 'BA117', date: new Date().toISOString().slice(0, 10) };
    return `${(await flights.getFlightStatus(query)).legs.length} legs of ${query.number} today`;
  }),
  'Map tiles': createProviderCheck('tiles', async tiles => {
    return `tile 0/0/0 is ${(await tiles.getTile({ z: 0, x: 0, y: 0 })).contentType}`;
  }),
};

/** Runs every check, whichever others fail. It applies no migration and prints no secret. */
export function checkConfiguration(environment: Environment): Promise<CheckResult[]> {
  return Promise.all(
    Object.entries(CHECKS).map(async ([subject, runCheck]): Promise<CheckResult> => {
      try {
        const result = await runCheck(environment);
        return typeof result === 'string'
          ? { status: 'ok', subject, detail: result }
          : { status: 'off', subject, detail: result.off };
      } catch (error) {
        return { status: 'FAILED', subject, detail: (error as Error).message };
      }
    }),
  );
}

async function checkSettings(environment: Environment): Promise<string> {
  const settings = parseEnvironment(serverEnvironmentSchema, environment);
  const proSources = [
    'grant-pro',
    settings.APPLE_ROOT_CERTIFICATE_FILE && 'the App Store',
    settings.GOOGLE_PLAY_PUBLIC_KEY && 'Google Play',
  ].filter(Boolean);
  return [
    settings.INVITATION_CODE ? 'registration needs the invitation code' : 'anyone can register',
    settings.PRO_FOR_ALL_ACCOUNTS
      ? 'every account has Pro'
      : `Pro comes from ${proSources.join(', ')}`,
  ].join('; ');
}

function checkDatabase(environment: Environment): Promise<string> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, environment);
  return runWithConnection(DATABASE_URL, async client => {
    const { rows } = await client.query(`
      SELECT current_database() AS name, current_setting('server_version') AS version,
        has_database_privilege(current_database(), 'CREATE')
          AND has_schema_privilege('public', 'CREATE') AS "canMigrate"`);
    const { name, version, canMigrate } = rows[0];
    if (!canMigrate) {
      throw new Error(
        `its user cannot create tables in database (${name}): make that user the owner`,
      );
    }
    return `${name} on PostgreSQL ${version}`;
  });
}

async function checkMediaDirectory(environment: Environment): Promise<string> {
  const { MEDIA_DIRECTORY } = parseEnvironment(mediaEnvironmentSchema, environment);
  const byteCount = await (
    await openDirectoryMediaStorage(MEDIA_DIRECTORY)
  ).getAvailableByteCount();
  if (byteCount < LIMITS.mediaByteCount) {
    throw new Error(`the disk of MEDIA_DIRECTORY (${MEDIA_DIRECTORY}) has no room for uploads`);
  }
  return `${MEDIA_DIRECTORY} is writable, with ${(byteCount / GIGABYTE).toFixed(1)} GB for uploads`;
}

async function checkBuild(): Promise<string> {
  const missingPath = [WEB_DIRECTORY, INDEX_PATH].find(path => !existsSync(path));
  if (missingPath) {
    throw new Error(`${missingPath} is missing: run npm run build`);
  }
  return 'the computer app and the place index are there';
}

function createProviderCheck<Name extends keyof LookupProviders>(
  name: Name,
  sendRequest: (provider: NonNullable<LookupProviders[Name]>) => Promise<string>,
): Check {
  const prefix = VARIABLE_PREFIXES[name];
  return async environment => {
    const ownVariables = Object.entries(environment).filter(([key]) => key.startsWith(prefix));
    const provider = createConfiguredProviders(Object.fromEntries(ownVariables))[name];
    if (!provider) {
      return { off: `${prefix}_URL is not set` };
    }
    return sendRequest(provider).catch((error: Error) => {
      throw new Error(`${error.message}: check ${prefix}_URL`);
    });
  };
}
