import type { TextRecognizer } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import type { Engine } from './startEngine';

/** The workers hold several hundred megabytes, so they stop when no scan follows. */
const IDLE_TIMEOUT_MS = 120_000;

export function createBrowserTextRecognizer(): TextRecognizer {
  let engine: Engine | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function stopEngine(): void {
    engine?.stopEngine();
    engine = null;
  }

  /** Tasks run one at a time, since the workers hold one image. */
  function runWithEngine<Result>(task: (engine: Engine) => Promise<Result>): Promise<Result> {
    const result = lastTask.then(async () => {
      clearTimeout(idleTimer);
      engine ??= await (await import('./startEngine')).startEngine();
      return task(engine);
    });
    lastTask = Promise.allSettled([result]).then(() => {
      idleTimer = setTimeout(stopEngine, IDLE_TIMEOUT_MS);
    });
    return result;
  }

  return {
    cacheModels: async () => (await import('./engineAssets')).cacheEngineAssets(),
    preloadEngine: () => runWithEngine(async () => {}),
    async recognizeText(request) {
      const bytes = await request.files.readFile(request.fileId);
      if (!bytes) {
        throw new Error(`No image file has fileId (${request.fileId})`);
      }
      return runWithEngine(({ recognizeImage }) =>
        recognizeImage(bytes, request).catch(error => {
          // A WebAssembly instance is unusable after a fault.
          if (!request.signal.aborted) {
            stopEngine();
          }
          throw error;
        }),
      );
    },
  };
}
