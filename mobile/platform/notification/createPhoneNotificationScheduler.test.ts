const HOUR_MS = 3_600_000;
const NATIVE_METHODS = [
  'addListener',
  'removeListeners',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'cancelNotification',
  'cancelAllNotificationsWithIds',
  'cancelAllNotifications',
];

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {
    const items = new Map();
    return {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      clear: async () => items.clear(),
    };
  },
}));

/** Replaces only Notifee's native module, so that its own validation runs. */
async function startPhone(system, { authorizationStatus = 1, initialPath = null } = {}) {
  jest.resetModules();
  const { NativeModules, Platform, DeviceEventEmitter } = jest.requireActual('react-native');
  const getSettings = async () => ({ authorizationStatus, android: {}, ios: {} });
  const nativeModule = {
    ...Object.fromEntries(NATIVE_METHODS.map(name => [name, jest.fn(async () => {})])),
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    getInitialNotification: async () =>
      initialPath && { notification: { data: { path: initialPath } } },
  };
  Platform.OS = system;
  NativeModules.NotifeeApiModule = nativeModule;
  const { createPhoneNotificationScheduler } = await import('./createPhoneNotificationScheduler');
  return {
    nativeModule,
    DeviceEventEmitter,
    scheduler: createPhoneNotificationScheduler(),
  };
}

function createNotification(id, hourCount, fields = {}) {
  return {
    id,
    title: 'Title',
    body: 'Body',
    path: `/documents/${id}`,
    triggerAtMs: Date.now() + hourCount * HOUR_MS,
    ...fields,
  };
}

test('schedules the nearest 20 reminders as inexact alarms on Android', async () => {
  const { scheduler, nativeModule } = await startPhone('android');
  const notifications = Array.from({ length: 60 }, (_, index) =>
    createNotification(`${60 - index}`, 60 - index),
  );
  await scheduler.replaceNotifications('documentExpiry', notifications);
  const { calls } = nativeModule.createTriggerNotification.mock;
  expect(calls).toHaveLength(20);
  expect(calls[0]).toMatchObject([
    {
      id: 'documentExpiry:1',
      data: { path: '/documents/1' },
      android: { channelId: 'documentExpiry' },
    },
    { timestamp: notifications[59].triggerAtMs, alarmManager: { type: 1 } },
  ]);
});

test('cancels what a group no longer lists, and leaves the other group alone', async () => {
  const { scheduler, nativeModule } = await startPhone('ios');
  await scheduler.replaceNotifications('countdown', [createNotification('trip', 1)]);
  await scheduler.replaceNotifications('documentExpiry', [
    createNotification('visa', 1),
    createNotification('passport', 2),
  ]);
  await scheduler.replaceNotifications('documentExpiry', [createNotification('passport', 2)]);
  expect(nativeModule.cancelNotification.mock.calls).toEqual([['documentExpiry:visa']]);
  await scheduler.cancelAllNotifications();
  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('shows a due countdown once, with its text kept as text', async () => {
  const { scheduler, nativeModule } = await startPhone('android');
  const endMs = Date.now() + HOUR_MS;
  const fields = { title: '<b>Rome</b>', countsDownToMs: endMs, expiresAtMs: endMs };
  await scheduler.replaceNotifications('countdown', [createNotification('trip', -1, fields)]);
  await scheduler.replaceNotifications('countdown', [createNotification('trip', 0, fields)]);
  expect(nativeModule.displayNotification.mock.calls).toMatchObject([
    [
      {
        title: '&lt;b&gt;Rome&lt;/b&gt;',
        android: { showChronometer: true, chronometerDirection: 'down', timestamp: endMs },
      },
    ],
  ]);
});

test('distinguishes a denied from an unrequested permission on Android, and then schedules nothing', async () => {
  const { scheduler, nativeModule } = await startPhone('android', { authorizationStatus: 0 });
  expect(await scheduler.getPermission()).toBe('undetermined');
  expect(await scheduler.requestPermission()).toBe('denied');
  await scheduler.replaceNotifications('documentExpiry', [createNotification('visa', 1)]);
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test('a notification that failed to show is tried again', async () => {
  const { scheduler, nativeModule } = await startPhone('ios');
  const notifications = [createNotification('visa', -1)];
  nativeModule.displayNotification.mockRejectedValueOnce(new Error('service unavailable'));
  await expect(scheduler.replaceNotifications('documentExpiry', notifications)).rejects.toThrow(
    'service unavailable',
  );
  await scheduler.replaceNotifications('documentExpiry', notifications);
  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(2);
});

test('reports the press that started the app and later presses, but no dismissal', async () => {
  const { scheduler, DeviceEventEmitter } = await startPhone('android', {
    initialPath: '/documents/first',
  });
  const paths = [];
  scheduler.subscribeToPresses(path => paths.push(path));
  for (const type of [0, 1]) {
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification: { data: { path: `/documents/${type}` } } },
    });
  }
  expect(paths).toEqual(['/documents/first', '/documents/1']);
});
