import { TripFileDevice } from '../../testing/TripFileDevice';
import type { Action, SimulatedUser, Simulation } from './Simulation';

export const FILE_ACTIONS: Action[] = [
  { weight: 4, perform: exportTrip, isEnabled: ({ isLegacy }) => !isLegacy },
  { weight: 5, perform: updateCopy },
];

async function exportTrip(
  { tripId, tripFiles }: Simulation,
  { device: { store, fileStore } }: SimulatedUser,
): Promise<void> {
  if (await store.getRecord('trip', tripId)) {
    tripFiles.push(await new TripFileDevice(store, fileStore).exportTrip(tripId));
  }
}

/** Files arrive late, out of order and more than once. */
async function updateCopy(
  { random, ledger, tripFiles }: Simulation,
  { device: { store, fileStore } }: SimulatedUser,
): Promise<void> {
  const device = new TripFileDevice(store, fileStore);
  const bytes = random.pickItem(tripFiles);
  const plan = bytes && (await device.previewFile(bytes)).update;
  if (bytes && plan) {
    plan.updates
      .filter(({ kind }) => kind === 'deleted')
      .forEach(({ record }) => ledger.recordDeletion(record));
    await device.importFile(bytes, { updatesCopy: true });
  }
}
