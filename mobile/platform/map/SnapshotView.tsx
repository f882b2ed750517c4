import type { SnapshotRequest } from '@stopfolio/core/maps/mapSnapshots';
import { toByteArray } from 'react-native-quick-base64';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type MapView from 'react-native-maps';
import { convertViewportToRegion } from './mapRegions';
import { SystemMap } from './SystemMap';

const JPEG_QUALITY = 0.8;

export interface SnapshotViewProps {
  request: SnapshotRequest;
  onCapture: (bytes: Uint8Array) => void;
  onFailure: (error: unknown) => void;
}

/** A map that captures itself. It stays on screen, covered: Android draws no hidden map. */
export function SnapshotView({ request, onCapture, onFailure }: SnapshotViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);

  function captureMap(): void {
    const { width, height } = request.viewport;
    const region = convertViewportToRegion(request.viewport);
    mapRef.current
      // Base64, because a file result would land in iOS's backed-up Documents directory.
      ?.takeSnapshot({
        width,
        height,
        region,
        format: 'jpg',
        quality: JPEG_QUALITY,
        result: 'base64',
      })
      .then(base64 => onCapture(toByteArray(base64.replace(/\s/g, ''))))
      .catch(onFailure);
  }

  return (
    <View aria-hidden collapsable={false} style={styles.host}>
      <SystemMap
        ref={mapRef}
        {...request}
        // iOS loads the snapshot's map separately; Android copies the view, so its tiles must be in.
        {...(Platform.OS === 'ios' ? { onMapReady: captureMap } : { onMapLoaded: captureMap })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute', pointerEvents: 'none' } });
