import fc from 'fast-check';
import { SimulatedUser, USER_ACTIONS } from './SimulatedUser';
import { DAY_MS, setUpTestServer } from './startTestServer';
import { FAULT_KINDS, syncWithFault } from './syncWithFault';
import { createSignedInDevices, listEnvelopes, syncDevices } from './TestDevice';

// Version ids break ties, so they follow the seed too.
const mockUuidState = { seed: 0, count: 0 };
jest.mock('uuid', () => {
  const uuid = jest.requireActual('uuid');
  return {
    ...uuid,
    v4: () => uuid.v5(`${mockUuidState.seed}/${mockUuidState.count++}`, uuid.v5.URL),
  };
});

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 4);
const STEP_COUNT = 200;
const CLOCK_OFFSETS_MS = [0, 60_000, -DAY_MS, 4 * 365 * DAY_MS, -20 * 365 * DAY_MS];
const STEP_WEIGHTS = { write: 40, sync: 40, setClock: 4, absence: 3, backup: 3, restore: 3 };

const stepArbitrary = fc.noBias(
  fc.record({
    kind: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({
        arbitrary: fc.constant(kind),
        weight,
      })),
    ),
    userIndex: fc.nat(2),
    action: fc.constantFrom(...USER_ACTIONS),
    choice: fc.nat(3),
    clockOffsetMs: fc.constantFrom(...CLOCK_OFFSETS_MS),
    fault: fc.record({
      kind: fc.constantFrom(...FAULT_KINDS),
      requestIndex: fc.nat(2),
      pageLength: fc.constantFrom(4, 1000),
    }),
  }),
);

async function runSimulation(server, seed, restoresServer) {
  Object.assign(mockUuidState, { seed, count: 0 });
  const [newDevice, ...devices] = await createSignedInDevices(server.origin, 4);
  const history = {
    titles: new Map(),
    supersededVersionIds: new Set(),
    dismissedTitles: new Set(),
  };
  const users = devices.map(device => new SimulatedUser(device, history));
  let elapsedMs = 0;
  const advanceClocks = durationMs => {
    elapsedMs += durationMs;
    [server, ...devices].forEach(({ clock }) => (clock.timeMs += durationMs));
  };
  let restoreBackup = await server.createBackup();

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT })) {
    const user = users[step.userIndex];
    const writeRecord = () => user.performAction(step.action, step.choice);
    advanceClocks(60_000);
    if (step.kind === 'write') {
      await writeRecord();
    } else if (step.kind === 'sync') {
      user.device = await syncWithFault(user.device, step.fault, writeRecord);
    } else if (step.kind === 'setClock') {
      user.device.clock.timeMs = newDevice.clock.timeMs + elapsedMs + step.clockOffsetMs;
    } else if (step.kind === 'absence') {
      await user.performAction('toggleDeleted', step.choice);
      await syncDevices(user.device);
      advanceClocks(45 * DAY_MS);
    } else if (step.kind === 'backup') {
      restoreBackup = await server.createBackup();
    } else if (restoresServer) {
      await restoreBackup();
    }
  }

  const finalDevices = users.map(user => user.device);
  await syncDevices(...finalDevices, ...finalDevices);
  // A restore can lose a file without losing a record. The next day's audit finds it.
  advanceClocks(DAY_MS);
  await syncDevices(...finalDevices, ...finalDevices, newDevice);
  return { history, devices: finalDevices, newDevice };
}

describe.each([
  ['memory', SEED_COUNT],
  ['PostgreSQL', Math.ceil(SEED_COUNT / 6)],
])('three devices with faults, on %s', (storageKind, seedCount) => {
  const server = setUpTestServer(storageKind);

  test.each(Array.from({ length: seedCount }, (_, index) => index + 1))(
    'converge with no edit lost (seed %i)',
    async seed => {
      const restoresServer = seed % 2 === 1;
      const { history, devices, newDevice } = await runSimulation(server, seed, restoresServer);

      const records = await listEnvelopes(newDevice);
      const mediaRows = await newDevice.database.queryRows('SELECT media_id FROM media_references');
      for (const device of [...devices, newDevice]) {
        expect(await listEnvelopes(device)).toEqual(records);
        expect(await device.database.queryRows('SELECT * FROM outbox')).toEqual([]);
        expect(mediaRows.filter(row => !device.fileStore.files.has(row.media_id))).toEqual([]);
      }

      const liveRecords = records.filter(record => !record.deleted);
      const keptTitles = liveRecords.map(
        ({ type, data }) => (type === 'card' ? data : data.data).title,
      );
      const expectedTitles = [...history.titles]
        .filter(([versionId]) => !history.supersededVersionIds.has(versionId))
        .map(([, title]) => title)
        .filter(title => !history.dismissedTitles.has(title));
      expect(expectedTitles.length).toBeGreaterThan(0);
      expect(expectedTitles.filter(title => !keptTitles.includes(title))).toEqual([]);

      // Only a restore may bring back a version, and only one whose tombstone was purged.
      const undeletedRecords = liveRecords.filter(record =>
        history.supersededVersionIds.has(record.versionId),
      );
      expect(restoresServer ? [] : undeletedRecords).toEqual([]);
    },
  );
});
