import { expose, proxy, wrap } from 'comlink';
import runtimeScriptUrl from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import * as ort from 'onnxruntime-web/wasm';
import { LineDetector } from './LineDetector';
import { LineReader } from './LineReader';
import { PageRecognizer } from './PageRecognizer';
import { ReaderWorker } from './ReaderWorker';

export interface SessionOptions {
  model: ArrayBuffer;
  runtime: ArrayBuffer;
  threadCount: number;
}

function createSession({
  model,
  runtime,
  threadCount,
}: SessionOptions): Promise<ort.InferenceSession> {
  ort.env.wasm.wasmPaths = { mjs: runtimeScriptUrl };
  ort.env.wasm.wasmBinary = runtime;
  ort.env.wasm.numThreads = threadCount;
  return ort.InferenceSession.create(model, {
    logSeverityLevel: 3,
    // Idle threads that spin would take processor time from the other workers.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

/** The thread count is fixed per worker, so only a single-threaded one can take both roles. */
const workerApi = {
  /** Resolves to a function that takes the readers' ports, so that all the models load at once. */
  async loadDetector(options: SessionOptions) {
    const detector = new LineDetector(await createSession(options));
    return proxy((readerPorts: MessagePort[]) => {
      const readers = readerPorts.map(port => wrap<ReaderWorker>(port));
      return proxy(new PageRecognizer(detector, readers));
    });
  },
  createReader: async (options: SessionOptions, dictionary: string) =>
    proxy(new ReaderWorker(new LineReader(await createSession(options), dictionary))),
};

export type RecognitionWorkerApi = typeof workerApi;

expose(workerApi);
