import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const device = {
  locale: 'en-GB',
  countryCode: 'GB',
  defaultServerOrigin: null,
  canChangeServer: true,
};
const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));

test('a phone without a server asks for one, and accepts only a secure address', async () => {
  const { apiClient } = await renderApp({
    adapters: { device },
    seedStorage: async () => '/settings/account',
  });
  await pressButton('Turn on sync');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await pressButton('Create account');
  expect(await screen.findByText(/Add your server’s address/)).toBeOnTheScreen();
  await pressButton('Close');

  await pressButton(/Server address/);
  fireEvent.changeText(await screen.findByLabelText('Address'), 'http://trips.example.com');
  await pressButton('Save');
  expect(await screen.findByText(/Use an https/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Address'), ' Trips.example.com/ ');
  jest.spyOn(apiClient, 'requestJson').mockRejectedValue(new Error('no network in this test'));
  await pressButton('Save');
  expect(await screen.findByText('https://trips.example.com')).toBeOnTheScreen();
  expect(apiClient.getServerOrigin()).toBe('https://trips.example.com');
});
