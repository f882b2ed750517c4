import type { DecodedImage, RgbaImage } from '../../foundation/adapters/ImageProcessor';
import {
  clampFraction,
  getArea,
  getDistance,
  limitLongSide,
  mapCorners,
  rotateCorners,
  type Quadrilateral,
} from '../../foundation/geometry';
import { findEdges } from './findEdges';
import { findLines, type DetectedLine } from './findLines';
import { findOutlines, type Outline } from './findOutlines';
import { extractPlanes } from './imagePlanes';
import { buildSurfaceGrid, measureRegion, type RegionMeasures } from './measureRegion';

export const DETECTION_SIDE_PX = 320;
const MEASURED_OUTLINE_COUNT = 24;
/** A small dark rectangle is usually a portrait or a code printed on the page. */
const MIN_DARK_PAGE_AREA_FRACTION = 0.18;
const DARK_PAGE_SCORE_FACTOR = 0.6;
const TYPICAL_PRINT_DENSITY = 0.15;
const MAX_EXCLUDED_PRINT_FRACTION = 0.04;
const MIN_SCORE_PER_SIDE_PX = 0.2;

/** Resolves to null when no page stands out, as in a scan or a screenshot. */
export async function detectPageCorners(image: DecodedImage): Promise<Quadrilateral | null> {
  return findPageCorners(await image.readPixels(limitLongSide(image, DETECTION_SIDE_PX)));
}

/** The thresholds assume an image of about `DETECTION_SIDE_PX` on its long side. */
export function findPageCorners(image: RgbaImage): Quadrilateral | null {
  const { width, height } = image;
  const planes = extractPlanes(image);
  const lines = findLines(findEdges(planes), image);
  const darkOutlines = findOutlines(lines.map(reverseLine), image)
    .filter(({ corners }) => getArea(corners) >= MIN_DARK_PAGE_AREA_FRACTION * width * height)
    .map(({ corners, score }) => ({ corners, score: score * DARK_PAGE_SCORE_FACTOR }));
  const grid = buildSurfaceGrid(planes);
  const [best] = [...findOutlines(lines, image), ...darkOutlines]
    .sort(compareOutlines)
    .slice(0, MEASURED_OUTLINE_COUNT)
    .map(({ corners, score }) => ({
      corners,
      score: score * rateRegion(measureRegion(grid, corners)),
    }))
    .sort(compareOutlines);
  if (!best || best.score < MIN_SCORE_PER_SIDE_PX * Math.max(width, height)) {
    return null;
  }
  return mapCorners(orientUpright(best.corners), ({ x, y }) => ({
    x: clampFraction(x / (width - 1)),
    y: clampFraction(y / (height - 1)),
  }));
}

function compareOutlines(left: Outline, right: Outline): number {
  return right.score - left.score;
}

function reverseLine({ normalX, normalY, offset, edges }: DetectedLine): DetectedLine {
  return { normalX: -normalX, normalY: -normalY, offset: -offset, edges };
}

/** From 0 to 1: a page is pale, holds print, and leaves none of it outside. */
function rateRegion({ whiteness, printDensity, excludedPrintFraction }: RegionMeasures): number {
  return (
    (0.5 + whiteness / 510) *
    (0.4 + 0.6 * clampFraction(printDensity / TYPICAL_PRINT_DENSITY)) *
    clampFraction(1 - excludedPrintFraction / MAX_EXCLUDED_PRINT_FRACTION)
  );
}

/** Starts at the corner from which the outline runs most nearly to the right. */
function orientUpright(corners: Quadrilateral): Quadrilateral {
  const getCosine = ([start, end]: Quadrilateral): number =>
    (end.x - start.x) / getDistance(start, end);
  return [1, 2, 3]
    .map(quarterTurnCount => rotateCorners(corners, quarterTurnCount))
    .reduce((best, rotated) => (getCosine(rotated) > getCosine(best) ? rotated : best), corners);
}
