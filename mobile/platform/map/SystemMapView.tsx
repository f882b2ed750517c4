import type { MapCamera } from '@stopfolio/core/maps/viewport';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import type { MapViewProps } from '../../src/adapters/MapRenderer';
import { convertRegionToCamera, convertViewportToRegion } from './mapRegions';
import { SystemMap } from './SystemMap';

export function SystemMapView({ camera, size, route, onCameraChange }: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [reportedCameras] = useState(() => new WeakSet<MapCamera>());

  useEffect(() => {
    if (isReady && !reportedCameras.has(camera)) {
      mapRef.current?.animateToRegion(convertViewportToRegion({ ...camera, ...size }), 0);
    }
  }, [isReady, camera, size, reportedCameras]);

  function reportRegion(region: Region): void {
    // Before it is ready, a map reports its default region.
    if (isReady) {
      const movedCamera = convertRegionToCamera(region, size.width);
      reportedCameras.add(movedCamera);
      onCameraChange?.(movedCamera);
    }
  }

  return (
    <SystemMap
      ref={mapRef}
      viewport={{ ...camera, ...size }}
      route={route}
      scrollEnabled={onCameraChange !== undefined}
      zoomEnabled={onCameraChange !== undefined}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
    />
  );
}
