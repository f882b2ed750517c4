import type { DownloadPolicy } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { createEndpoint, proxy, transfer, wrap, type Remote } from 'comlink';
import dictionary from 'virtual:recognition/dictionary?raw';
import { detectBrowser } from '../base/detectBrowser';
import { cacheEngineAssets, findEngineAsset, readEngineAsset } from './engineAssets';
import type { RecognizedPage } from './PageRecognizer';
import type { LineBox, ReadingControls } from './readInParallel';
import type { RecognitionWorkerApi } from './recognition.worker';
import { readScriptLines } from './scripts/readScriptLines';
import type { Language, ScriptModel } from './scripts/scriptModels';
import { selectCoreCount } from './selectCoreCount';

export interface Engine {
  recognizePage(bytes: Uint8Array, controls: ReadingControls): Promise<RecognizedPage>;
  /** Resolves to the page's own boxes when the script's language data is not cached. */
  readScript(
    page: RecognizedPage,
    model: ScriptModel,
    controls: ReadingControls,
  ): Promise<LineBox[]>;
  stopEngine(): void;
}

export async function startEngine(policy: DownloadPolicy | undefined): Promise<Engine> {
  await cacheEngineAssets([], policy);
  const [runtime, detectionModel, readingModel] = await Promise.all([
    readEngineAsset('runtime'),
    readEngineAsset('detectionModel'),
    readEngineAsset('readingModel'),
  ]);
  // Detection is one large inference, so it gets threads. Lines are many small ones, which threads
  // barely speed up, so they are spread over single-threaded workers.
  const coreCount = selectCoreCount(detectBrowser(), navigator.hardwareConcurrency);
  const workers: Worker[] = [];
  const startWorker = (): Remote<RecognitionWorkerApi> => {
    const worker = new Worker(new URL('./recognition.worker.ts', import.meta.url), {
      type: 'module',
    });
    workers.push(worker);
    return wrap(worker);
  };
  const stopEngine = (): void => workers.forEach(worker => worker.terminate());
  const pageWorker = startWorker();
  const readerWorkers =
    coreCount > 1 ? Array.from({ length: coreCount }, startWorker) : [pageWorker];

  /** A call to a worker whose script failed would never settle. */
  function watchWorkers<Result>(task: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      for (const worker of workers) {
        worker.onerror = event => reject(new Error(`Recognition worker failed: ${event.message}`));
      }
      task.then(resolve, reject);
    });
  }

  const readerOptions = { model: readingModel, runtime, threadCount: 1 };
  const sessions = Promise.all([
    Promise.all(readerWorkers.map(worker => worker.createReader(readerOptions, dictionary))),
    pageWorker.loadDetector({ model: detectionModel, runtime, threadCount: coreCount }),
  ]).then(async ([readers, createRecognizer]) => {
    const ports = await Promise.all(readers.map(reader => reader[createEndpoint]()));
    return { readers, recognizer: await createRecognizer(transfer(ports, ports)) };
  });
  const { readers, recognizer } = await watchWorkers(sessions).catch(error => {
    stopEngine();
    throw error;
  });
  let loadedLanguage: Language | null = null;

  async function readScript(
    { image, boxes }: RecognizedPage,
    model: ScriptModel,
    { signal }: ReadingControls,
  ): Promise<LineBox[]> {
    if (model.language !== loadedLanguage) {
      const scriptRuntime = await findEngineAsset('scriptRuntime');
      const languageData = await findEngineAsset(model.language);
      if (!scriptRuntime || !languageData) {
        return boxes;
      }
      await Promise.all(readers.map(reader => reader.loadLanguage(scriptRuntime, languageData)));
      loadedLanguage = model.language;
    }
    await Promise.all(readers.map(reader => reader.setImage(image)));
    return readScriptLines(readers, boxes, model, signal);
  }

  return {
    recognizePage: (bytes, controls) =>
      watchWorkers(
        recognizer.recognizePage(
          new Blob([bytes as Uint8Array<ArrayBuffer>]),
          proxy((fraction: number) =>
            controls.signal.aborted
              ? void recognizer.abortRecognition()
              : controls.onProgress(fraction),
          ),
        ),
      ),
    readScript: (page, model, controls) => watchWorkers(readScript(page, model, controls)),
    stopEngine,
  };
}
