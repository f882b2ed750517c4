import type { AnyRecord } from '@stopfolio/core/records/recordTypes';
import type { FakeClock } from '../../fakes/FakeClock';
import type { TestDevice } from '../TestDevice';
import type { EditLedger } from './EditLedger';
import type { SeededRandom } from './SeededRandom';

export interface Profile {
  name: string;
  /** No two users change the same field or item, so every edit must apply with no conflict. */
  isDisjoint?: boolean;
  hasDeletes?: boolean;
  hasServerRestores?: boolean;
  /** The first steps write no stamps, like release 1.0.0. */
  hasLegacyPhase?: boolean;
}

/** One account on a server, with its devices. */
export interface SimulatedAccount {
  serverClock: FakeClock;
  devices: TestDevice[];
  syncsMedia: boolean;
  syncDevice(device: TestDevice): Promise<void>;
  createBackup(): Promise<() => Promise<void>>;
}

export interface SimulatedUser {
  index: number;
  device: TestDevice;
  /** The version that an unsaved draft opened. */
  draftBase?: AnyRecord;
}

export interface Simulation {
  profile: Profile;
  random: SeededRandom;
  ledger: EditLedger;
  account: SimulatedAccount;
  users: SimulatedUser[];
  tripId: string;
  /** Every file that a user has exported. */
  tripFiles: Uint8Array[];
  isLegacy: boolean;
  restoreBackup?: () => Promise<void>;
}

/** One kind of step. To simulate something new, add one to a list of actions. */
export interface Action {
  weight: number;
  isEnabled?(simulation: Simulation): boolean | undefined;
  perform(simulation: Simulation, user: SimulatedUser): unknown;
}

export async function performRandomAction(
  simulation: Simulation,
  user: SimulatedUser,
  actions: Action[],
): Promise<void> {
  const enabledActions = actions.filter(({ isEnabled }) => !isEnabled || isEnabled(simulation));
  await simulation.random.pickWeighted(enabledActions)?.perform(simulation, user);
  if (simulation.isLegacy) {
    await user.device.database.executeBatch([{ sql: 'UPDATE records SET stamps = NULL' }]);
  }
}

export function advanceClocks({ account }: Simulation, durationMs: number): void {
  const clocks = [account.serverClock, ...account.devices.map(({ clock }) => clock)];
  clocks.forEach(clock => (clock.timeMs += durationMs));
}
