import { FakeNotificationScheduler } from '@stopfolio/dev/fakes/FakeNotificationScheduler';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

// Only a retry can restart a task within a test.
jest.mock('@stopfolio/core/foundation/async/calculateRetryDelayMs', () => ({
  calculateRetryDelayMs: () => 3_600_000,
}));
jest.mock('../features/account/SignInSheet', () => ({
  SignInSheet() {
    throw new Error('rendering failed');
  },
}));

const FAILURE_TEXT = /Expiry reminders aren’t being set.\sStopfolio will keep trying/;
const SESSION = { origin: '', email: 'ana@example.com', accessToken: 'a', refreshToken: 'r' };

test.each([
  ['"Try again"', () => fireEvent.press(screen.getByRole('button', { name: 'Try again' }))],
  [
    'a return to the app',
    () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  ],
])('a failed task shows in Settings until %s restarts it', async (_name, requestRestart) => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  const notificationScheduler = new FakeNotificationScheduler();
  const replaceNotifications = jest
    .spyOn(notificationScheduler, 'replaceNotifications')
    .mockRejectedValue(new Error('alarm refused'));
  await renderApp({
    adapters: { notificationScheduler, widgetPublisher: null },
    seedStorage: async () => '/settings',
  });
  await screen.findByText(FAILURE_TEXT);
  expect(notificationScheduler.schedules.has('documentExpiry')).toBe(false);

  replaceNotifications.mockRestore();
  requestRestart();
  await waitFor(() => expect(screen.queryAllByText(/will keep trying/)).toHaveLength(0));
  expect(notificationScheduler.schedules.has('documentExpiry')).toBe(true);
  consoleWarn.mockRestore();
});

test('a rendering error in the sign-in sheet does not stop sync', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { account, apiClient, taskSupervisor } = await renderApp({
    adapters: { connectivity: { isOnline: () => true, subscribeToChanges: () => () => {} } },
  });
  const requestJson = jest.spyOn(apiClient, 'requestJson').mockRejectedValue(new Error('offline'));
  // The session of another server is unusable, so the user must sign in.
  await account.session.startSession({ ...SESSION, origin: 'https://other.example' });
  await screen.findByText('Sync is paused');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText(/That didn’t work/);

  requestJson.mockClear();
  await account.session.startSession(SESSION);
  await waitFor(() =>
    expect(requestJson).toHaveBeenCalledWith(
      expect.objectContaining({ path: expect.stringContaining('/sync') }),
    ),
  );
  expect(taskSupervisor.getFailedTaskNames()).toEqual([]);
  consoleError.mockRestore();
});

test('a pressed notification opens its screen', async () => {
  const { notificationScheduler } = (await renderApp()).adapters;
  await waitFor(() =>
    expect(notificationScheduler.pressListeners.emitEvent('/settings')).toHaveLength(1),
  );
  expect(await screen.findByText('Home currency')).toBeOnTheScreen();
});
