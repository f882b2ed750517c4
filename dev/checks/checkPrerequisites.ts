import { Client } from 'pg';
import { findChromiumPath } from '../browser/launchOptions';
import { getDatabaseUrl } from '../testing/getDatabaseUrl';

async function checkPrerequisites(): Promise<void> {
  findChromiumPath();
  const client = new Client({ connectionString: getDatabaseUrl(), connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL is not reachable (${error.message}). Start it or set DATABASE_URL.`,
    );
  });
  await client.end();
}

checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
