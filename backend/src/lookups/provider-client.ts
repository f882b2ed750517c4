import { HttpStatus, Logger } from '@nestjs/common';
import axios, { type AxiosResponse } from 'axios';
import { LRUCache } from 'lru-cache';
import type * as z from 'zod';
import { ApiException } from '../common/api-exception';

const USER_AGENT = 'Stopfolio/1.0 (trip organizer backend)';
const MAX_RESPONSE_BYTE_COUNT = 2 * 1024 * 1024;
const DEFAULT_CACHE_BYTE_COUNT = 3 * 1024 * 1024;
const MAX_CACHE_ENTRY_COUNT = 5000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
const MAX_RETRY_AFTER_SECONDS = 3600;

export interface ProviderOptions {
  url: string;
  /** Sent as a bearer token. Photon and Frankfurter reject a key among the URL's parameters. */
  token?: string;
  timeoutMs: number;
}

interface ProviderClientOptions<Result> extends Omit<ProviderOptions, 'url'> {
  name: string;
  cacheTtlMs: number;
  cacheByteCount?: number;
  /** Returns undefined for a body that is not in the provider's documented shape. */
  parseBody(body: Buffer): Result | undefined;
}

/**
 * The HTTP client of one provider: deadline, size limit, cache, request coalescing and back-off
 * after a 429. Its errors never contain the URL, which holds the user's query and the API key.
 */
export class ProviderClient<Result extends object> {
  private readonly logger = new Logger(ProviderClient.name);
  private readonly cache: LRUCache<string, Result, Record<string, string>>;
  private retryAtMs = 0;

  constructor(private readonly options: ProviderClientOptions<Result>) {
    this.cache = new LRUCache({
      ttl: options.cacheTtlMs,
      max: MAX_CACHE_ENTRY_COUNT,
      maxSize: options.cacheByteCount ?? DEFAULT_CACHE_BYTE_COUNT,
      // The eviction of a pending entry must not fail the requests that wait for it.
      ignoreFetchAbort: true,
      fetchMethod: async (url, _staleResult, { context: headers, options: entryOptions }) => {
        const body = await this.requestBody(url, headers);
        entryOptions.size = url.length + body.length;
        return (
          options.parseBody(body) ??
          this.throwFailure(HttpStatus.BAD_GATEWAY, 'provider_failed', 'answered an invalid body')
        );
      },
    });
  }

  getResult(url: string, headers: Record<string, string> = {}): Promise<Result> {
    return this.cache.forceFetch(url, { context: headers });
  }

  private async requestBody(url: string, headers: Record<string, string>): Promise<Buffer> {
    if (Date.now() < this.retryAtMs) {
      this.throwRateLimit();
    }
    const response = await this.sendRequest(url, headers);
    if (response.status === HttpStatus.TOO_MANY_REQUESTS) {
      const delaySeconds = Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS;
      this.retryAtMs = Date.now() + Math.min(delaySeconds, MAX_RETRY_AFTER_SECONDS) * 1000;
      this.throwRateLimit();
    }
    if (response.status !== HttpStatus.OK) {
      this.throwFailure(
        HttpStatus.BAD_GATEWAY,
        'provider_failed',
        `answered status (${response.status})`,
      );
    }
    return response.data;
  }

  private async sendRequest(
    url: string,
    headers: Record<string, string>,
  ): Promise<AxiosResponse<Buffer>> {
    const { timeoutMs, token } = this.options;
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await axios.get<Buffer>(url, {
        headers: {
          ...headers,
          ...(token && { Authorization: `Bearer ${token}` }),
          'User-Agent': USER_AGENT,
        },
        responseType: 'arraybuffer',
        maxContentLength: MAX_RESPONSE_BYTE_COUNT,
        maxRedirects: 0,
        validateStatus: null,
        signal,
      });
    } catch (error) {
      return signal.aborted
        ? this.throwFailure(
            HttpStatus.GATEWAY_TIMEOUT,
            'provider_timeout',
            `exceeded timeoutMs (${timeoutMs})`,
          )
        : this.throwFailure(
            HttpStatus.BAD_GATEWAY,
            'provider_failed',
            `failed with code (${(error as { code?: string }).code})`,
          );
    }
  }

  private throwRateLimit(): never {
    this.throwFailure(
      HttpStatus.SERVICE_UNAVAILABLE,
      'provider_rate_limited',
      'is rate-limiting this server',
    );
  }

  private throwFailure(status: HttpStatus, code: string, reason: string): never {
    const message = `provider (${this.options.name}) ${reason}`;
    this.logger.warn(message);
    throw new ApiException(status, code, message);
  }
}

/** Appends `path` and `query` to `baseUrl`, whose own path prefix and parameters are kept. */
export function buildProviderUrl(
  baseUrl: string,
  path: string,
  query: Record<string, string | number>,
): string {
  const url = new URL(baseUrl);
  if (path) {
    url.pathname = url.pathname.replace(/\/$/, '') + path;
  }
  Object.entries(query).forEach(([name, value]) => url.searchParams.set(name, String(value)));
  return url.href;
}

export function parseJsonBody<Schema extends z.ZodType>(
  body: Buffer,
  schema: Schema,
): z.output<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch {
    return undefined;
  }
}
