import { randomUUID } from 'node:crypto';
import {
  addInertMethods,
  exposeConstants,
  type NativeHost,
  type NativeModules,
  type NativeValue,
} from '../NativeHost';

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: { string?: string; base64?: string };
  responseType: 'text' | 'base64' | 'blob';
}

/** Follows `RCTNetworking.mm` and `NetworkingModule.kt`. It reaches `serverOrigin` and nothing else. */
export function createNetworkModules(
  host: NativeHost,
  serverOrigin: string | undefined,
): NativeModules {
  const blobs = new Map<string, Buffer>();
  const controllers = new Map<number, AbortController>();
  host.signal.addEventListener('abort', () =>
    controllers.forEach(controller => controller.abort()),
  );
  let requestCount = 0;

  function encodeResponse(bytes: Buffer, { responseType }: NativeRequest): unknown {
    if (responseType !== 'blob') {
      return bytes.toString(responseType === 'text' ? 'utf8' : 'base64');
    }
    const blobId = randomUUID();
    blobs.set(blobId, bytes);
    return { blobId, offset: 0, size: bytes.length };
  }

  async function sendRequest(id: number, request: NativeRequest): Promise<void> {
    const { method, url, headers, data } = request;
    if (new URL(url).origin !== serverOrigin) {
      throw new Error(`url (${url}) is not on serverOrigin (${serverOrigin})`);
    }
    const controller = new AbortController();
    controllers.set(id, controller);
    try {
      const body = data.base64 ? Buffer.from(data.base64, 'base64') : data.string;
      const response = await fetch(url, { method, headers, body, signal: controller.signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      host.emitEvent('didReceiveNetworkResponse', [
        id,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ]);
      host.emitEvent('didReceiveNetworkData', [id, encodeResponse(bytes, request)]);
      host.emitEvent('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      if (!controller.signal.aborted) {
        host.emitEvent('didCompleteNetworkResponse', [id, String(error), false]);
      }
    }
    controllers.delete(id);
  }

  return {
    Networking: addInertMethods({
      sendRequest:
        host.platform === 'ios'
          ? (request: NativeRequest, onCreated: (id: number) => void) => {
              onCreated(++requestCount);
              void sendRequest(requestCount, request);
            }
          : (...[method, url, id, headers, data, responseType]: NativeValue[]) =>
              void sendRequest(id, { method, url, headers, data, responseType }),
      abortRequest: (id: number) => controllers.get(id)?.abort(),
    }),
    BlobModule: exposeConstants(
      { BLOB_URI_SCHEME: 'blob' },
      { release: (id: string) => blobs.delete(id) },
    ),
    FileReaderModule: {
      readAsDataURL: async ({ blobId }: { blobId: string }) =>
        `data:application/octet-stream;base64,${blobs.get(blobId)!.toString('base64')}`,
    },
  };
}
