import { seedIds } from './seededIds';
import { parseArgs } from 'node:util';
import { startTestServer } from '../startTestServer';
import { STORAGE_KINDS } from '../testStorage';
import { findViolations } from './findViolations';
import { runSimulation } from './runSimulation';
import { createHttpAccount, createInProcessAccount } from './simulatedAccounts';

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '200' },
      first: { type: 'string', default: '0' },
      http: { type: 'string' },
    },
  });
  const [seedCount, firstSeed] = [Number(values.count), Number(values.first)];
  const storageKind = STORAGE_KINDS.find(kind => kind === values.http);
  if (!(seedCount > 0 && firstSeed >= 0) || storageKind !== values.http) {
    throw new Error(`usage: [--count N] [--first SEED] [--http ${STORAGE_KINDS.join('|')}]`);
  }
  const server = storageKind && (await startTestServer(storageKind));
  if (!server) {
    // Sync yields with zero-delay timers, each of which would otherwise wait a millisecond.
    Object.assign(globalThis, { setTimeout: setImmediate });
  }
  let [failedCount, editCount] = [0, 0];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    seedIds(seed);
    const account = await (server ? createHttpAccount(server) : createInProcessAccount());
    const violations = await runSimulation(account, seed).then(
      simulation => {
        editCount += simulation.ledger.edits.size;
        return findViolations(simulation);
      },
      (error: Error) => [error.stack],
    );
    await Promise.all(account.devices.map(({ database }) => database.deleteDatabase()));
    violations.forEach(violation => console.log(`seed ${seed}: ${violation}`));
    failedCount += Number(violations.length > 0);
  }
  await server?.stopServer();
  console.log(`${seedCount} seeds, ${editCount} edits, ${failedCount} failed`);
  process.exitCode = Number(failedCount > 0);
}

void runSeeds();
