import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** `DATABASE_URL`, or the local server as the current user. Tests create their own databases on it. */
export function getDatabaseUrl(): string {
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? encodeURIComponent(DEBIAN_SOCKET_DIRECTORY)
    : 'localhost';
  return process.env.DATABASE_URL ?? `postgresql://${userInfo().username}@${host}/postgres`;
}
