import { DAY_MS } from '../startTestServer';
import {
  advanceClocks,
  performRandomAction,
  type Action,
  type SimulatedUser,
  type Simulation,
} from './Simulation';
import { FAULT_KINDS, syncWithFault } from '../syncWithFault';
import { toggleDeleted, USER_ACTIONS } from './userActions';

const CLOCK_OFFSETS_MS = [0, 60_000, -DAY_MS, 4 * 365 * DAY_MS, -20 * 365 * DAY_MS] as const;

export const ENVIRONMENT_ACTIONS: Action[] = [
  { weight: 30, perform: syncUnreliably },
  { weight: 3, perform: setClock },
  { weight: 2, perform: outlastTombstones, isEnabled: ({ profile }) => profile.hasDeletes },
  {
    weight: 4,
    perform: backUpOrRestoreServer,
    isEnabled: ({ profile }) => profile.hasServerRestores,
  },
];

async function syncUnreliably(simulation: Simulation, user: SimulatedUser): Promise<void> {
  const { random, account } = simulation;
  const fault = {
    kind: random.pickItem(FAULT_KINDS),
    requestIndex: random.getInteger(4),
    pageLength: random.pickItem([1, 2, 1000, 1000]),
  };
  await syncWithFault(user.device, fault, {
    syncDevice: account.syncDevice,
    writeConcurrently: () => performRandomAction(simulation, user, USER_ACTIONS),
  });
}

function setClock({ random, account }: Simulation, { device }: SimulatedUser): void {
  device.clock.timeMs = account.serverClock.timeMs + random.pickItem(CLOCK_OFFSETS_MS);
}

async function outlastTombstones(simulation: Simulation, user: SimulatedUser): Promise<void> {
  await performRandomAction(simulation, user, [{ weight: 1, perform: toggleDeleted }]);
  await simulation.account.syncDevice(user.device);
  advanceClocks(simulation, 45 * DAY_MS);
}

async function backUpOrRestoreServer(simulation: Simulation): Promise<void> {
  if (simulation.restoreBackup && simulation.random.getInteger(5) < 3) {
    await simulation.restoreBackup();
  } else {
    simulation.restoreBackup = await simulation.account.createBackup();
  }
}
