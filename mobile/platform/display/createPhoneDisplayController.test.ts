import { AppState } from 'react-native';
import NativeScreenBrightness from '../specs/NativeScreenBrightness';
import { createPhoneDisplayController } from './createPhoneDisplayController';

jest.mock('../specs/NativeScreenBrightness', () => ({ setOverride: jest.fn() }));

test('the screen is bright only while a request is open and the app is active', () => {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const setAppState = state => listeners.forEach(listener => listener(state));
  const isBright = () => NativeScreenBrightness.setOverride.mock.lastCall[0];
  const display = createPhoneDisplayController();

  const endFirstRequest = display.keepScreenBright();
  const endSecondRequest = display.keepScreenBright();
  endFirstRequest();
  expect(isBright()).toBe(true);
  setAppState('inactive');
  expect(isBright()).toBe(false);
  setAppState('active');
  expect(isBright()).toBe(true);
  endSecondRequest();
  setAppState('active');
  expect(isBright()).toBe(false);
});
