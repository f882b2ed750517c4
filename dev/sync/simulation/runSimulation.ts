import { createTripFixture } from '../../testing/storeFixtures';
import { DAY_MS } from '../startTestServer';
import { EditLedger } from './EditLedger';
import { ENVIRONMENT_ACTIONS } from './environmentActions';
import { FILE_ACTIONS } from './fileActions';
import { SeededRandom } from './SeededRandom';
import {
  advanceClocks,
  performRandomAction,
  type Profile,
  type SimulatedAccount,
  type Simulation,
} from './Simulation';
import { createCard, USER_ACTIONS } from './userActions';
import { readStoredPosition } from '@stopfolio/core/sync/syncPosition';

const STEP_COUNT = 80;
const LEGACY_STEP_COUNT = 25;
const MAX_SETTLE_ROUND_COUNT = 10;
const ACTIONS = [...USER_ACTIONS, ...FILE_ACTIONS, ...ENVIRONMENT_ACTIONS];

export const PROFILES: Profile[] = [
  { name: 'disjoint', isDisjoint: true },
  { name: 'overlapping' },
  { name: 'deletes', hasDeletes: true },
  { name: 'restores', hasDeletes: true, hasServerRestores: true },
  { name: 'upgrade', hasDeletes: true, hasServerRestores: true, hasLegacyPhase: true },
];

/** The account's last device has no user, and first syncs at the end. */
export async function runSimulation(account: SimulatedAccount, seed: number): Promise<Simulation> {
  const profile = PROFILES[seed % PROFILES.length]!;
  const users = account.devices.slice(0, -1).map((device, index) => ({ index, device }));
  const simulation: Simulation = {
    profile,
    account,
    users,
    random: new SeededRandom(seed),
    ledger: new EditLedger(),
    tripId: (await createTripFixture(users[0]!.device.store)).id,
    tripFiles: [],
    isLegacy: false,
  };
  await createCard(simulation, users[0]!);
  for (const { device } of users) {
    await account.syncDevice(device);
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    simulation.isLegacy = Boolean(profile.hasLegacyPhase) && stepIndex < LEGACY_STEP_COUNT;
    advanceClocks(simulation, 60_000);
    await performRandomAction(simulation, simulation.random.pickItem(users)!, ACTIONS);
  }
  await settleDevices(account);
  if (account.syncsMedia) {
    // A restore can lose a file without losing a record. The next day's audit finds it.
    advanceClocks(simulation, DAY_MS);
    await settleDevices(account);
    await settleDevices(account);
  }
  return simulation;
}

/** Syncs each device in turn until all have finished at one checkpoint. */
async function settleDevices({ devices, syncDevice }: SimulatedAccount): Promise<void> {
  for (let roundCount = 0; roundCount < MAX_SETTLE_ROUND_COUNT; roundCount++) {
    const checkpoints = new Set<number>();
    for (const device of devices) {
      await syncDevice(device);
      checkpoints.add((await readStoredPosition(device.store)).checkpoint);
    }
    if (checkpoints.size === 1) {
      return;
    }
  }
  throw new Error(`devices still write after ${MAX_SETTLE_ROUND_COUNT} rounds of sync`);
}
