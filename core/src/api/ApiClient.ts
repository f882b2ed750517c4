import axios, { type AxiosResponse, type GenericAbortSignal } from 'axios';
import {
  ARRAY_BUFFER_TRANSPORT,
  type BinaryTransport,
} from '../foundation/adapters/BinaryTransport';
import { ApiError } from './ApiError';
import { PURPOSE_PATH_SEGMENTS, type RequestPurpose } from './requestPurposes';
import { StallMonitor } from './StallMonitor';

declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const DEFAULT_TIMEOUT_MS = 20_000;
/** The server's error bodies are short, and their codes are ASCII. */
const MAX_ERROR_BYTE_COUNT = 2000;
/** An absolute path with no scheme, host, dot segment or query. */
const PATH_PATTERN = /^\/([a-z]+)(\/[\w-]+(\.[a-z]+)?)*$/;

/** Only these carry the session, so that no look-up names an account. */
const SESSION_PATH_PATTERN = /^\/(account|sync|media)\b/;

export interface ApiRequest {
  purpose: RequestPurpose;
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  /** A `Uint8Array` is sent as raw bytes, any other object as JSON. A string is JSON text. */
  body?: object | string;
  /** Takes the place of the device's session, during a sign-in. */
  accessToken?: string;
  timeoutMs?: number;
  signal?: GenericAbortSignal;
}

export interface NetworkActivity {
  purpose: RequestPurpose;
  sentByteCount: number;
  receivedByteCount: number;
}

export interface ApiSession {
  /** Empty while signed out. */
  getHeaders(): Record<string, string>;
  /** Called when the server refuses the access token. Resolving to true repeats the request once. */
  renewAccessToken(): Promise<boolean>;
  /** Called when the server's account has another key than this device. */
  requireSignIn(): Promise<void>;
}

export interface ApiClientOptions {
  getServerOrigin(): string | null;
  isPurposeAllowed(purpose: RequestPurpose): boolean;
  getSession?(): ApiSession;
  binaryTransport?: BinaryTransport;
  recordActivity(activity: NetworkActivity): void;
}

/** The app's only way to the network. It reaches no origin but the backend's. */
export class ApiClient {
  private readonly stallMonitor = new StallMonitor();

  constructor(private readonly options: ApiClientOptions) {}

  getServerOrigin(): string | null {
    return this.options.getServerOrigin();
  }

  /** Fails the cancelable requests in flight that make no progress within a few seconds. */
  abortStalledRequests(): void {
    this.stallMonitor.shortenTimeouts();
  }

  /** Resolves to the parsed body, or to null for an empty one. Rejects with `ApiError`. */
  async requestJson(request: ApiRequest): Promise<unknown> {
    const { data, status } = await this.sendWithRenewal<string>(request, 'text');
    const body = data === '' ? null : parseJson(data);
    if (body === undefined) {
      // A captive portal answers every request with its own page.
      throw new ApiError(
        'unreachable',
        `${request.path} answered status (${status}) with a body that is not JSON`,
      );
    }
    return body;
  }

  async requestBytes(request: ApiRequest): Promise<Uint8Array> {
    const { data, headers } = await this.sendWithRenewal<Uint8Array>(request, 'bytes');
    if (String(headers['content-type']).startsWith('text/html')) {
      throw new ApiError('unreachable', `${request.path} answered with a captive portal's page`);
    }
    return data;
  }

  private async sendWithRenewal<Data extends string | Uint8Array>(
    request: ApiRequest,
    responseType: 'text' | 'bytes',
  ): Promise<AxiosResponse<Data>> {
    const { accessToken, path } = request;
    if (accessToken) {
      return this.sendRequest(request, responseType, { Authorization: `Bearer ${accessToken}` });
    }
    const session = SESSION_PATH_PATTERN.test(path) ? this.options.getSession?.() : undefined;
    try {
      return await this.sendRequest<Data>(request, responseType, session?.getHeaders());
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === 'invalid_token' && (await session?.renewAccessToken())) {
        return this.sendRequest<Data>(request, responseType, session?.getHeaders());
      }
      if (code === 'key_mismatch') {
        await session?.requireSignIn();
      }
      throw error;
    }
  }

  private async sendRequest<Data extends string | Uint8Array>(
    request: ApiRequest,
    responseType: 'text' | 'bytes',
    sessionHeaders?: Record<string, string>,
  ): Promise<AxiosResponse<Data>> {
    const { purpose, path, body } = request;
    const url = this.resolveUrl(request);
    const { binaryTransport = ARRAY_BUFFER_TRANSPORT } = this.options;
    const data =
      typeof body === 'object' && !(body instanceof Uint8Array) ? JSON.stringify(body) : body;
    const sentByteCount = url.length + countBytes(data ?? '');
    const { signal, reportProgress, stopMonitoring } = this.stallMonitor.monitorRequest(request);
    let response: AxiosResponse<Data>;
    try {
      response = await axios.request<Data>({
        url,
        method: request.method ?? 'GET',
        data: typeof data === 'object' ? binaryTransport.encodeBody(data) : data,
        headers: {
          ...sessionHeaders,
          ...(data && {
            'Content-Type':
              typeof data === 'string' ? 'application/json' : 'application/octet-stream',
          }),
        },
        responseType: responseType === 'text' ? responseType : binaryTransport.responseType,
        transformRequest: [],
        transformResponse: [],
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal,
        onUploadProgress: reportProgress,
        onDownloadProgress: reportProgress,
        maxRedirects: 0,
        validateStatus: null,
      });
      if (responseType === 'bytes') {
        response.data = (await binaryTransport.decodeResponse(response.data)) as Data;
      }
    } catch (error) {
      this.options.recordActivity({ purpose, sentByteCount, receivedByteCount: 0 });
      throw new ApiError('unreachable', `${path} got no response: ${String(error)}`);
    } finally {
      stopMonitoring();
    }
    this.options.recordActivity({
      purpose,
      sentByteCount,
      receivedByteCount: countBytes(response.data),
    });
    if (response.status >= 300) {
      const errorBody = readErrorBody(response.data);
      throw new ApiError('rejected', `${path} answered status (${response.status})`, {
        status: response.status,
        code: typeof errorBody.code === 'string' ? errorBody.code : undefined,
        body: errorBody,
      });
    }
    return response;
  }

  private resolveUrl({ purpose, path, query }: ApiRequest): string {
    const firstSegment = PATH_PATTERN.exec(path)?.[1] ?? '';
    if (!PURPOSE_PATH_SEGMENTS[purpose].includes(firstSegment)) {
      throw new Error(`path (${path}) is not a backend path of purpose (${purpose})`);
    }
    if (!this.options.isPurposeAllowed(purpose)) {
      throw new ApiError('blocked', `purpose (${purpose}) is disabled in the privacy settings`);
    }
    const origin = this.options.getServerOrigin();
    if (!origin) {
      throw new ApiError('noServer', 'the server origin is not set');
    }
    return axios.getUri({ url: origin + path, params: query });
  }
}

function countBytes(data: string | Uint8Array): number {
  return typeof data === 'string' ? new TextEncoder().encode(data).length : data.byteLength;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readErrorBody(data: string | Uint8Array): Record<string, unknown> {
  return Object(
    parseJson(
      typeof data === 'string'
        ? data
        : String.fromCharCode(...data.subarray(0, MAX_ERROR_BYTE_COUNT)),
    ),
  );
}
