import type {FastifyInstance} from 'fastify';
import {createApp} from '../../server/src/http/app';
import {snapshotBuilder} from '../../server/src/http/snapshot';
import type {Served} from '../../server/src/http/watchSource';
import type {Published} from '../../server/src/source';
import type {IsoDate} from '../../src/model/calendar';
import {SAMPLES_DIR} from '../samples';
import {STREAM_PATH} from './radio';

/** Resolves once the app answers from these records. */
export type RealService = (published: Published) => Promise<FastifyInstance>;

// A printed sample must never pass for an authority's timetable.
const ISSUER_NAME = {
  ms: 'Data contoh Serambi, bukan waktu rasmi',
  en: 'Serambi sample data, not official times',
};

function withStream(published: Published, streamUrl: string): Published {
  const {ms, en} = published.content.radio;
  const radio = {ms: ms.map(programme => ({...programme, streamUrl})), en};
  return {...published, content: {...published.content, radio}};
}

/** The content service's own HTTP layer, with its links under one address. */
export function realService(
  publicUrl: string,
  today: () => IsoDate,
): RealService {
  const buildSnapshot = snapshotBuilder(publicUrl);
  let served: Served;
  let latest: Published | undefined;
  let publications = 0;
  let ready = createApp({
    served: () => served,
    today,
    issuerName: ISSUER_NAME,
    mediaDir: SAMPLES_DIR,
    publicUrl,
    log: console.error,
  });

  return published => {
    if (published !== latest) {
      latest = published;
      ready = ready.then(async app => {
        const snapshot = await buildSnapshot(
          withStream(published, publicUrl + STREAM_PATH),
        );
        served = {snapshot, version: String(++publications), upToDate: true};
        return app;
      });
    }
    return ready;
  };
}
