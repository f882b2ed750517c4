import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Client } from 'pg';

/** A loopback proxy before a test database, for outages that must not affect other tests. */
export class DatabaseProxy {
  /** `freeze` discards all traffic. `dropOnBegin` acts as a restart at the start of a transaction. */
  fault: 'freeze' | 'dropOnBegin' | null = null;

  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ allowHalfOpen: true }, socket =>
    this.forwardSocket(socket),
  );

  constructor(private readonly databaseUrl: string) {}

  /** Resolves to the URL of the database behind the proxy. */
  async startProxy(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return Object.assign(new URL(this.databaseUrl), { host, search: '' }).href;
  }

  async stopProxy(): Promise<void> {
    this.sockets.forEach(socket => socket.destroy());
    await once(this.server.close(), 'close');
  }

  private forwardSocket(client: Socket): void {
    const { host, port } = new Client({ connectionString: this.databaseUrl });
    const database = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    const closeSockets = (): void => [client, database].forEach(socket => socket.destroy());
    const forwardData = (source: Socket, target: Socket): void => {
      this.sockets.add(source.setNoDelay());
      source.on('error', closeSockets).on('end', () => this.fault === 'freeze' || closeSockets());
      source.on('data', chunk => {
        if (this.fault === 'dropOnBegin' && /begin/i.test(chunk.toString())) {
          closeSockets();
        } else if (this.fault !== 'freeze') {
          target.write(chunk);
        }
      });
    };
    forwardData(client, database);
    forwardData(database, client);
  }
}
