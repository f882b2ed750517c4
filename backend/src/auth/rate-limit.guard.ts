import { Inject, Injectable } from '@nestjs/common';
import {
  minutes,
  Throttle,
  ThrottlerGuard,
  type ThrottlerModuleOptions,
  type ThrottlerRequest,
} from '@nestjs/throttler';
import { ServerConfig, type ServerClock } from '../app.dependencies';
import { findPrincipal, getClientKey } from './principal';
import { RateCounters } from './rate-counters';

const DEFAULT_REQUESTS_PER_MINUTE = 300;

/** Each limit counts the requests to one route. */
export function createRateLimits(clock: ServerClock): ThrottlerModuleOptions {
  return {
    errorMessage: (_context, { limit, ttl }) =>
      `the request count exceeds the limit (${limit} in ${ttl / 1000} seconds)`,
    throttlers: [{ ttl: minutes(1), limit: DEFAULT_REQUESTS_PER_MINUTE }],
    storage: new RateCounters(clock),
  };
}

/** A device tries a refused password twice: once as for an account from before encryption. */
export const PASSWORD_ATTEMPTS_PER_MINUTE = 20;

/** For guests' routes that check a secret. */
export const LimitPasswordAttempts = (): MethodDecorator =>
  Throttle({ default: { limit: PASSWORD_ATTEMPTS_PER_MINUTE } });

/**
 * Counts per account, so that travellers behind one hotel's address do not share a limit. Requests
 * without a valid token count per network address.
 */
export const LimitPerAccount = (requestsPerMinute: number): MethodDecorator & ClassDecorator =>
  Throttle({
    default: {
      limit: context => (findPrincipal(context) ? requestsPerMinute : DEFAULT_REQUESTS_PER_MINUTE),
      getTracker: getClientKey,
    },
  });

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  @Inject() private readonly config!: ServerConfig;

  protected override handleRequest(request: ThrottlerRequest): Promise<boolean> {
    const limit = Math.ceil(request.limit * this.config.rateLimitFactor);
    return super.handleRequest({ ...request, limit });
  }
}
