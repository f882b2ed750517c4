import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import {
  getBounds,
  mapCorners,
  type Rectangle,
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
const MIN_RELIABLE_LINE_HEIGHT = 16;
const MIN_ZOOM_FACTOR = 1.3;
/** In line heights. It holds the lines that the first pass missed. */
const ZOOM_MARGIN = 3;
const MIN_LINE_ASPECT = 2;

export class LineDetector {
  constructor(private readonly session: ort.InferenceSession) {}

  /** Searches the whole picture, and once more around the text if that is small in it. */
  async detectLines(bitmap: ImageBitmap): Promise<TextCorners[]> {
    const picture = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
    const lines = await this.detectInRegion(bitmap, picture);
    const zoomRegion = findZoomRegion(lines, picture);
    return zoomRegion ? this.detectInRegion(bitmap, zoomRegion) : lines;
  }

  private async detectInRegion(bitmap: ImageBitmap, region: Rectangle): Promise<TextCorners[]> {
    const scaleSide = (side: number): number =>
      Math.max(1, Math.round((side * getScale(region)) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
    const size = { width: scaleSide(region.width), height: scaleSide(region.height) };
    const input = createInputTensor(readBitmapPixels(bitmap, region, size));
    const [output] = Object.values(await this.session.run({ x: input }));
    return findTextLines(output?.data as Float32Array, size).map(corners =>
      mapCorners(corners, ({ x, y }) => ({
        x: region.x + (x * region.width) / size.width,
        y: region.y + (y * region.height) / size.height,
      })),
    );
  }
}

function getScale({ width, height }: Rectangle): number {
  return Math.min(MAX_UPSCALE, Math.sqrt(DETECTION_PIXEL_COUNT / (width * height)));
}

function findZoomRegion(lines: TextCorners[], picture: Rectangle): Rectangle | null {
  const longLines = lines.filter(line => getLineAspect(line) >= MIN_LINE_ASPECT);
  const lineHeight = getMedianHeight(longLines);
  if (lineHeight * getScale(picture) >= MIN_RELIABLE_LINE_HEIGHT) {
    return null;
  }
  const { x, y, width, height } = getBounds(longLines.flat());
  const margin = ZOOM_MARGIN * lineHeight;
  const region = getBounds([
    { x: Math.max(0, x - margin), y: Math.max(0, y - margin) },
    {
      x: Math.min(picture.width, x + width + margin),
      y: Math.min(picture.height, y + height + margin),
    },
  ]);
  return getScale(region) >= MIN_ZOOM_FACTOR * getScale(picture) ? region : null;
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
