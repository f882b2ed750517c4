import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, Response } from 'express';
import { finished } from 'node:stream';
import { lastValueFrom, of, type Observable } from 'rxjs';
import { getClientKey } from '../auth/principal';
import { MemoryBudget } from './memory-budget';
import { readJsonBody, type JsonLimits } from './request-body';

const DEFAULT_LIMITS: JsonLimits = { maxByteCount: 64 * 1024, maxValueCount: 1100 };

/** Raises the limits of a route's JSON body. With `stream`, the route reads the body itself. */
export const AcceptBody = Reflector.createDecorator<JsonLimits | 'stream'>();

/**
 * Parses JSON bodies. Unlike middleware, it runs after the guards, so a request that lacks a token
 * or exceeds a rate limit is never parsed.
 */
@Injectable()
export class BodyInterceptor implements NestInterceptor {
  private readonly budget = new MemoryBudget();

  constructor(private readonly reflector: Reflector) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    const limits = this.reflector.get(AcceptBody, context.getHandler()) ?? DEFAULT_LIMITS;
    const { reserveBytes, releaseBytes } = this.budget.openReservation(getClientKey(request), () =>
      response.destroy(),
    );
    try {
      if (limits !== 'stream' && request.is('json')) {
        request.body = await readJsonBody(request, limits, reserveBytes);
      }
      const result: unknown = await lastValueFrom(next.handle());
      // Only sync's responses are large, and they are JSON text already.
      reserveBytes(typeof result === 'string' ? result.length : 0);
      finished(response, releaseBytes);
      return of(result);
    } catch (error) {
      releaseBytes();
      throw error;
    } finally {
      request.body = undefined;
      // Browsers read a refusal only after they have sent the whole body.
      request.resume();
    }
  }
}
