import type {Files, StoredFile} from '../../types/files';
import type {Api} from '../api/client';
import {createStore, type Store} from '../store';
import {ignore} from '../tasks';
import type {Downloadable, RemoteFile} from './downloadables';
import {editionsOf, fileNameOf, PARTIAL} from './fileNames';
import {readList, transferPartial} from './transfer';

export type DownloadFailure = 'storageFull' | 'failed';

export type DownloadJob =
  /** `progress` runs from 0 to 1, where the size is known. */
  {status: 'running'; progress?: number} | {status: DownloadFailure};

export interface Downloads {
  /** The finished files. */
  stored: Store<StoredFile[]>;
  jobs: Store<Record<string, DownloadJob | undefined>>;
  /** Lists the folder once, sweeping out what a kill left half done. */
  load(): Promise<void>;
  /** Never rejects: a failure shows in `jobs`. */
  start(item: Downloadable): Promise<void>;
  cancel(key: string): void;
  remove(item: Downloadable): Promise<void>;
  clear(): Promise<void>;
  uriOf(key: string): Promise<string | undefined>;
  readList(key: string): Promise<unknown[] | undefined>;
}

export function createDownloads(
  files: Files,
  api: Pick<Api, 'allows'>,
): Downloads {
  const stored = createStore<StoredFile[]>([]);
  const jobs = createStore<Record<string, DownloadJob | undefined>>({});
  const running = new Map<string, {cancel(): void; done: Promise<void>}>();
  let loaded: Promise<void> | undefined;

  const isPartial = ({name}: StoredFile): boolean => name.endsWith(PARTIAL);
  const report = (key: string, job?: DownloadJob): void =>
    jobs.set({...jobs.get(), [key]: job});

  async function removeAll(doomed: {name: string}[]): Promise<void> {
    await Promise.all(doomed.map(({name}) => files.remove(name)));
    stored.set((await files.list()).filter(file => !isPartial(file)));
  }

  function load(): Promise<void> {
    loaded ??= files
      .list()
      .then(all => removeAll(all.filter(isPartial)))
      .catch(ignore);
    return loaded;
  }

  async function nameOf(key: string): Promise<string | undefined> {
    await load();
    return editionsOf(stored.get(), key)[0]?.name;
  }

  async function keep(file: RemoteFile): Promise<void> {
    const name = fileNameOf(file);
    await files.rename(name + PARTIAL, name);
    await removeAll(
      editionsOf(stored.get(), file.key).filter(each => each.name !== name),
    );
  }

  /** The item's own file is kept last, as it is what marks it downloaded. */
  async function fetchAll(
    item: Downloadable,
    controller: AbortController,
  ): Promise<DownloadFailure | undefined> {
    await load();
    const whole: RemoteFile[] = [];
    for (const file of [...item.companions, item]) {
      if (controller.signal.aborted || !api.allows(file.url)) {
        return 'failed';
      }
      const outcome = await transferPartial(
        files,
        file,
        controller,
        (received, total) => {
          if (file === item && total && !controller.signal.aborted) {
            report(item.key, {
              status: 'running',
              progress: Math.min(1, received / total),
            });
          }
        },
      );
      if (outcome === 'whole') {
        whole.push(file);
      } else if (outcome !== 'missing' || file === item) {
        return outcome === 'storageFull' ? outcome : 'failed';
      }
    }
    for (const file of whole) {
      await keep(file);
    }
    return undefined;
  }

  function start(item: Downloadable): Promise<void> {
    const controller = new AbortController();
    let isCancelled = false;
    const run = async (): Promise<void> => {
      report(item.key, {status: 'running'});
      const failure = await fetchAll(item, controller).catch(
        () => 'failed' as const,
      );
      controller.abort();
      const partials = [...item.companions, item].map(file => ({
        name: fileNameOf(file) + PARTIAL,
      }));
      await removeAll(partials).catch(ignore);
      running.delete(item.key);
      report(item.key, failure && !isCancelled ? {status: failure} : undefined);
    };
    const job = running.get(item.key) ?? {
      done: run(),
      cancel() {
        isCancelled = true;
        controller.abort();
      },
    };
    running.set(item.key, job);
    return job.done;
  }

  return {
    stored,
    jobs,
    load,
    start,
    cancel: key => running.get(key)?.cancel(),
    remove: item =>
      removeAll(
        [item, ...item.companions].flatMap(({key}) =>
          editionsOf(stored.get(), key),
        ),
      ),
    async clear() {
      const underWay = [...running.values()];
      underWay.forEach(job => job.cancel());
      await Promise.all(underWay.map(job => job.done));
      await removeAll(await files.list());
      jobs.set({});
    },
    async uriOf(key) {
      const name = await nameOf(key);
      return name && files.uriOf(name);
    },
    async readList(key) {
      const name = await nameOf(key);
      return name ? readList(files, name) : undefined;
    },
  };
}
