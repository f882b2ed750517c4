import type { AppServices } from './createServices';

/** Removes everything that the app holds on this device. `services` is unusable afterwards. */
export async function eraseDeviceData({
  adapters,
  account,
  store,
  queryClient,
}: AppServices): Promise<void> {
  await account.stopSync();
  await store.closeStore();
  queryClient.clear();
  const results = await Promise.allSettled([
    adapters.secretStore.clearItems(),
    adapters.database.deleteDatabase(),
    adapters.mediaFiles.deleteAllFiles(),
    adapters.snapshotFiles.deleteAllFiles(),
    adapters.deleteTemporaryFiles(),
    adapters.notificationScheduler.cancelAllNotifications(),
    adapters.widgetPublisher?.clearWidgets(),
    adapters.keyValueStore.clearItems(),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
