import type {Files, TransferOptions} from '../../types/files';
import {guardAgainstStall} from '../api/stallGuard';
import {ignore} from '../tasks';
import type {RemoteFile} from './downloadables';
import {fileNameOf, PARTIAL} from './fileNames';

/** With less than this free, a disk is as good as full. */
const LOW_SPACE_BYTES = 1_000_000;

const SIGNATURES = {
  pdf: /%PDF-/,
  audio: /^(ID3|\0*\xff[\xe0-\xff]|[^]{4}ftyp|RIFF|OggS|fLaC)/,
};

export type TransferOutcome = 'whole' | 'missing' | 'storageFull' | 'failed';

export async function readList(
  files: Files,
  name: string,
): Promise<unknown[] | undefined> {
  const list: unknown = await files
    .readText(name)
    .then(JSON.parse)
    .catch(ignore);
  return Array.isArray(list) ? list : undefined;
}

/** A Wi-Fi login page comes with a 200 too. */
async function isOfFormat(
  files: Files,
  name: string,
  format: RemoteFile['format'],
): Promise<boolean> {
  return format === 'json'
    ? (await readList(files, name)) !== undefined
    : SIGNATURES[format].test(
        String.fromCharCode(...(await files.readStart(name, 1024))),
      );
}

/** Fetches a file under its partial name, and says whether it is fit to keep. */
export async function transferPartial(
  files: Files,
  file: RemoteFile,
  controller: AbortController,
  onProgress: TransferOptions['onProgress'],
): Promise<TransferOutcome> {
  const name = fileNameOf(file) + PARTIAL;
  let announced: number | undefined;
  const reply = await guardAgainstStall(controller, onAlive =>
    files.transfer(file.url, name, {
      signal: controller.signal,
      onProgress(received, total) {
        announced = total;
        onAlive();
        onProgress(received, total);
      },
    }),
  ).catch(ignore);
  if (reply && reply.status !== 200) {
    return reply.status === 404 ? 'missing' : 'failed';
  }

  const bytes =
    (await files.list()).find(each => each.name === name)?.bytes ?? 0;
  const expected = reply ? reply.expectedBytes : announced;
  // iOS reports success for a file that a full disk cut short.
  if (!reply || bytes !== expected) {
    if (
      (await files.freeBytes()) <
      Math.max(LOW_SPACE_BYTES, (expected ?? 0) - bytes)
    ) {
      return 'storageFull';
    }
    if (!reply || expected !== undefined) {
      return 'failed';
    }
  }
  return (await isOfFormat(files, name, file.format)) ? 'whole' : 'failed';
}
