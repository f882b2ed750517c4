import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { getDistance, type Point, type Size } from '@stopfolio/core/foundation/geometry';

/** Connected pixels of the probability map: the core of one line. */
interface Region {
  pixelIndexes: Int32Array;
  center: Point;
  /** Of the principal axis, in radians. */
  angle: number;
  /** Standard deviations along and across that axis. */
  length: number;
  thickness: number;
}

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_PIXEL_COUNT = 12;
const MIN_CORE_HEIGHT = 2;
/** The model marks a line shrunk by a margin of about this times its area over its perimeter. */
const MARGIN_RATIO = 1.7;
/** A shorter region, such as one digit, has no direction of its own. */
const MIN_DIRECTED_ASPECT = 2.5;

/**
 * Turns the detection model's text probability of each pixel into one rectangle per line. The
 * corners follow the lines' common axis. The text along it can still be upside down.
 */
export function findTextLines(probabilities: Float32Array, size: Size): TextCorners[] {
  const regions = listComponents(probabilities, size).map(pixels => measureRegion(pixels, size));
  const axisAngle = getMeanAxis(regions, ({ length, thickness }) => length - thickness);
  const directedRegions = regions.filter(
    ({ length, thickness }) => length > MIN_DIRECTED_ASPECT * thickness,
  );
  const alignedRegions = directedRegions.filter(
    ({ angle }) => Math.abs(Math.cos(angle - axisAngle)) > Math.SQRT1_2,
  );
  return regions.flatMap(region => {
    const ownAngle =
      alignedRegions.includes(region) || alignedRegions.length === 0
        ? region.angle
        : getMeanAxis(
            alignedRegions,
            other => other.length / (1 + getDistance(region.center, other.center)) ** 2,
          );
    const angle = Math.cos(ownAngle - axisAngle) < 0 ? ownAngle + Math.PI : ownAngle;
    const corners = encloseRegion(region, angle, size);
    return corners ? [corners] : [];
  });
}

function listComponents(probabilities: Float32Array, { width, height }: Size): Int32Array[] {
  const isVisited = new Uint8Array(width * height);
  const queue = new Int32Array(width * height);
  const components: Int32Array[] = [];
  let queueLength = 0;
  function visitPixel(index: number): void {
    if (probabilities[index]! > MIN_PIXEL_PROBABILITY && !isVisited[index]) {
      isVisited[index] = 1;
      queue[queueLength++] = index;
    }
  }
  for (let seedIndex = 0; seedIndex < isVisited.length; seedIndex++) {
    const start = queueLength;
    let probabilitySum = 0;
    visitPixel(seedIndex);
    for (let position = start; position < queueLength; position++) {
      const index = queue[position]!;
      probabilitySum += probabilities[index]!;
      visitPixel(index % width > 0 ? index - 1 : index);
      visitPixel(index % width < width - 1 ? index + 1 : index);
      visitPixel(index >= width ? index - width : index);
      visitPixel(index + width < isVisited.length ? index + width : index);
    }
    const pixelCount = queueLength - start;
    if (pixelCount >= MIN_PIXEL_COUNT && probabilitySum >= MIN_MEAN_PROBABILITY * pixelCount) {
      components.push(queue.subarray(start, queueLength));
    }
  }
  return components;
}

function measureRegion(pixelIndexes: Int32Array, { width }: Size): Region {
  let [sumX, sumY, sumXx, sumXy, sumYy] = [0, 0, 0, 0, 0];
  for (const index of pixelIndexes) {
    const x = index % width;
    const y = (index - x) / width;
    sumX += x;
    sumY += y;
    sumXx += x * x;
    sumXy += x * y;
    sumYy += y * y;
  }
  const count = pixelIndexes.length;
  const center = { x: sumX / count, y: sumY / count };
  const varianceX = sumXx / count - center.x ** 2;
  const varianceY = sumYy / count - center.y ** 2;
  const covariance = sumXy / count - center.x * center.y;
  const meanVariance = (varianceX + varianceY) / 2;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  return {
    pixelIndexes,
    center,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    length: Math.sqrt(meanVariance + spread),
    thickness: Math.sqrt(Math.max(0, meanVariance - spread)),
  };
}

/** Doubling the angles makes opposite directions agree and perpendicular ones cancel. */
function getMeanAxis(regions: Region[], getWeight: (region: Region) => number): number {
  const sumComponent = (projectAngle: (angle: number) => number): number =>
    regions.reduce((sum, region) => sum + getWeight(region) * projectAngle(2 * region.angle), 0);
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}

function encloseRegion({ pixelIndexes }: Region, angle: number, size: Size): TextCorners | null {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const index of pixelIndexes) {
    const x = (index % size.width) + 0.5;
    const y = Math.floor(index / size.width) + 0.5;
    left = Math.min(left, x * cosine + y * sine);
    right = Math.max(right, x * cosine + y * sine);
    top = Math.min(top, y * cosine - x * sine);
    bottom = Math.max(bottom, y * cosine - x * sine);
  }
  const [width, height] = [right - left, bottom - top];
  if (Math.min(width, height) < MIN_CORE_HEIGHT) {
    return null;
  }
  const margin = (MARGIN_RATIO * width * height) / (2 * (width + height));
  const getPoint = (along: number, across: number): Point => ({
    x: along * cosine - across * sine,
    y: along * sine + across * cosine,
  });
  return [
    getPoint(left - margin, top - margin),
    getPoint(right + margin, top - margin),
    getPoint(right + margin, bottom + margin),
    getPoint(left - margin, bottom + margin),
  ];
}
