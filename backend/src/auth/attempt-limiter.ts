import { HttpStatus, Injectable } from '@nestjs/common';
import { days, hours, normalizeIp } from '@nestjs/throttler';
import { ServerClock, ServerConfig } from '../app.dependencies';
import { ApiException, createStatusException } from '../common/api-exception';
import { RateCounters, type RateCounter } from './rate-counters';
import { hashToken } from './secrets';

/** One subscriber can get a whole /48. */
const IPV6_SITE_PREFIX_LENGTH = 48;
const FAILURES_PER_HOUR = 20;
/** Past this many failures an hour from all addresses, an account counts as targeted. */
const TARGETED_FAILURE_COUNT = 60;
const TARGETED_FAILURES_PER_HOUR = 4;
const REGISTRATIONS_PER_DAY = 10;

/**
 * Limits that depend on a request's outcome. An attempt is counted before it runs, so parallel ones
 * cannot pass a limit together.
 */
@Injectable()
export class AttemptLimiter {
  private readonly counters: RateCounters;

  constructor(
    private readonly config: ServerConfig,
    clock: ServerClock,
  ) {
    this.counters = new RateCounters(clock);
  }

  /** Refuses only a network address that has itself failed, so nobody can lock the owner out. */
  async limitSignIn<Result>(
    email: string,
    address: string,
    signIn: () => Promise<Result>,
  ): Promise<Result> {
    const accountKey = hashToken(email);
    const accountFailures = this.counters.getCounter(accountKey, hours(1));
    const addressFailures = this.getAddressCounter(accountKey, address, hours(1));
    const isTargeted = accountFailures.count >= this.scaleLimit(TARGETED_FAILURE_COUNT);
    const limit = isTargeted ? TARGETED_FAILURES_PER_HOUR : FAILURES_PER_HOUR;
    this.countAttempt(addressFailures, limit, 'failed sign-ins an hour');
    try {
      const result = await signIn();
      addressFailures.count--;
      return result;
    } catch (error) {
      if (error instanceof ApiException && error.getStatus() === HttpStatus.UNAUTHORIZED) {
        accountFailures.count++;
      } else {
        addressFailures.count--;
      }
      throw error;
    }
  }

  async limitRegistration<Result>(
    address: string,
    registerAccount: () => Promise<Result>,
  ): Promise<Result> {
    const registrations = this.getAddressCounter('registration', address, days(1));
    this.countAttempt(registrations, REGISTRATIONS_PER_DAY, 'new accounts a day');
    try {
      return await registerAccount();
    } catch (error) {
      registrations.count--;
      throw error;
    }
  }

  private getAddressCounter(subject: string, address: string, windowMs: number): RateCounter {
    const network = normalizeIp(address, IPV6_SITE_PREFIX_LENGTH);
    return this.counters.getCounter(`${subject}/${network}`, windowMs);
  }

  private countAttempt(counter: RateCounter, baseLimit: number, unit: string): void {
    const limit = this.scaleLimit(baseLimit);
    if (counter.count >= limit) {
      throw createStatusException(
        HttpStatus.TOO_MANY_REQUESTS,
        `this network address has reached the limit (${limit} ${unit})`,
      );
    }
    counter.count++;
  }

  private scaleLimit(limit: number): number {
    return Math.ceil(limit * this.config.rateLimitFactor);
  }
}
