import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { getDistance } from '@stopfolio/core/foundation/geometry';

export function getLineHeight([topLeft, , , bottomLeft]: TextCorners): number {
  return getDistance(topLeft, bottomLeft) || 1;
}

/** Width over height. */
export function getLineAspect(corners: TextCorners): number {
  return getDistance(corners[0], corners[1]) / getLineHeight(corners);
}

/** Infinite for no lines. */
export function getMedianHeight(lines: TextCorners[]): number {
  const heights = lines.map(getLineHeight).sort((first, second) => first - second);
  return heights[heights.length >> 1] ?? Infinity;
}

/** An ideograph has the width of two letters. */
export function countColumns(text: string): number {
  return text.replace(/\p{Script=Han}/gu, '..').length;
}
