import type { ApiClient } from '@stopfolio/core/api/ApiClient';
import type { SnapshotImage, SnapshotRequest } from '@stopfolio/core/maps/mapSnapshots';
import type { RoutePoint } from '@stopfolio/core/maps/routePoints';
import type { MapCamera } from '@stopfolio/core/maps/viewport';
import type { Size } from '@stopfolio/core/foundation/geometry';
import type { ComponentType } from 'react';

/** The props of all three map views: the system's, MapLibre and the outline. */
export interface MapViewProps {
  /** The view moves to each new object, except to those that it reported itself. */
  camera: MapCamera;
  size: Size;
  route: RoutePoint[];
  /** Without it the map ignores gestures. */
  onCameraChange?: (camera: MapCamera) => void;
}

export interface StreetMapViewProps extends MapViewProps {
  /** The map could not load; the caller shows the outline instead. */
  onFailure: () => void;
}

/** A street-level map, which needs the network. */
export interface MapRenderer {
  /** The company that sees the viewed area, once the user agrees; null for the backend's tiles. */
  vendor: 'Apple' | 'Google' | null;
  MapView: ComponentType<StreetMapViewProps>;
  /** Resolves to the text to show on the map. Rejects when the map is unavailable. */
  fetchAttribution(apiClient: ApiClient): Promise<string>;
  captureSnapshot(request: SnapshotRequest, apiClient: ApiClient): Promise<SnapshotImage>;
  /** Must be mounted, beneath the screens, for `captureSnapshot` to succeed. */
  CaptureHost?: ComponentType;
}
