import { createFakeAdapters } from '@stopfolio/dev/fakes/createFakeAdapters';
import { createServices } from './createServices';
import { eraseDeviceData } from './eraseDeviceData';

test('erasing clears the widgets and cancels the notifications', async () => {
  const adapters = await createFakeAdapters({ widgetPublisher: { clearWidgets: jest.fn() } });
  jest.spyOn(adapters.notificationScheduler, 'cancelAllNotifications');
  await eraseDeviceData(await createServices(adapters));
  expect(adapters.widgetPublisher.clearWidgets).toHaveBeenCalledTimes(1);
  expect(adapters.notificationScheduler.cancelAllNotifications).toHaveBeenCalledTimes(1);
});
