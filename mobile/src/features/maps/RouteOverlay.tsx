import { drawRoute, ROUTE_METRICS } from '@stopfolio/core/maps/routeDrawing';
import type { RoutePoint } from '@stopfolio/core/maps/routePoints';
import type { Viewport } from '@stopfolio/core/maps/viewport';
import type { Point } from '@stopfolio/core/foundation/geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text, type TextProps } from 'react-native-svg';
import type { Palette } from '../../theme/palettes';
import { fonts } from '../../theme/tokens';

export interface RouteOverlayProps {
  route: RoutePoint[];
  viewport: Viewport;
  colors: Palette;
}

/** The route line with numbered, named stops, over any map. */
export function RouteOverlay({ route, viewport, colors }: RouteOverlayProps): ReactNode {
  const { linePath, markers } = drawRoute(route, viewport);
  const { lineWidth, markerRadius, haloWidth } = ROUTE_METRICS;
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path
          testID="route-line"
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={lineWidth}
          strokeLinejoin="round"
        />
        {markers.map(({ x, y, text, width, label }) => (
          <G key={text}>
            <Rect
              x={x - width / 2}
              y={y - markerRadius}
              width={width}
              height={2 * markerRadius}
              rx={markerRadius}
              fill={colors.accentFill}
              stroke={colors.panel}
              strokeWidth={haloWidth}
            />
            <CenteredText center={{ x, y }} fill={colors.textOnAccent}>
              {text}
            </CenteredText>
            {label && (
              <>
                <CenteredText
                  center={label}
                  stroke={colors.panel}
                  strokeWidth={2 * haloWidth}
                  strokeLinejoin="round">
                  {label.text}
                </CenteredText>
                <CenteredText center={label} fill={colors.textPrimary}>
                  {label.text}
                </CenteredText>
              </>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

function CenteredText({ center, ...textProps }: TextProps & { center: Point }): ReactNode {
  return (
    <Text
      {...textProps}
      x={center.x}
      y={center.y + ROUTE_METRICS.baselineOffset}
      textAnchor="middle"
      fontFamily={fonts.bold}
      fontSize={ROUTE_METRICS.fontSize}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
});
