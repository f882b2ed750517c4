import type {
  DownloadPolicy,
  RecognitionRequest,
  StoredImage,
  TextRecognizer,
} from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { mapCorners } from '@stopfolio/core/foundation/geometry';
import type { RecognizedPage } from './PageRecognizer';
import type { ReadingControls } from './readInParallel';
import { findScriptModel } from './scripts/scriptModels';
import type { Engine } from './startEngine';

/** A recognition that began before its picture was stored. */
interface EarlyRecognition {
  storedImage: Promise<StoredImage | null>;
  /** Resolves to null on failure. */
  page: Promise<RecognizedPage | null>;
  /** Replaced by those of the request that takes the result. */
  controls: ReadingControls;
}

/** The workers hold several hundred megabytes, so they stop when no scan follows. */
const IDLE_TIMEOUT_MS = 120_000;

export function createBrowserTextRecognizer(): TextRecognizer {
  let engine: Engine | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();
  let downloadPolicy: DownloadPolicy | undefined;
  let pendingPageCount = 0;
  let earlyRecognition: EarlyRecognition | null = null;

  function stopEngine(): void {
    engine?.stopEngine();
    engine = null;
    earlyRecognition = null;
  }

  /** Tasks run one at a time, since the workers hold one image. */
  function runWithEngine<Result>(
    controls: ReadingControls | null,
    task: (engine: Engine) => Promise<Result>,
  ): Promise<Result> {
    const result = lastTask.then(async () => {
      clearTimeout(idleTimer);
      engine ??= await (await import('./startEngine')).startEngine(downloadPolicy);
      return task(engine).catch(error => {
        // A WebAssembly instance is unusable after a fault.
        if (!controls?.signal.aborted) {
          stopEngine();
        }
        throw error;
      });
    });
    lastTask = Promise.allSettled([result]).then(() => {
      idleTimer = setTimeout(stopEngine, IDLE_TIMEOUT_MS);
    });
    return result;
  }

  function recognizePage(bytes: Uint8Array, controls: ReadingControls): Promise<RecognizedPage> {
    pendingPageCount++;
    return runWithEngine(controls, current => current.recognizePage(bytes, controls)).finally(
      () => pendingPageCount--,
    );
  }

  async function loadPage(request: RecognitionRequest): Promise<RecognizedPage> {
    const early = earlyRecognition;
    const storedImage = await early?.storedImage;
    if (early && storedImage?.fileId === request.fileId) {
      Object.assign(early.controls, { signal: request.signal, onProgress: request.onProgress });
      const page = await early.page;
      if (page) {
        return { ...page, fileSize: storedImage };
      }
    }
    const bytes = await request.files.readFile(request.fileId);
    if (!bytes) {
      throw new Error(`No image file has fileId (${request.fileId})`);
    }
    if (request.signal.aborted) {
      throw new Error('Text recognition was aborted');
    }
    return recognizePage(bytes, request);
  }

  return {
    setDownloadPolicy(policy) {
      downloadPolicy = policy;
    },
    cacheModels: async countryCodes =>
      (await import('./engineAssets')).cacheEngineAssets(
        countryCodes.flatMap(countryCode => findScriptModel(countryCode)?.language ?? []),
        downloadPolicy,
      ),
    preloadEngine: () => runWithEngine(null, async () => {}),
    beginRecognition(bytes, storedImage) {
      if (pendingPageCount === 0) {
        const controls = { signal: { aborted: false }, onProgress: () => {} };
        earlyRecognition = {
          storedImage,
          page: recognizePage(bytes, controls).catch(() => null),
          controls,
        };
      }
    },
    async recognizeText(request) {
      const page = await loadPage(request);
      const model = findScriptModel(request.countryCode);
      const boxes = model
        ? await runWithEngine(request, current => current.readScript(page, model, request))
        : page.boxes;
      return boxes
        .filter(box => box.text)
        .map(box => ({
          ...box,
          corners: mapCorners(box.corners, ({ x, y }) => ({
            x: Math.round((x * page.fileSize.width) / page.image.width),
            y: Math.round((y * page.fileSize.height) / page.image.height),
          })),
        }));
    },
  };
}
