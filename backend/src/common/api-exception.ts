import { HttpException, HttpStatus } from '@nestjs/common';

/** An error response with the body `{ statusCode, code, message }`. Clients branch on `code`. */
export class ApiException extends HttpException {
  constructor(statusCode: number, code: string, message: string, details?: object) {
    super({ statusCode, code, message, ...details }, statusCode);
  }
}

/** The `code` is the name of the status, such as `too_many_requests`. */
export function createStatusException(status: number, message: string): ApiException {
  return new ApiException(status, HttpStatus[status]?.toLowerCase() ?? 'error', message);
}

export function createBusyException(message: string): ApiException {
  return new ApiException(HttpStatus.SERVICE_UNAVAILABLE, 'server_busy', message);
}
