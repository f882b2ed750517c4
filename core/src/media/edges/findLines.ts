import type { Size, Point } from '../../foundation/geometry';
import type { EdgePixel } from './findEdges';

/** The points where `x × normalX + y × normalY = offset`. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

const ANGLE_BIN_COUNT = 180;
const ANGLE_SPREAD_BIN_COUNT = 4;
const OFFSET_BIN_SIZE_PX = 2;
const MIN_VOTE_WEIGHT = 9;
const MAX_LINE_COUNT = 40;
/** Keeps stripes or wood grain from taking every slot. */
const MAX_PARALLEL_LINE_COUNT = 7;
const PARALLEL_COSINE = Math.cos(Math.PI / 9);
/** Paper curls, so its edge may deviate this far from a straight line. */
const LINE_TOLERANCE_PX = 2.5;

export interface DetectedLine extends Line {
  edges: EdgePixel[];
}

export function getSignedDistance(line: Line, { x, y }: Point): number {
  return x * line.normalX + y * line.normalY - line.offset;
}

export function getNormalCosine(first: Omit<Line, 'offset'>, second: Line): number {
  return first.normalX * second.normalX + first.normalY * second.normalY;
}

/** A Hough transform over directed edges: each line's normal points to its whiter side. */
export function findLines(edges: EdgePixel[], size: Size): DetectedLine[] {
  const edgesByAngle = Array.from({ length: ANGLE_BIN_COUNT }, (): EdgePixel[] => []);
  for (const edge of edges) {
    const turnFraction = Math.atan2(edge.normalY, edge.normalX) / (2 * Math.PI);
    const angleIndex = Math.round((turnFraction + 1) * ANGLE_BIN_COUNT);
    for (let spread = -ANGLE_SPREAD_BIN_COUNT; spread <= ANGLE_SPREAD_BIN_COUNT; spread++) {
      edgesByAngle[(angleIndex + spread) % ANGLE_BIN_COUNT]!.push(edge);
    }
  }
  const peaks = edgesByAngle
    .flatMap((voters, angleIndex) => findPeaks(voters, angleIndex, size))
    .sort((left, right) => right.weight - left.weight);

  const lines: DetectedLine[] = [];
  const assignedEdges = new Set<EdgePixel>();
  for (const peak of peaks) {
    const parallelLines = lines.filter(line => getNormalCosine(line, peak) > PARALLEL_COSINE);
    if (parallelLines.length >= MAX_PARALLEL_LINE_COUNT) {
      continue;
    }
    const voters = selectEdges(peak.voters, peak);
    if (voters.filter(edge => assignedEdges.has(edge)).length > voters.length * 0.7) {
      continue;
    }
    const line = fitLine(voters, peak);
    const lineEdges = selectEdges(edges, line);
    lineEdges.forEach(edge => assignedEdges.add(edge));
    if (lines.push({ ...line, edges: lineEdges }) === MAX_LINE_COUNT) {
      break;
    }
  }
  return lines;
}

interface Peak extends Line {
  weight: number;
  voters: EdgePixel[];
}

function findPeaks(voters: EdgePixel[], angleIndex: number, size: Size): Peak[] {
  const angle = (angleIndex / ANGLE_BIN_COUNT) * 2 * Math.PI;
  const normalX = Math.cos(angle);
  const normalY = Math.sin(angle);
  const originIndex = Math.ceil(Math.hypot(size.width, size.height) / OFFSET_BIN_SIZE_PX);
  const weights = new Float32Array(2 * originIndex + 1);
  for (const { x, y, weight } of voters) {
    weights[originIndex + Math.round((x * normalX + y * normalY) / OFFSET_BIN_SIZE_PX)]! += weight;
  }
  const peaks: Peak[] = [];
  for (let index = 1; index < weights.length - 1; index++) {
    const weight = weights[index]!;
    if (
      weight >= MIN_VOTE_WEIGHT &&
      weight > weights[index - 1]! &&
      weight >= weights[index + 1]!
    ) {
      const offset = (index - originIndex) * OFFSET_BIN_SIZE_PX;
      peaks.push({ normalX, normalY, offset, weight, voters });
    }
  }
  return peaks;
}

function selectEdges(edges: EdgePixel[], line: Line): EdgePixel[] {
  return edges.filter(
    edge =>
      Math.abs(getSignedDistance(line, edge)) <= LINE_TOLERANCE_PX &&
      getNormalCosine(edge, line) > PARALLEL_COSINE,
  );
}

/** Total least squares; the normal stays on the side of `estimate`'s. */
function fitLine(points: Point[], estimate: Line): Line {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normal = { normalX: -Math.sin(angle), normalY: Math.cos(angle) };
  const sign = getNormalCosine(normal, estimate) < 0 ? -1 : 1;
  const normalX = sign * normal.normalX;
  const normalY = sign * normal.normalY;
  return { normalX, normalY, offset: meanX * normalX + meanY * normalY };
}
