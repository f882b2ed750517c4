import type { MapCamera } from '@stopfolio/core/maps/viewport';
import type { StreetMapViewProps } from '@stopfolio/mobile/src/adapters/MapRenderer';
import { STREET_MAP_COLORS } from '@stopfolio/mobile/src/features/maps/mapTokens';
import { RouteOverlay } from '@stopfolio/mobile/src/features/maps/RouteOverlay';
import { useServices } from '@stopfolio/mobile/src/services/useServices';
import type { MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { createMapLibreMap, getMapCamera, setMapCamera } from './createMapLibreMap';

export function MapLibreView(props: StreetMapViewProps): ReactNode {
  const { camera, size, route } = props;
  const { apiClient } = useServices();
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [reportedCameras] = useState(() => new WeakSet<MapCamera>());
  // MapLibre keeps the poles out of view, so its camera can differ from the requested one.
  const [shownCamera, setShownCamera] = useState(camera);
  const [isLoaded, setIsLoaded] = useState(false);
  const isInteractive = props.onCameraChange !== undefined;

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const createdMap = createMapLibreMap(
      containerRef.current as HTMLDivElement,
      apiClient,
      isInteractive,
    );
    setMapCamera(createdMap, propsRef.current.camera);
    // A tile that fails later leaves a gap, which is better than losing the whole map.
    const errorSubscription = createdMap.on('error', () => propsRef.current.onFailure());
    createdMap.on('load', () => {
      errorSubscription.unsubscribe();
      createdMap.on('error', () => {});
      setIsLoaded(true);
    });
    createdMap.on('move', () => {
      const movedCamera = getMapCamera(createdMap);
      reportedCameras.add(movedCamera);
      setShownCamera(movedCamera);
      propsRef.current.onCameraChange?.(movedCamera);
    });
    setMap(createdMap);
    return () => createdMap.remove();
  }, [apiClient, isInteractive, reportedCameras]);

  useEffect(() => {
    if (map && !reportedCameras.has(camera)) {
      setMapCamera(map, camera);
    }
  }, [map, camera, reportedCameras]);

  return (
    <div
      aria-busy={!isLoaded}
      data-testid="street-map"
      style={{ position: 'relative', opacity: Number(isLoaded) }}>
      <div ref={containerRef} style={size} />
      <RouteOverlay
        route={route}
        viewport={{ ...shownCamera, ...size }}
        colors={STREET_MAP_COLORS}
      />
    </div>
  );
}
