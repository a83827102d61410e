import {Socket} from 'node:net';
import {userInfo} from 'node:os';
import {Kysely, PostgresDialect} from 'kysely';
import {Client, Pool} from 'pg';
import type {Database, Tables} from './tables';

const CONNECT_MS = 5_000;
const SILENCE_MS = 5_000;

// As in psql, an address without a user means the system's user. pg knows that
// name only from $USER, which containers and service managers often leave unset.
function withUser(url: string): string {
  if (new Client(url).user) {
    return url;
  }
  const address = new URL(url);
  address.searchParams.set('user', userInfo().username);
  return address.href;
}

/**
 * Connects on first use. A connection that says nothing for `silenceMs` is
 * dropped, so a hung server fails one query and blocks no later one. Zero
 * waits for ever.
 */
export function openDatabase(
  url: string,
  {silenceMs = SILENCE_MS}: {silenceMs?: number} = {},
): Database {
  const pool = new Pool({
    connectionString: withUser(url),
    max: 4,
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(silenceMs, () =>
        socket.destroy(new Error('PostgreSQL stopped answering')),
      );
    },
  });
  // A lost connection already rejects its queries and leaves the pool. Without
  // a listener, its error event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely<Tables>({dialect: new PostgresDialect({pool})});
}
