import path from 'node:path';

/** blob-util over a disk in memory, with each platform's faults. */
export function createFakeBlobUtil({platform = 'android'} = {}) {
  const isIos = platform === 'ios';
  const replies = new Map();
  const folders = new Set();
  let container = '/container-1';

  const free = () =>
    [...phone.disk.values()].reduce(
      (left, file) => Math.max(0, left - file.length),
      phone.capacity,
    );

  function read(file) {
    if (!phone.disk.has(file)) {
      throw new Error(`No such file '${file}'`);
    }
    return phone.disk.get(file);
  }

  /** Writes as much as fits, and says whether that was all of it. */
  function write(file, bytes) {
    phone.disk.delete(file);
    phone.disk.set(file, bytes.subarray(0, free()));
    return phone.disk.get(file).length === bytes.length;
  }

  function refuseOnIosIfTaken(file) {
    if (isIos && phone.disk.has(file)) {
      throw new Error('An item with the same name already exists.');
    }
  }

  const fs = {
    get dirs() {
      return {
        DocumentDir: `${container}/Documents`,
        CacheDir: `${container}/Caches`,
        MainBundleDir: '/Serambi.app',
      };
    },
    exists: async file => phone.disk.has(file) || folders.has(file),
    async mkdir(folder) {
      if (folders.has(folder)) {
        throw new Error(`Folder '${folder}' already exists`);
      }
      folders.add(folder);
    },
    async lstat(folder) {
      if (!folders.has(folder)) {
        throw new Error(`failed to lstat path \`${folder}\``);
      }
      return [...phone.disk]
        .filter(([file]) => path.posix.dirname(file) === folder)
        .map(([file, bytes]) => ({
          filename: path.posix.basename(file),
          type: 'file',
          size: String(bytes.length),
        }));
    },
    readFile: async (file, encoding) =>
      encoding === 'ascii'
        ? [...Int8Array.from(read(file))]
        : read(file).toString(encoding),
    async slice(from, to, start, end) {
      write(to, read(from).subarray(start, end));
    },
    async cp(from, to) {
      refuseOnIosIfTaken(to);
      if (!write(to, read(from))) {
        phone.disk.delete(to);
        throw new Error('There is not enough space.');
      }
    },
    async mv(from, to) {
      refuseOnIosIfTaken(to);
      phone.disk.set(to, read(from));
      phone.disk.delete(from);
    },
    async unlink(file) {
      if (!phone.disk.delete(file) && !isIos) {
        throw new Error(`Failed to delete '${file}'`);
      }
    },
    hash: async file => read(file).toString('hex'),
    df: async () => (isIos ? {free: free()} : {internal_free: String(free())}),
  };

  function download(url, file) {
    let onProgress = (_received, _total) => {};
    let cancel;
    const cancelled = new Promise((_resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
    });

    async function receive() {
      await Promise.resolve();
      if (phone.offline) {
        throw new Error('Unable to resolve host');
      }
      const reply = replies.get(url) ?? (await phone.respond(url));
      const body = Buffer.from(reply.body ?? '');
      const total = reply.chunked ? -1 : body.length;
      const half = body.subarray(0, Math.ceil(body.length / 2));
      write(file, half);
      onProgress(reply.chunked ? 0 : half.length, total);
      await Promise.race([cancelled, reply.holdUntil]);
      if (reply.breaks) {
        throw new Error('Download interrupted.');
      }
      // iOS ignores a failed write, and reports a full disk as a success.
      if (!write(file, body) && !isIos) {
        throw new Error('Download interrupted.');
      }
      onProgress(body.length, body.length);
      const length = {
        [isIos ? 'Content-Length' : 'content-length']: `${total}`,
      };
      const headers = {...(reply.chunked ? {} : length), ...reply.headers};
      // Any status counts as a success.
      return {info: () => ({status: reply.status ?? 200, headers})};
    }

    return Object.assign(Promise.race([cancelled, receive()]), {
      cancel,
      progress(listener) {
        onProgress = listener;
      },
    });
  }

  const phone = {
    library: {
      fs,
      ios: {
        async excludeFromBackupKey(file) {
          phone.keptFromBackup.push(file);
        },
      },
      config: options => ({
        fetch(_method, url, headers) {
          phone.requests.push({url, headers});
          return download(url, options.path);
        },
      }),
    },
    /** Every file's bytes, by its full path. */
    disk: new Map(),
    capacity: 10 ** 10,
    offline: false,
    requests: [],
    keptFromBackup: [],

    /**
     * A reply is `{body, status?, headers?, chunked?, breaks?, holdUntil?}`.
     * Halfway through it waits for the promise `holdUntil`, or `breaks`.
     */
    serve: (url, reply) => replies.set(url, reply),
    /** Answers any address that `serve` was not given. */
    respond: async _url => ({status: 404, body: 'Not found'}),

    hasUri: uri => phone.disk.has(decodeURI(uri.replace('file://', ''))),

    /** As iOS does between launches. Make a new adapter afterwards. */
    moveContainer() {
      const old = container;
      container = `${old}1`;
      const moved = file => file.replace(old, container);
      phone.disk = new Map([...phone.disk].map(([f, b]) => [moved(f), b]));
      for (const folder of [...folders]) {
        folders.delete(folder);
        folders.add(moved(folder));
      }
    },
  };
  return phone;
}
