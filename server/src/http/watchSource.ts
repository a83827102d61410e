import {setTimeout as sleep} from 'node:timers/promises';
import type {Source} from '../source';
import {reasonOf, type Log} from './log';
import {snapshotBuilder, type Snapshot} from './snapshot';

const POLL_MS = 250;

/** What the routes answer from. */
export interface Served {
  snapshot: Snapshot;
  /** The source's version that the snapshot was made from. */
  version: string;
  /** False while the source cannot be read, so that newer records may exist. */
  upToDate: boolean;
}

export interface Watcher {
  served(): Served;
  stop(): Promise<void>;
}

/**
 * Keeps a snapshot of the source's latest publication. Only the first reading
 * can reject: after it, a failing source leaves the last snapshot in service.
 * Polling, unlike a notification, cannot miss what happens during an outage.
 */
export async function watchSource(
  source: Source,
  {publicUrl, log}: {publicUrl: string; log: Log},
): Promise<Watcher> {
  const buildSnapshot = snapshotBuilder(publicUrl);

  // The version is asked first, so a publication in between is loaded again.
  async function load(version: string): Promise<Served> {
    const snapshot = await buildSnapshot(await source.load());
    log(`Serving publication ${version}`);
    return {snapshot, version, upToDate: true};
  }

  let served = await load(await source.version());
  let stopped = false;

  async function poll(): Promise<void> {
    try {
      const version = await source.version();
      const wasFailing = !served.upToDate;
      served =
        version === served.version
          ? {...served, upToDate: true}
          : await load(version);
      if (wasFailing) {
        log('The published records can be read again');
      }
    } catch (error) {
      if (served.upToDate) {
        log(
          `Cannot read the published records, so answering from memory: ${reasonOf(error)}`,
        );
      }
      served = {...served, upToDate: false};
    }
  }

  const polling = (async () => {
    while (!stopped) {
      await poll();
      await sleep(POLL_MS);
    }
  })();

  return {
    served: () => served,
    stop() {
      stopped = true;
      return polling;
    },
  };
}
