import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';
import { clearTimeout, setInterval, setTimeout } from 'node:timers';
import { Client } from 'pg';
import type { Database } from '../database/connect-database';
import { ChangeChannel } from './change.channel';

const CHANNEL_NAME = 'account_changes';
const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 15_000;

/** LISTEN and NOTIFY, on one connection outside the pool. */
export class PostgresChangeChannel implements ChangeChannel {
  private readonly listeners = new ListenerSet<string | null>();
  private client: Client | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  readonly addListener = this.listeners.addListener;

  constructor(private readonly database: Database) {}

  /** Never rejects: a connection that fails or stops answering is replaced. */
  async openConnection(): Promise<void> {
    const client = new Client(this.database.$client.options);
    this.client = client;
    const reconnect = (): void => {
      if (this.client === client) {
        this.closeConnection();
        this.timer = setTimeout(() => void this.openConnection(), RECONNECT_DELAY_MS);
      }
    };
    client.on('error', reconnect);
    client.on('notification', ({ payload = null }) => this.listeners.emitEvent(payload));
    this.timer = setInterval(
      () => client.query('SELECT 1').catch(reconnect),
      HEARTBEAT_INTERVAL_MS,
    );
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL_NAME}`);
      this.listeners.emitEvent(null);
    } catch {
      reconnect();
    }
  }

  closeConnection(): void {
    clearTimeout(this.timer);
    // `end` would wait for a database that has stopped answering.
    this.client?.connection.stream.destroy();
    this.client = null;
  }

  // Inside the transaction, NOTIFY would take a lock that serializes the commits of all accounts.
  publishChange(accountId: string): void {
    this.database.$client
      .query('SELECT pg_notify($1, $2)', [CHANNEL_NAME, accountId])
      .catch(() => undefined);
  }
}
