import {once} from 'node:events';
import {malaysiaDate} from '../../src/model/calendar';
import {issuer} from '../../src/model/issuer';
import {readServiceConfig} from './config';
import {migrate, openDatabase, postgresSource} from './db';
import {createApp} from './http/app';
import {keepTicksFast} from './http/keepTicksFast';
import {reasonOf, type Log} from './http/log';
import {watchSource} from './http/watchSource';

/** How long a reply under way may delay a shutdown. */
const DRAIN_MS = 10_000;

const log: Log = message => console.log(new Date().toISOString(), message);

async function serve(): Promise<void> {
  const {databaseUrl, host, port, publicUrl, mediaDir} = readServiceConfig(
    process.env,
  );
  keepTicksFast();
  const db = openDatabase(databaseUrl);
  const watcher = await migrate(db)
    .then(() => watchSource(postgresSource(db), {publicUrl, log}))
    .catch(cause => {
      throw new Error(
        `The database at DATABASE_URL cannot be read: ${reasonOf(cause)}`,
      );
    });
  const app = await createApp({
    served: watcher.served,
    today: () => malaysiaDate(Date.now()),
    issuerName: issuer.name,
    mediaDir,
    publicUrl,
    log,
  });
  const told = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  const address = await app.listen({host, port});
  log(`Listening at ${address}, with media links under ${publicUrl}`);

  await told;
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
  await Promise.all([app.close(), watcher.stop()]);
  await db.destroy();
  log('Stopped');
}

serve().catch(error => {
  console.error(`The service cannot run.\n${reasonOf(error)}`);
  process.exit(1);
});
