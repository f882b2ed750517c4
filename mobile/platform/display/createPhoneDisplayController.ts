import type { DisplayController } from '@stopfolio/core/foundation/adapters/DisplayController';
import { AppState } from 'react-native';
import NativeScreenBrightness from '../specs/NativeScreenBrightness';

export function createPhoneDisplayController(): DisplayController {
  let requestCount = 0;
  return {
    controlsBrightness: true,
    keepScreenBright() {
      requestCount++;
      NativeScreenBrightness.setOverride(true);
      // On iOS the brightness is the system's, and would stay raised in other apps.
      const subscription = AppState.addEventListener('change', state =>
        NativeScreenBrightness.setOverride(state === 'active'),
      );
      return () => {
        subscription.remove();
        if (--requestCount === 0) {
          NativeScreenBrightness.setOverride(false);
        }
      };
    },
  };
}
