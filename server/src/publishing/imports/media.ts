import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {filetypename, register} from 'magic-bytes.js';
import sharp from 'sharp';
import type {MediaType} from '../../contentKinds';
import {MB} from '../inputFile';
import {Refusal} from '../problems';

const MOST_MEDIA_MB = 500;
const SMALL_PIXELS = 480;

/** What both Android and iOS can show or play. */
const FORMATS: Record<MediaType, string[]> = {
  picture: ['jpg', 'png', 'webp', 'gif'],
  video: ['mp4'],
  audio: ['mp3', 'm4a', 'aac', 'wav'],
  PDF: ['pdf'],
};

// Recitations are often MPEG 2.5, the low-rate MP3 that magic-bytes lacks.
register('mp3', ['0xFF', '0xE3']);

export interface MediaFile {
  source: string;
  /** Its name in the media folder, from its content. */
  name: string;
  /** A picture's small version, with no bytes if it is stored already. */
  small?: {name: string; bytes?: Buffer};
}

const hashOf = (bytes: Buffer): string =>
  createHash('sha256').update(bytes).digest('hex').slice(0, 32);

async function locate(folder: string, given: string): Promise<string> {
  if (/^[a-z]{2,}:/i.test(given)) {
    throw new Refusal(
      'is an address. Phones load nothing from other hosts, so name a file beside the sheet',
    );
  }
  const source = path.resolve(folder, given.replaceAll('\\', '/'));
  if (!source.startsWith(path.join(folder, path.sep))) {
    throw new Refusal("is outside the sheet's folder. Copy it in");
  }
  const found = await stat(source).catch(() => undefined);
  if (!found?.isFile()) {
    throw new Refusal('is missing: there is no such file beside the sheet');
  }
  if (found.size > MOST_MEDIA_MB * MB) {
    throw new Refusal(`is past the limit of ${MOST_MEDIA_MB} MB`);
  }
  return source;
}

const shrink = (picture: Buffer): Promise<Buffer> =>
  sharp(picture, {autoOrient: true, failOn: 'error'})
    .resize(SMALL_PIXELS, SMALL_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp({effort: 2})
    .toBuffer()
    .catch(() => {
      throw new Refusal('is a damaged picture. Save it again');
    });

/** Checks, by its content, a file that a sheet in `folder` names. Writes nothing. */
export async function inspectMedia(
  folder: string,
  given: string,
  types: MediaType[],
  mediaDir: string,
): Promise<MediaFile> {
  const source = await locate(folder, given);
  const bytes = await readFile(source);
  const allowed = types.flatMap(type => FORMATS[type]);
  const seen = filetypename(bytes.subarray(0, 100));
  // An M4A file is an MP4 file with no picture.
  const format = allowed.find(name =>
    seen.includes(name.replace('m4a', 'mp4')),
  );
  if (!format) {
    throw new Refusal(
      `is not the ${types.join(' or ')} that belongs here (${allowed.join(', ')})`,
    );
  }
  const hash = hashOf(bytes);
  const file = {source, name: `${hash}.${format}`};
  if (!FORMATS.picture.includes(format)) {
    return file;
  }
  const name = `${hash}-small.webp`;
  return existsSync(path.join(mediaDir, name))
    ? {...file, small: {name}}
    : {...file, small: {name, bytes: await shrink(bytes)}};
}

// Phones cache a name for ever, so it must never be seen half written.
async function writeWhole(target: string, bytes: Buffer): Promise<void> {
  const partial = path.join(path.dirname(target), `.${randomUUID()}`);
  await mkdir(path.dirname(target), {recursive: true});
  await writeFile(partial, bytes, {flush: true});
  await rename(partial, target);
}

export async function storeMedia(
  {source, name, small}: MediaFile,
  mediaDir: string,
): Promise<void> {
  if (!existsSync(path.join(mediaDir, name))) {
    // Read again, since a whole recitation is too much to keep in memory.
    const bytes = await readFile(source);
    if (!name.startsWith(hashOf(bytes))) {
      throw new Refusal(`${source} changed during the import. Run it again.`);
    }
    await writeWhole(path.join(mediaDir, name), bytes);
  }
  if (small?.bytes) {
    await writeWhole(path.join(mediaDir, small.name), small.bytes);
  }
}
