import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { isDatabaseOutage } from '../database/is-database-outage';
import { ApiException, createStatusException } from './api-exception';
import { describeError } from './describe-error';
import { describeIssues } from './describe-issues';

/** The shape of the errors of Express and its middleware. */
interface MiddlewareError {
  status?: number;
  message?: string;
}

/** Gives every error the body of an `ApiException`, and logs only the unexpected ones. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger('Request');

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = this.convertError(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(exception.getStatus()).type('json').json(exception.getResponse());
    }
  }

  private convertError(error: unknown): ApiException {
    if (error instanceof ApiException) {
      return error;
    }
    if (error instanceof ZodValidationException) {
      const message = describeIssues(error.getZodError() as ZodError);
      return new ApiException(HttpStatus.BAD_REQUEST, 'invalid_request', message);
    }
    if (error instanceof HttpException) {
      return createStatusException(error.getStatus(), error.message);
    }
    const { status, message = '' } = Object(error) as MiddlewareError;
    if (status && status >= 400 && status < 500) {
      return createStatusException(status, message);
    }
    this.logger.error(describeError(error));
    return isDatabaseOutage(error)
      ? new ApiException(
          HttpStatus.SERVICE_UNAVAILABLE,
          'storage_unavailable',
          'the database is unavailable',
        )
      : createStatusException(HttpStatus.INTERNAL_SERVER_ERROR, 'the request failed');
  }
}
