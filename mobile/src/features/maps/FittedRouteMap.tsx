import { fitRouteViewport } from '@stopfolio/core/maps/routeDrawing';
import type { MapCamera } from '@stopfolio/core/maps/viewport';
import { useMemo, useState, type ReactNode } from 'react';
import type { MapViewProps } from '../../adapters/MapRenderer';
import { LiveMap } from './LiveMap';

export interface FittedRouteMapProps extends Pick<MapViewProps, 'route' | 'size'> {
  isInteractive?: boolean;
  maxZoom?: number;
}

/** Shows the whole route until the user moves the map. */
export function FittedRouteMap({
  route,
  size,
  isInteractive,
  maxZoom,
}: FittedRouteMapProps): ReactNode {
  const fittedCamera = useMemo(
    () => fitRouteViewport(route, size, maxZoom),
    [route, size, maxZoom],
  );
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  return (
    <LiveMap
      camera={movedCamera ?? fittedCamera}
      size={size}
      route={route}
      onCameraChange={isInteractive ? setMovedCamera : undefined}
    />
  );
}
