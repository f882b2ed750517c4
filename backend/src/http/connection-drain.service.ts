import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Server } from 'node:http';

const DRAIN_TIMEOUT_MS = 5000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** At shutdown, lets running requests finish and then cuts off the rest, which clients repeat. */
@Injectable()
export class ConnectionDrainService implements BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    const timers = [
      // `server.close` ends only the connections that are idle when it is called.
      setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS),
      setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS),
    ];
    server.once('close', () => timers.forEach(timer => clearTimeout(timer)));
  }
}
