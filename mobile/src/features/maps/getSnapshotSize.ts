import type { Size } from '@stopfolio/core/foundation/geometry';
import { Dimensions } from 'react-native';
import { MAP_SIZES } from './mapTokens';

/** Fits the window, because Android captures only what is on screen. */
export function getSnapshotSize(aspectRatio: number): Size {
  const window = Dimensions.get('window');
  const width = Math.floor(
    Math.min(window.width, window.height * aspectRatio, MAP_SIZES.maxSnapshotWidth),
  );
  return { width, height: Math.round(width / aspectRatio) };
}
