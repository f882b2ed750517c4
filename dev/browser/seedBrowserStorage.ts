import type { BrowserContext } from '@playwright/test';
import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';
import type { SqlDatabase, SqlStatement } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import { openRecordStore, type RecordStore } from '@stopfolio/core/storage/RecordStore';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { FakeClock } from '../fakes/FakeClock';
import { InMemoryFileStore } from '../fakes/InMemoryFileStore';
import { createInMemoryDatabase } from '../testing/InMemoryDatabase';

export const WEB_DIRECTORY = join(__dirname, '../../frontend/dist');

/** A DevTools protocol message of over 100 MB closes the browser. */
const TRANSFER_STATEMENT_COUNT = 10_000;

/** Writes the starting data, and may return the path to open, such as `/trips/<id>/budget`. */
export type SeedFunction = (store: RecordStore, mediaFiles: FileStore) => Promise<string | void>;

declare const Comlink: typeof import('comlink');

/** Runs `seedStorage` in Node, then replays its writes through the production database worker. */
export async function seedBrowserStorage(
  context: BrowserContext,
  origin: string,
  isoInstant: string,
  localItems: Record<string, string>,
  seedStorage?: SeedFunction,
): Promise<string | void> {
  const database = await createInMemoryDatabase();
  const statements: SqlStatement[] = [];
  const executeBatch = database.executeBatch.bind(database);
  database.executeBatch = batch => {
    batch.forEach(statement => statements.push(statement));
    return executeBatch(batch);
  };
  const mediaFiles = new InMemoryFileStore();
  const path = await seedStorage?.(
    await openRecordStore(database, new FakeClock(isoInstant)),
    mediaFiles,
  );

  const page = await context.newPage();
  await page.route('**/seed', route =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto(`${origin}/seed`);
  await page.addScriptTag({ path: require.resolve('comlink/dist/umd/comlink.js') });
  const batchesHandle = await page.evaluateHandle((): SqlStatement[][] => []);
  for (let index = 0; index < statements.length; index += TRANSFER_STATEMENT_COUNT) {
    await batchesHandle.evaluate(
      (batches, json) => batches.push(JSON.parse(json)),
      JSON.stringify(statements.slice(index, index + TRANSFER_STATEMENT_COUNT)),
    );
  }
  await page.evaluate(
    async ({ workerName, batches, files, items }) => {
      Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
      const worker = new Worker(`/assets/${workerName}`, { type: 'module' });
      await Comlink.wrap<SqlDatabase>(worker).executeBatch(batches.flat());
      worker.terminate();
      const directory = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('media', { create: true });
      for (const { fileId, base64 } of files) {
        const stream = await (
          await directory.getFileHandle(fileId, { create: true })
        ).createWritable();
        await stream.write(Uint8Array.from(atob(base64), character => character.charCodeAt(0)));
        await stream.close();
      }
    },
    {
      workerName: readdirSync(join(WEB_DIRECTORY, 'assets')).find(name =>
        /^database\.worker.*\.js$/.test(name),
      ),
      batches: batchesHandle,
      files: [...mediaFiles.files].map(([fileId, bytes]) => ({
        fileId,
        base64: Buffer.from(bytes).toString('base64'),
      })),
      items: localItems,
    },
  );
  await page.close();
  return path;
}
