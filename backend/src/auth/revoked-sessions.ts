import { Injectable } from '@nestjs/common';
import { minutes } from '@nestjs/throttler';
import { LRUCache } from 'lru-cache';

/** The ids of sessions found to be revoked, whose tokens must not use up the account's rate limit. */
@Injectable()
export class RevokedSessions extends LRUCache<string, true> {
  constructor() {
    super({ max: 10_000, ttl: minutes(1) });
  }
}
