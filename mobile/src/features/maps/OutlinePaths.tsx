import { drawOutline } from '@stopfolio/core/maps/outlineDrawing';
import type { Viewport } from '@stopfolio/core/maps/viewport';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const LAND_OPACITY = 0.2;

export interface OutlinePathsProps {
  viewport: Viewport;
}

/** Land and borders over a transparent sea. Use it through `OutlineLayer`, which defers its data. */
export function OutlinePaths({ viewport }: OutlinePathsProps): ReactNode {
  const { colors } = useTheme();
  const {
    center: { lat, lon },
    zoom,
    width,
    height,
  } = viewport;
  const { landPath, borderPath } = useMemo(
    () => drawOutline({ center: { lat, lon }, zoom, width, height }),
    [lat, lon, zoom, width, height],
  );
  return (
    <Svg testID="outline-map" width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={landPath} fill={colors.accent} fillOpacity={LAND_OPACITY} />
      <Path d={borderPath} fill="none" stroke={colors.accentTint} strokeLinejoin="round" />
    </Svg>
  );
}
