import { HttpException } from '@nestjs/common';

/** An error response with the body `{ statusCode, code, message }`. Clients branch on `code`. */
export class ApiException extends HttpException {
  constructor(statusCode: number, code: string, message: string) {
    super({ statusCode, code, message }, statusCode);
  }
}
