import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import {
  FULL_IMAGE_CORNERS,
  getCorner,
  getDistance,
  mapCorners,
  scaleCorners,
  type Size,
  type Quadrilateral,
} from '@stopfolio/core/foundation/geometry';
import { calculateHomography, invertMatrix } from '@stopfolio/core/media/perspective';

type Color = readonly [red: number, green: number, blue: number];
/** Coordinates are fractions of the painted area. */
type Painter = (x: number, y: number) => Color;

export interface PagePhoto extends RgbaImage {
  corners: Quadrilateral;
}

/** A deterministic value from 0 to 1. */
function hashNumbers(first: number, second: number): number {
  const mixed = Math.imul(Math.imul(first, 374761393) + Math.imul(second, 668265263), 1274126177);
  return (Math.imul(mixed ^ (mixed >>> 15), 2246822519) >>> 0) / 2 ** 32;
}

function createPagePainter(paper: Color, ink: Color): Painter {
  return (x, y) => {
    const isOnTextLine = Math.abs(x - 0.5) < 0.42 && Math.abs(y - 0.5) < 0.44 && (y * 28) % 1 < 0.4;
    return isOnTextLine && hashNumbers(x * 90, y * 28) > 0.55 && hashNumbers(x * 6, y * 28) > 0.25
      ? ink
      : paper;
  };
}

const paintReceipt = createPagePainter([244, 244, 240], [50, 50, 55]);
const paintWood: Painter = (x, y) => {
  const grain = 18 * Math.sin(y * 90 + 3 * Math.sin(x * 7)) - ((y * 5) % 1 < 0.02 ? 50 : 0);
  return [150 + grain, 104 + grain, 70 + grain];
};

export const SCENES = {
  'wooden table': { paintTable: paintWood, paintPage: paintReceipt },
  'white table': { paintTable: () => [228, 226, 218], paintPage: paintReceipt },
  'checked cloth': {
    paintTable: (x, y) =>
      (Math.floor(x * 9) + Math.floor(y * 12)) % 2 ? [170, 40, 45] : [210, 195, 175],
    paintPage: paintReceipt,
  },
  'plate and phone': {
    paintTable(x, y) {
      if (Math.hypot(x - 1, y - 0.1) < 0.3) {
        return [215, 220, 226];
      }
      return x < 0.3 && y > 0.55 ? [22, 22, 26] : paintWood(y, x);
    },
    paintPage: paintReceipt,
  },
  'thumb on the edge': {
    paintTable: () => [70, 75, 82],
    paintPage: (x, y) =>
      Math.hypot(x * 0.5, y - 0.9) < 0.13 ? [205, 150, 125] : paintReceipt(x, y),
  },
  'dark passport': {
    paintTable: () => [222, 218, 208],
    paintPage: createPagePainter([96, 28, 44], [150, 118, 50]),
  },
} satisfies Record<string, { paintTable: Painter; paintPage: Painter }>;

export type SceneName = keyof typeof SCENES;

/** Draws a tilted page in perspective, under uneven light, with a shadow and sensor noise. */
export function drawPagePhoto(sceneName: SceneName, seed: number, size: Size): PagePhoto {
  const { paintTable, paintPage }: { paintTable: Painter; paintPage: Painter } = SCENES[sceneName];
  const { width, height } = size;
  const corners = samplePageCorners(seed, width / height);
  const [a, b, c, d, e, f, g, h, i] = invertMatrix(
    calculateHomography(scaleCorners(corners, size), { width: 1, height: 1 }),
  );
  const shadowY = 0.5 + hashNumbers(seed, 7);
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pageX = (a * x + b * y + c) / (g * x + h * y + i);
      const pageY = (d * x + e * y + f) / (g * x + h * y + i);
      const isOnPage = Math.abs(pageX - 0.5) <= 0.5 && Math.abs(pageY - 0.5) <= 0.5;
      const color = isOnPage ? paintPage(pageX, pageY) : paintTable(x / width, y / height);
      const shadow = 0.12 * (1 + Math.tanh((y / height + (0.3 * x) / width - shadowY) * 40));
      const light = 1 - (0.15 * x) / width - shadow;
      const noise = (hashNumbers(x + seed, y) - 0.5) * 8;
      for (let channel = 0; channel < 3; channel++) {
        data[(y * width + x) * 4 + channel] = color[channel]! * light + noise;
      }
    }
  }
  return { width, height, data, corners };
}

function samplePageCorners(seed: number, aspectRatio: number): Quadrilateral {
  const sampleValue = (index: number, min: number, max: number): number =>
    min + (max - min) * hashNumbers(seed, index);
  const angle = sampleValue(1, -0.4, 0.4);
  return mapCorners(FULL_IMAGE_CORNERS, corner => {
    const x =
      (corner.x - 0.5) * sampleValue(2, 0.28, 0.42) * (corner.y ? 1 : sampleValue(3, 0.75, 1));
    const y = (corner.y - 0.5) * sampleValue(4, 0.55, 0.74);
    return {
      x: sampleValue(5, 0.47, 0.53) + (x * Math.cos(angle) - y * Math.sin(angle)) / aspectRatio,
      y: sampleValue(6, 0.46, 0.54) + x * Math.sin(angle) + y * Math.cos(angle),
    };
  });
}

/** The largest distance between matching corners, as a fraction of the image. */
export function measureCornerError(actual: Quadrilateral | null, expected: Quadrilateral): number {
  return actual
    ? Math.max(...actual.map((corner, index) => getDistance(corner, getCorner(expected, index))))
    : Infinity;
}
