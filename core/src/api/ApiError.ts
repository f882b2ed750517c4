/**
 * - `blocked`: a privacy switch forbids the purpose; nothing was sent.
 * - `noServer`: no server address is set; nothing was sent.
 * - `unreachable`: no response arrived.
 * - `rejected`: the server answered with an error status.
 */
export type ApiFailureKind = 'blocked' | 'noServer' | 'unreachable' | 'rejected';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiFailureKind;
  readonly status: number | undefined;
  /** The `code` of the server's error body, such as `provider_not_configured`. */
  readonly code: string | undefined;
  readonly body: Record<string, unknown>;

  constructor(
    kind: ApiFailureKind,
    message: string,
    response?: { status: number; code?: string; body?: Record<string, unknown> },
  ) {
    super(message);
    this.kind = kind;
    this.status = response?.status;
    this.code = response?.code;
    this.body = response?.body ?? {};
  }
}
