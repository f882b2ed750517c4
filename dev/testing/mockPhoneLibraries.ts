// Replaces the phone-only libraries with their published mocks, or with the calls that start-up makes.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-fs', () => ({ exists: async () => false, readDir: async () => [] }));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({ getGenericPassword: async () => false }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({ setCategory: jest.fn() }));
jest.mock('react-native-webview', () => ({}));
jest.mock('@stopfolio/mobile/platform/specs/NativeStoreBilling', () => ({
  getPurchases: jest.fn(async () => []),
}));
jest.mock('@stopfolio/mobile/platform/specs/NativeTripWidgets', () => ({ setSummary: jest.fn() }));
jest.mock('@stopfolio/mobile/platform/specs/NativeScreenBrightness', () => ({
  setOverride: jest.fn(),
}));
