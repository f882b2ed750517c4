import { getCoordinatesAtOffset, type MapCamera } from '@stopfolio/core/maps/viewport';
import type { Point } from '@stopfolio/core/foundation/geometry';
import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { MapViewProps } from '../../adapters/MapRenderer';
import { useTheme } from '../../theme/useTheme';
import { OutlineLayer } from './OutlineLayer';
import { RouteOverlay } from './RouteOverlay';

/** Coasts and borders from bundled data. It needs no network. */
export function OutlineMapView({ camera, size, route, onCameraChange }: MapViewProps): ReactNode {
  const { colors } = useTheme();
  const dragStartRef = useRef<Point & { camera: MapCamera }>({ x: 0, y: 0, camera });
  const viewport = { ...camera, ...size };

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    dragStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, camera };
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const start = dragStartRef.current;
    const offset = { x: start.x - nativeEvent.pageX, y: start.y - nativeEvent.pageY };
    onCameraChange?.({
      center: getCoordinatesAtOffset(start.camera, offset),
      zoom: start.camera.zoom,
    });
  }

  return (
    <View
      style={[size, { backgroundColor: colors.accentTint }]}
      onStartShouldSetResponder={() => onCameraChange !== undefined}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}>
      <OutlineLayer viewport={viewport} />
      <RouteOverlay route={route} viewport={viewport} colors={colors} />
    </View>
  );
}
