// Replaces the native halves that most component tests import.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-quick-base64', () => jest.requireActual('base64-js'));
jest.mock('@stopfolio/mobile/platform/specs/NativeChecksum', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
