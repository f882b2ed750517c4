import axios, { type AxiosResponse, type GenericAbortSignal } from 'axios';
import { strFromU8, strToU8 } from 'fflate';
import { ApiError } from './ApiError';
import { PURPOSE_PATH_SEGMENTS, type RequestPurpose } from './requestPurposes';
import { StallMonitor } from './StallMonitor';

const DEFAULT_TIMEOUT_MS = 20_000;
/** An absolute path with no scheme, host, dot segment or query. */
const PATH_PATTERN = /^\/([a-z]+)(\/[\w-]+(\.[a-z]+)?)*$/;

export interface ApiRequest {
  purpose: RequestPurpose;
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  /** A `Uint8Array` is sent as raw bytes, any other object as JSON. A string is JSON text. */
  body?: object | string;
  timeoutMs?: number;
  signal?: GenericAbortSignal;
}

export interface NetworkActivity {
  purpose: RequestPurpose;
  sentByteCount: number;
  receivedByteCount: number;
}

export interface ApiClientOptions {
  getServerOrigin(): string | null;
  isPurposeAllowed(purpose: RequestPurpose): boolean;
  getAccessToken(): string | null;
  /** Called when the server refuses the access token. Resolving to true repeats the request once. */
  renewAccessToken?(): Promise<boolean>;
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
    const { data, headers } = await this.sendWithRenewal<ArrayBuffer>(request, 'arraybuffer');
    if (String(headers['content-type']).startsWith('text/html')) {
      throw new ApiError('unreachable', `${request.path} answered with a captive portal's page`);
    }
    return new Uint8Array(data);
  }

  private async sendWithRenewal<Data extends string | ArrayBuffer>(
    request: ApiRequest,
    responseType: 'text' | 'arraybuffer',
  ): Promise<AxiosResponse<Data>> {
    try {
      return await this.sendRequest<Data>(request, responseType);
    } catch (error) {
      const isTokenRefused = error instanceof ApiError && error.code === 'invalid_token';
      // Renewal is itself a request to /auth, and must not wait for itself.
      const canRenew = isTokenRefused && !request.path.startsWith('/auth/');
      if (canRenew && (await this.options.renewAccessToken?.())) {
        return this.sendRequest<Data>(request, responseType);
      }
      throw error;
    }
  }

  private async sendRequest<Data extends string | ArrayBuffer>(
    request: ApiRequest,
    responseType: 'text' | 'arraybuffer',
  ): Promise<AxiosResponse<Data>> {
    const { purpose, path, body } = request;
    const url = this.resolveUrl(request);
    const accessToken = this.options.getAccessToken();
    const data = body && serializeBody(body);
    const sentByteCount = url.length + countBytes(data ?? '');
    const { signal, reportProgress, stopMonitoring } = this.stallMonitor.monitorRequest(request);
    let response: AxiosResponse<Data>;
    try {
      response = await axios.request<Data>({
        url,
        method: request.method ?? 'GET',
        data,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(data && {
            'Content-Type':
              typeof data === 'string' ? 'application/json' : 'application/octet-stream',
          }),
        },
        responseType,
        transformRequest: [],
        transformResponse: [],
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal,
        onUploadProgress: reportProgress,
        onDownloadProgress: reportProgress,
        maxRedirects: 0,
        validateStatus: null,
      });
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
      throw new ApiError('rejected', `${path} answered status (${response.status})`, {
        status: response.status,
        code: readErrorCode(response.data),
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

function serializeBody(body: object | string): string | ArrayBuffer {
  if (body instanceof Uint8Array) {
    // axios sends a view's whole backing buffer, so the bytes are copied to an exact one.
    return new Uint8Array(body).buffer;
  }
  return typeof body === 'string' ? body : JSON.stringify(body);
}

function countBytes(data: string | ArrayBuffer): number {
  return typeof data === 'string' ? strToU8(data).length : data.byteLength;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readErrorCode(data: string | ArrayBuffer): string | undefined {
  const body = parseJson(typeof data === 'string' ? data : strFromU8(new Uint8Array(data)));
  const code = (body as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}
