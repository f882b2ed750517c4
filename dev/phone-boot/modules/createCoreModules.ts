import {
  addInertMethods,
  exposeConstants,
  type NativeHost,
  type NativeModules,
  type NativeValue,
} from '../NativeHost';
import { WINDOW_SIZE } from '../ViewTree';

/** React Native's own modules, except those of the network. */
export function createCoreModules(
  { platform, globals }: NativeHost,
  getLaunchUrl: () => string | null,
  reportError: (message: string) => void,
): NativeModules {
  const metrics = { ...WINDOW_SIZE, scale: 1, fontScale: 1 };
  const linking = addInertMethods({ getInitialURL: async () => getLaunchUrl() });
  const accessibility = addInertMethods({});
  return {
    PlatformConstants: exposeConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      isTesting: false,
      ...(platform === 'ios'
        ? { osVersion: '18.0', interfaceIdiom: 'phone' }
        : { Version: 35, uiMode: 'normal' }),
    }),
    DeviceInfo: exposeConstants({ Dimensions: { window: metrics, screen: metrics } }),
    SourceCode: exposeConstants({
      scriptURL:
        platform === 'ios'
          ? 'file:///Stopfolio.app/main.jsbundle'
          : 'assets://index.android.bundle',
    }),
    AppState: exposeConstants({ initialAppState: 'active' }),
    I18nManager: exposeConstants({ isRTL: false }),
    StatusBarManager: exposeConstants({ HEIGHT: 24 }),
    Appearance: addInertMethods({ getColorScheme: () => 'light' }),
    ExceptionsManager: addInertMethods({
      reportException: ({ message }: { message: string }) => reportError(message),
    }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: globals.requestAnimationFrame,
      cancelIdleCallback: globals.clearTimeout,
    },
    NativeReactNativeFeatureFlagsCxx: {},
    [platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: addInertMethods({
      startAnimatingNode: (_id: number, _tag: number, _config: object, onEnd: NativeValue) =>
        globals.setTimeout(onEnd, 0, { finished: true }),
    }),
    ImageLoader: addInertMethods({}),
    ...(platform === 'ios'
      ? {
          LinkingManager: linking,
          AccessibilityManager: accessibility,
          KeyboardObserver: addInertMethods({}),
        }
      : {
          IntentAndroid: linking,
          AccessibilityInfo: accessibility,
          DeviceEventManager: addInertMethods({}),
        }),
  };
}
