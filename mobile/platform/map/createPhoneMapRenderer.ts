import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { MapRenderer } from '../../src/adapters/MapRenderer';
import { createLazyComponent } from '../../src/components/LazyComponent';
import { createSnapshotCapturer } from './createSnapshotCapturer';

export function createPhoneMapRenderer(): MapRenderer | null {
  // Mounting Google's map without a key crashes the app.
  if (Platform.OS === 'android' && !Config.GOOGLE_MAPS_API_KEY) {
    return null;
  }
  return {
    vendor: Platform.OS === 'ios' ? 'Apple' : 'Google',
    MapView: createLazyComponent(async () => (await import('./SystemMapView')).SystemMapView),
    // Both maps draw their own logo and legal notice.
    fetchAttribution: async () => '',
    ...createSnapshotCapturer(),
  };
}
