import type BlobUtil from 'react-native-blob-util';
import type {Files} from '../../types/files';
import {onceUnlessFailed} from './onceUnlessFailed';
import type {PhonePlatform} from './platform';
import {transfer} from './transfer';

export const fileUri = (path: string): string => `file://${encodeURI(path)}`;

export function createFiles(
  blobUtil: typeof BlobUtil,
  platform: PhonePlatform,
): Files {
  const {fs} = blobUtil;

  const openFolder = onceUnlessFailed(async () => {
    const folder = `${fs.dirs.DocumentDir}/downloads`;
    if (!(await fs.exists(folder))) {
      await fs.mkdir(folder);
    }
    // Android's manifest keeps the whole app out of backups.
    if (platform === 'ios') {
      await blobUtil.ios.excludeFromBackupKey(folder);
    }
    return folder;
  });

  const pathOf = async (name: string) => `${await openFolder()}/${name}`;

  async function remove(name: string): Promise<void> {
    const path = await pathOf(name);
    try {
      await fs.unlink(path);
    } catch (error) {
      // Android refuses to remove what is not there.
      if (await fs.exists(path)) {
        throw error;
      }
    }
  }

  return {
    remove,
    transfer: async (url, name, options) =>
      transfer(blobUtil, url, await pathOf(name), options),
    readText: async name => fs.readFile(await pathOf(name), 'utf8'),
    uriOf: async name => fileUri(await pathOf(name)),

    async list() {
      const entries = await fs.lstat(await openFolder());
      // Android gives sizes as text, and null for a file removed meanwhile.
      return entries
        .filter(entry => entry?.type === 'file')
        .map(entry => ({name: entry.filename, bytes: Number(entry.size)}));
    },

    async readStart(name, count) {
      // The library reads only whole files, but can copy out part of one.
      const start = `${fs.dirs.CacheDir}/${name}.start`;
      await fs.slice(await pathOf(name), start, 0, count);
      const signedBytes: number[] = await fs.readFile(start, 'ascii');
      await fs.unlink(start);
      return Array.from(Uint8Array.from(signedBytes));
    },

    async rename(from, to) {
      // iOS refuses to move one file onto another.
      await remove(to);
      await fs.mv(await pathOf(from), await pathOf(to));
    },

    async freeBytes() {
      const space = await fs.df();
      return Number(platform === 'ios' ? space.free : space.internal_free);
    },
  };
}
