import type { DecodedImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import { wrap } from 'comlink';
import type { ImageWorkerApi } from './image.worker';

const workerApi = wrap<ImageWorkerApi>(
  new Worker(new URL('./image.worker.ts', import.meta.url), { type: 'module' }),
);

export async function decodeInWorker(bytes: Uint8Array): Promise<DecodedImage | null> {
  const imageId = crypto.randomUUID();
  const imageSize = await workerApi.decodeImage(imageId, bytes as Uint8Array<ArrayBuffer>);
  return (
    imageSize && {
      ...imageSize,
      readPixels: ({ width, height }) => workerApi.readPixels(imageId, { width, height }),
      encodeJpeg: request => workerApi.encodeJpeg(imageId, request),
      releaseImage: () => void workerApi.releaseImage(imageId),
    }
  );
}
