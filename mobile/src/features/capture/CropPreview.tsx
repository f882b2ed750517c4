import type { CropSelection } from '@stopfolio/core/media/cropSelection';
import {
  FULL_IMAGE_CORNERS,
  scaleCorners,
  type Size,
  type Quadrilateral,
} from '@stopfolio/core/foundation/geometry';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { captureColors, captureSizes } from './captureTokens';

export interface CropPreviewProps {
  uri: string;
  selection: CropSelection;
  /** After the turn. */
  size: Size;
}

/** The turned picture, shaded outside the selection. */
export function CropPreview({
  uri,
  selection: { corners, quarterTurnCount },
  size,
}: CropPreviewProps): ReactNode {
  const buildPath = (outline: Quadrilateral): string =>
    `M${scaleCorners(outline, size)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}Z`;
  const unrotatedSize =
    quarterTurnCount % 2 === 0 ? size : { width: size.height, height: size.width };
  return (
    <View aria-hidden style={[styles.preview, size]}>
      <Image
        source={{ uri }}
        fadeDuration={0}
        style={[unrotatedSize, { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] }]}
      />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={buildPath(FULL_IMAGE_CORNERS) + buildPath(corners)}
          fill={captureColors.shade}
          fillRule="evenodd"
        />
        <Path
          d={buildPath(corners)}
          fill="none"
          stroke={captureColors.outline}
          strokeWidth={captureSizes.outline}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
