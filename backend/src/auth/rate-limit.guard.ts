import { Inject, Injectable, type ExecutionContext } from '@nestjs/common';
import {
  hours,
  minutes,
  Throttle,
  ThrottlerGuard,
  type ThrottlerModuleOptions,
  type ThrottlerRequest,
} from '@nestjs/throttler';
import { emailSchema } from '@stopfolio/core/account/accountSchemas';
import type { Request } from 'express';
import { ServerConfig } from '../app.dependencies';

function findEmail(context: ExecutionContext): string {
  return emailSchema.safeParse(context.switchToHttp().getRequest<Request>().body?.email).data ?? '';
}

/** Each limit counts the requests to one route. */
export const RATE_LIMITS: ThrottlerModuleOptions = {
  errorMessage: (_context, { limit, ttl }) =>
    `the request count exceeds the limit (${limit} in ${ttl / 1000} seconds)`,
  throttlers: [
    { name: 'default', ttl: minutes(1), limit: 300 },
    {
      // Slows guessing at one account from many network addresses.
      name: 'email',
      ttl: hours(1),
      limit: 60,
      skipIf: context => findEmail(context) === '',
      getTracker: (_request, context) => findEmail(context),
    },
  ],
};

/** For routes that hash a password. */
export const LimitPasswordAttempts = (): MethodDecorator => Throttle({ default: { limit: 10 } });

/** Counts per account, so that travellers behind one hotel's address do not share a limit. */
export const LimitPerAccount = (requestsPerMinute: number): ClassDecorator =>
  Throttle({
    default: { limit: requestsPerMinute, getTracker: request => request.user.accountId },
  });

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  @Inject() private readonly config!: ServerConfig;

  protected override handleRequest(request: ThrottlerRequest): Promise<boolean> {
    const limit = Math.ceil(request.limit * this.config.rateLimitFactor);
    return super.handleRequest({ ...request, limit });
  }
}
