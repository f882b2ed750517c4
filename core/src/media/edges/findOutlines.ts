import { getArea, type Size, type Point, type Quadrilateral } from '../../foundation/geometry';
import { getNormalCosine, type DetectedLine, type Line } from './findLines';

/** A candidate page, in pixels. */
export interface Outline {
  corners: Quadrilateral;
  /** The length of its perimeter that follows edges, less penalties, in pixels. */
  score: number;
}

/** A line whose normal points into the page. */
interface Side extends Line {
  /** Entry n sums the edge weights before position n; null for a border of the image. */
  cumulativeWeights: Float32Array | null;
  /** The corners at which a clockwise outline can leave this side. */
  corners: Corner[];
}

interface Corner extends Point {
  nextSide: Side;
}

const MAX_CORNER_COSINE = Math.cos(Math.PI / 3.2);
const MIN_OPPOSITE_COSINE = -Math.cos(Math.PI / 5);
const MAX_OVERHANG_FRACTION = 0.06;
const MIN_AREA_FRACTION = 0.05;
const MIN_SIDE_LENGTH_PX = 16;
const MIN_SIDE_SUPPORT = 0.2;
const GAP_PENALTY = 0.35;
/** An edge that continues past a corner belongs to something larger than the outline. */
const OVERSHOOT_LENGTH_PX = 16;
const OVERSHOOT_PENALTY = 1.5;

/** Scores each convex quadrilateral whose sides are `lines`, normals inward, or image borders. */
export function findOutlines(lines: DetectedLine[], size: Size): Outline[] {
  const sides = connectSides(lines, size);
  const outlines: Outline[] = [];
  for (const side of sides) {
    for (const first of side.corners) {
      for (const second of first.nextSide.corners) {
        if (second.y < first.y || getNormalCosine(side, second.nextSide) > MIN_OPPOSITE_COSINE) {
          continue;
        }
        const firstScore = scoreSide(first, second);
        for (const third of firstScore > -Infinity ? second.nextSide.corners : []) {
          const fourth = third.nextSide.corners.find(corner => corner.nextSide === side);
          // Starting at the highest corner visits each outline once.
          if (!fourth || Math.min(third.y, fourth.y) < first.y) {
            continue;
          }
          const corners = [first, second, third, fourth] as const;
          const score =
            firstScore +
            scoreSide(second, third) +
            scoreSide(third, fourth) +
            scoreSide(fourth, first);
          if (score > 0 && isPlausiblePage(corners, size)) {
            outlines.push({ corners, score });
          }
        }
      }
    }
  }
  return outlines;
}

function isPlausiblePage(corners: readonly [Corner, Corner, Corner, Corner], size: Size): boolean {
  return (
    corners.filter(corner => corner.nextSide.cumulativeWeights).length >= 2 &&
    getNormalCosine(corners[0].nextSide, corners[2].nextSide) <= MIN_OPPOSITE_COSINE &&
    getArea(corners) >= MIN_AREA_FRACTION * size.width * size.height
  );
}

function connectSides(lines: DetectedLine[], size: Size): Side[] {
  const borders: Line[] = [
    { normalX: 0, normalY: 1, offset: 0 },
    { normalX: -1, normalY: 0, offset: 1 - size.width },
    { normalX: 0, normalY: -1, offset: 1 - size.height },
    { normalX: 1, normalY: 0, offset: 0 },
  ];
  const sides = [...lines, ...borders].map(({ normalX, normalY, offset }, index): Side => {
    const line = lines[index];
    const cumulativeWeights = line ? accumulateWeights(line, size) : null;
    return { normalX, normalY, offset, cumulativeWeights, corners: [] };
  });
  for (const side of sides) {
    for (const nextSide of sides) {
      const sine = side.normalX * nextSide.normalY - side.normalY * nextSide.normalX;
      const x = (side.offset * nextSide.normalY - nextSide.offset * side.normalY) / sine;
      const y = (nextSide.offset * side.normalX - side.offset * nextSide.normalX) / sine;
      const overhang =
        Math.max(Math.abs(x / size.width - 0.5), Math.abs(y / size.height - 0.5)) - 0.5;
      const cosine = Math.abs(getNormalCosine(side, nextSide));
      if (sine > 0 && cosine <= MAX_CORNER_COSINE && overhang <= MAX_OVERHANG_FRACTION) {
        side.corners.push({ x, y, nextSide });
      }
    }
  }
  return sides;
}

/** The index in `weights` of `point`'s projection; it increases clockwise around the page. */
function getPositionIndex(line: Line, { x, y }: Point, weights: Float32Array): number {
  return Math.round(x * line.normalY - y * line.normalX + weights.length / 2);
}

function accumulateWeights(line: DetectedLine, { width, height }: Size): Float32Array {
  const weights = new Float32Array(3 * (width + height + OVERSHOOT_LENGTH_PX));
  for (const edge of line.edges) {
    const index = getPositionIndex(line, edge, weights);
    // Pixels on a diagonal are more than one unit apart, so each covers two positions.
    weights[index] = Math.max(weights[index]!, edge.weight);
    weights[index + 1] = Math.max(weights[index + 1]!, edge.weight);
  }
  for (let index = 1; index < weights.length; index++) {
    weights[index]! += weights[index - 1]!;
  }
  return weights;
}

function scoreSide(start: Corner, end: Corner): number {
  const side = start.nextSide;
  const weights = side.cumulativeWeights;
  const length = (end.x - start.x) * side.normalY - (end.y - start.y) * side.normalX;
  if (length < MIN_SIDE_LENGTH_PX) {
    return -Infinity;
  }
  if (!weights) {
    return 0;
  }
  const startIndex = getPositionIndex(side, start, weights);
  const endIndex = getPositionIndex(side, end, weights);
  const support = weights[endIndex]! - weights[startIndex]!;
  const overshoot =
    weights[endIndex + OVERSHOOT_LENGTH_PX]! - weights[startIndex - OVERSHOOT_LENGTH_PX]! - support;
  return support < MIN_SIDE_SUPPORT * length
    ? -Infinity
    : support - GAP_PENALTY * (length - support) - OVERSHOOT_PENALTY * overshoot;
}
