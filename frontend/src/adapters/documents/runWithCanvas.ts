import type { Size } from '@stopfolio/core/foundation/geometry';

/** Gives `task` a white canvas, and frees it at once: Safari limits the memory of all canvases. */
export async function runWithCanvas<Result>(
  { width, height }: Size,
  task: (context: CanvasRenderingContext2D) => Promise<Result>,
): Promise<Result> {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, width);
  canvas.height = Math.max(1, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`a canvas of size (${width} × ${height}) could not be allocated`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  try {
    return await task(context);
  } finally {
    canvas.width = 0;
  }
}

export function readCanvasPixels(context: CanvasRenderingContext2D): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}
