import { ROUTE_METRICS } from '@stopfolio/core/maps/routeDrawing';
import type { RoutePoint } from '@stopfolio/core/maps/routePoints';
import type { Viewport } from '@stopfolio/core/maps/viewport';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type MapViewProps } from 'react-native-maps';
import { STREET_MAP_COLORS } from '../../src/features/maps/mapTokens';
import { fonts } from '../../src/theme/tokens';
import { convertViewportToRegion } from './mapRegions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface SystemMapProps extends MapViewProps {
  ref: Ref<MapView>;
  viewport: Viewport;
  route: RoutePoint[];
}

/** Apple's or Google's map, north up, with the route line and numbered stops. */
export function SystemMap({ viewport, route, ...mapProps }: SystemMapProps): ReactNode {
  return (
    <MapView
      {...mapProps}
      style={{ width: viewport.width, height: viewport.height }}
      initialRegion={convertViewportToRegion(viewport)}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}>
      {route.length > 1 && (
        // A geodesic line takes the shorter way, across the antimeridian if need be.
        <Polyline
          geodesic
          coordinates={route.map(convertPoint)}
          strokeColor={STREET_MAP_COLORS.accent}
          strokeWidth={ROUTE_METRICS.lineWidth}
        />
      )}
      {route.map(point => (
        <Marker
          key={point.stopNumber}
          coordinate={convertPoint(point)}
          title={point.name}
          anchor={CENTER_ANCHOR}>
          <View style={styles.marker}>
            <Text allowFontScaling={false} style={styles.stopNumber}>
              {point.stopNumber}
            </Text>
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

function convertPoint({ lat, lon }: RoutePoint): LatLng {
  return { latitude: lat, longitude: lon };
}

const MARKER_SIZE = 2 * (ROUTE_METRICS.markerRadius + ROUTE_METRICS.haloWidth);

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: ROUTE_METRICS.haloWidth,
    borderColor: STREET_MAP_COLORS.panel,
    backgroundColor: STREET_MAP_COLORS.accentFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stopNumber: {
    fontFamily: fonts.bold,
    fontSize: ROUTE_METRICS.fontSize,
    color: STREET_MAP_COLORS.textOnAccent,
  },
});
