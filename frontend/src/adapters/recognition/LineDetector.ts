import {
  getDistance,
  mapCorners,
  rotateCorners,
  type Point,
} from '@stopfolio/core/foundation/geometry';
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import * as ort from 'onnxruntime-web/wasm';
import { DetectionService, Image, type OrtInferenceSession, type OrtModule } from 'paddleocr';
import { createWhiteCanvas } from './lineImages';

/** Detection time grows with this area. Bounding the area, not a side, keeps long receipts legible. */
const DETECTION_PIXEL_COUNT = 500_000;
const MAX_UPSCALE = 1.5;
const SIDE_MULTIPLE = 32;
const DETECTION_OPTIONS = {
  maxSideLength: 4000,
  boxScoreThreshold: 0.5,
  unclipRatio: 1.7,
  minimumAreaThreshold: 10,
};

export class LineDetector {
  private readonly service: DetectionService;

  constructor(session: ort.InferenceSession) {
    this.service = new DetectionService(
      ort as unknown as OrtModule,
      session as unknown as OrtInferenceSession,
      DETECTION_OPTIONS,
    );
  }

  /** Corners follow the lines' common axis. The text along it can still be upside down. */
  async detectLines(bitmap: ImageBitmap): Promise<TextCorners[]> {
    const scale = Math.min(
      MAX_UPSCALE,
      Math.sqrt(DETECTION_PIXEL_COUNT / (bitmap.width * bitmap.height)),
    );
    const scaleSide = (side: number): number =>
      Math.max(1, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
    const [width, height] = [scaleSide(bitmap.width), scaleSide(bitmap.height)];
    const context = createWhiteCanvas(width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
    const boxes = await this.service.run(new Image(width, height, 4, pixels));
    const restorePoint = ({ x, y }: Point): Point => ({
      x: Math.round((x * bitmap.width) / width),
      y: Math.round((y * bitmap.height) / height),
    });
    const lines = boxes.flatMap(box => (box.points ? [mapCorners(box.points, restorePoint)] : []));
    return alignWithCommonAxis(lines);
  }
}

function getEdge(start: Point, end: Point): { angle: number; length: number } {
  return { angle: Math.atan2(end.y - start.y, end.x - start.x), length: getDistance(start, end) };
}

function alignWithCommonAxis(lines: TextCorners[]): TextCorners[] {
  // Doubling the angles makes opposite directions agree and perpendicular ones cancel.
  const edges = lines.flatMap(([first, second, third]) => [
    getEdge(first, second),
    getEdge(second, third),
  ]);
  const sumComponent = (projectAngle: (angle: number) => number): number =>
    edges.reduce((sum, edge) => sum + edge.length * projectAngle(2 * edge.angle), 0);
  const axisAngle = Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
  const getAlignment = ([start, end]: TextCorners): number =>
    Math.cos(getEdge(start, end).angle - axisAngle);
  return lines.map(corners =>
    corners
      .map((_, index) => rotateCorners(corners, index))
      .reduce((best, rotated) => (getAlignment(rotated) > getAlignment(best) ? rotated : best)),
  );
}
