import { projectRoute, ROUTE_METRICS } from '@stopfolio/core/maps/routeDrawing';
import { listRoutePoints, type RoutePoint } from '@stopfolio/core/maps/routePoints';
import { formatPathData } from '@stopfolio/core/maps/svgPath';
import {
  fitViewport,
  getCoordinatesAtOffset,
  WORLD_CAMERA,
  type Viewport,
} from '@stopfolio/core/maps/viewport';
import type { Size } from '@stopfolio/core/foundation/geometry';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { MAP_SIZES } from './mapTokens';
import { MeasuredView } from '../../components/MeasuredView';
import { OutlineLayer } from './OutlineLayer';

export interface RouteCoverProps {
  stops: Stop[];
}

/** Fills its parent with the unlabelled route, or with the world while no stop is located. */
export function RouteCover({ stops }: RouteCoverProps): ReactNode {
  return (
    <MeasuredView style={StyleSheet.absoluteFill}>
      {size => <CoverDrawing route={listRoutePoints(stops)} size={size} />}
    </MeasuredView>
  );
}

function fitCoverViewport(route: RoutePoint[], size: Size): Viewport {
  const { coverBadgeInset, coverPadding } = MAP_SIZES;
  const camera = fitViewport(
    route,
    { ...size, height: size.height - coverBadgeInset },
    coverPadding,
  );
  return {
    ...camera,
    ...size,
    center: getCoordinatesAtOffset(camera, { x: 0, y: -coverBadgeInset / 2 }),
  };
}

function CoverDrawing({ route, size }: { route: RoutePoint[]; size: Size }): ReactNode {
  const { colors } = useTheme();
  const viewport = route.length > 0 ? fitCoverViewport(route, size) : { ...WORLD_CAMERA, ...size };
  const points = projectRoute(route, viewport);
  return (
    <>
      <OutlineLayer viewport={viewport} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={formatPathData(points)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={ROUTE_METRICS.lineWidth}
          strokeLinejoin="round"
        />
        {points.map(({ x, y, stopNumber }) => (
          <Circle
            key={stopNumber}
            cx={x}
            cy={y}
            r={MAP_SIZES.coverMarkerRadius}
            fill={colors.accentFill}
            stroke={colors.panel}
            strokeWidth={ROUTE_METRICS.haloWidth}
          />
        ))}
      </Svg>
    </>
  );
}
