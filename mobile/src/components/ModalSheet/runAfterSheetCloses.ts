import { Platform } from 'react-native';

const IOS_DISMISS_DELAY_MS = 100;

/**
 * UIKit cannot present from, or dismiss the parent of, a sheet that is still closing: it leaves an
 * invisible controller that blocks every touch.
 */
export function runAfterSheetCloses(action: () => void): void {
  if (Platform.OS === 'ios') {
    setTimeout(action, IOS_DISMISS_DELAY_MS);
  } else {
    action();
  }
}
