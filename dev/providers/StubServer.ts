import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A loopback HTTP server that records its requests and answers as a test tells it to. */
export class StubServer {
  origin = '';
  requests: RecordedRequest[] = [];
  handleRequest: (response: ServerResponse, request: RecordedRequest) => unknown = response =>
    response.writeHead(404).end();

  private readonly server = createServer(async (message, response) => {
    const url = new URL(message.url ?? '', this.origin);
    const request = {
      method: message.method ?? '',
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: message.headers,
      body: await readText(message),
    };
    this.requests.push(request);
    this.handleRequest(response, request);
  });

  /** Sends a string or `Buffer` as it is, and any other `body` as JSON. */
  setResponse(body: unknown, status = 200, headers: Record<string, string> = {}): void {
    const content = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
    this.handleRequest = response => response.writeHead(status, headers).end(content);
  }

  async startServer(): Promise<void> {
    this.requests = [];
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stopServer(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }
}

/** A server that restarts, with no recorded requests, for each test. */
export function setUpStubServer(): StubServer {
  const server = new StubServer();
  beforeEach(() => server.startServer());
  afterEach(() => server.stopServer());
  return server;
}
