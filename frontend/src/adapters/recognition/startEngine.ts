import { wrap, type Remote } from 'comlink';
import dictionary from 'virtual:recognition/dictionary?raw';
import { cacheEngineAssets, readEngineAsset } from './engineAssets';
import { readLines, type ReadingControls } from './readLines';
import type { RecognitionWorkerApi } from './recognition.worker';
import type { TextBox } from '@stopfolio/core/foundation/adapters/TextRecognizer';

export interface Engine {
  recognizeImage(bytes: Uint8Array, controls: ReadingControls): Promise<TextBox[]>;
  stopEngine(): void;
}

/** Each reader holds its own copy of the model. */
const MAX_PARALLELISM = 4;

/**
 * Starts PP-OCR. Detection is one large inference, so it gets threads. Lines are many small ones,
 * which threads barely speed up, so they are spread over single-threaded workers.
 */
export async function startEngine(): Promise<Engine> {
  await cacheEngineAssets();
  const [runtime, detectionModel, readingModel] = await Promise.all([
    readEngineAsset('runtime'),
    readEngineAsset('detectionModel'),
    readEngineAsset('readingModel'),
  ]);
  const parallelism = Math.min(MAX_PARALLELISM, navigator.hardwareConcurrency);
  const workers: Worker[] = [];
  const startWorker = (): Remote<RecognitionWorkerApi> => {
    const worker = new Worker(new URL('./recognition.worker.ts', import.meta.url), {
      type: 'module',
    });
    workers.push(worker);
    return wrap(worker);
  };
  const stopEngine = (): void => workers.forEach(worker => worker.terminate());
  const readerOptions = { model: readingModel, runtime, threadCount: 1 };
  const sessions = Promise.all([
    startWorker().createDetector({ model: detectionModel, runtime, threadCount: parallelism }),
    Promise.all(
      Array.from({ length: parallelism }, () =>
        startWorker().createReader(readerOptions, dictionary),
      ),
    ),
  ]);
  // Calls to a worker whose script failed would never settle.
  const workerFailure = new Promise<never>((_, reject) => {
    for (const worker of workers) {
      worker.onerror = event => reject(new Error(`Recognition worker failed: ${event.message}`));
    }
  });
  const [detector, readers] = await Promise.race([sessions, workerFailure]).catch(error => {
    stopEngine();
    throw error;
  });

  async function recognizeImage(bytes: Uint8Array, controls: ReadingControls): Promise<TextBox[]> {
    const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    const [lines] = await Promise.all([
      detector.detectLines(bitmap),
      ...readers.map(reader => reader.setImage(bitmap)),
    ]).finally(() => bitmap.close());
    return readLines(readers, lines, controls);
  }

  return {
    recognizeImage: (bytes, controls) =>
      Promise.race([recognizeImage(bytes, controls), workerFailure]),
    stopEngine,
  };
}
