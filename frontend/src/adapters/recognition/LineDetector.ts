import { removeStrayText } from '@stopfolio/core/extraction/receipts/layout/removeStrayText';
import { encloseText, getTextTilt } from '@stopfolio/core/extraction/receipts/layout/textGeometry';
import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import {
  containsPoint,
  FULL_IMAGE_CORNERS,
  getArea,
  getDistance,
  mapCorners,
  scaleCorners,
  type Quadrilateral,
} from '@stopfolio/core/foundation/geometry';
import * as ort from 'onnxruntime-web/wasm';
import { findTextLines } from './findTextLines';
import { getLineAspect, getMedianHeight } from './lineMeasures';
import { readBitmapPixels } from './readBitmapPixels';

/** Detection time grows with this area. Bounding the area, not a side, keeps long receipts legible. */
const DETECTION_PIXEL_COUNT = 500_000;
const MAX_UPSCALE = 2;
const SIDE_MULTIPLE = 32;
/** The model's input normalization, by channel. */
const CHANNEL_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];
/** In detection pixels. Lower lines merge with their neighbors, and short ones are missed. */
const MIN_RELIABLE_LINE_HEIGHT = 17;
const MIN_ZOOM_FACTOR = 1.3;
/** Merged lines seem tall, so this much zoom is taken whatever the height. */
const DECISIVE_ZOOM_FACTOR = 1.9;
/** In radians. Lines also merge when they are tilted further. */
const MAX_RELIABLE_TILT = 0.2;
/** In line heights. It holds the lines that the first pass missed. */
const ZOOM_MARGIN = 3;
const MIN_LINE_ASPECT = 1.5;

export class LineDetector {
  constructor(private readonly session: ort.InferenceSession) {}

  /** Searches the whole picture, and once more around the print if that is small or tilted. */
  async detectLines(bitmap: ImageBitmap): Promise<TextCorners[]> {
    const picture = scaleCorners(FULL_IMAGE_CORNERS, bitmap);
    const lines = await this.detectInRegion(bitmap, picture);
    const region = findZoomRegion(lines, picture);
    if (!region) {
      return lines;
    }
    const outerLines = lines.filter(line => !line.some(corner => containsPoint(region, corner)));
    return [...(await this.detectInRegion(bitmap, region)), ...outerLines];
  }

  private async detectInRegion(bitmap: ImageBitmap, region: Quadrilateral): Promise<TextCorners[]> {
    const [origin, topRight, , bottomLeft] = region;
    const scaleSide = (side: number): number =>
      Math.max(1, Math.round((side * getScale(region)) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
    const width = scaleSide(getDistance(origin, topRight));
    const height = scaleSide(getDistance(origin, bottomLeft));
    const input = createInputTensor(readBitmapPixels(bitmap, region, { width, height }));
    const [output] = Object.values(await this.session.run({ x: input }));
    return findTextLines(output?.data as Float32Array, { width, height }).map(corners =>
      mapCorners(scaleCorners(corners, { width: 1 / width, height: 1 / height }), ({ x, y }) => ({
        x: origin.x + x * (topRight.x - origin.x) + y * (bottomLeft.x - origin.x),
        y: origin.y + x * (topRight.y - origin.y) + y * (bottomLeft.y - origin.y),
      })),
    );
  }
}

function getScale(region: Quadrilateral): number {
  return Math.min(MAX_UPSCALE, Math.sqrt(DETECTION_PIXEL_COUNT / getArea(region)));
}

function findZoomRegion(lines: TextCorners[], picture: Quadrilateral): Quadrilateral | null {
  const longLines = lines.filter(line => getLineAspect(line) >= MIN_LINE_ASPECT);
  const boxes = removeStrayText(longLines.map(corners => ({ text: '', corners })));
  if (boxes.length === 0) {
    return null;
  }
  const region = encloseText(boxes, ZOOM_MARGIN);
  const isSmall = getMedianHeight(longLines) * getScale(picture) < MIN_RELIABLE_LINE_HEIGHT;
  const minZoomFactor = isSmall ? MIN_ZOOM_FACTOR : DECISIVE_ZOOM_FACTOR;
  const isTilted = Math.abs(getTextTilt(boxes)) > MAX_RELIABLE_TILT;
  return isTilted || getScale(region) >= minZoomFactor * getScale(picture) ? region : null;
}

function createInputTensor({ width, height, data }: RgbaImage): ort.Tensor {
  const pixelCount = width * height;
  const values = new Float32Array(CHANNEL_STATISTICS.length * pixelCount);
  CHANNEL_STATISTICS.forEach(({ mean, deviation }, channel) => {
    for (let index = 0; index < pixelCount; index++) {
      values[channel * pixelCount + index] = (data[index * 4 + channel]! / 255 - mean) / deviation;
    }
  });
  return new ort.Tensor('float32', values, [1, CHANNEL_STATISTICS.length, height, width]);
}
