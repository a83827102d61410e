import type {FastifyReply} from 'fastify';
import type {Prepared} from './prepared';

// A phone asks every time, so it sees a correction and knows when it is
// offline. A shared cache takes the crowd for a few seconds.
export const CACHE_CONTROL = 'max-age=0, must-revalidate, s-maxage=5';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export function sendPrepared(reply: FastifyReply, prepared: Prepared): void {
  const {headers} = reply.request;
  reply.headers({
    etag: prepared.etag,
    'cache-control': CACHE_CONTROL,
    vary: 'Accept-Encoding',
  });
  // The header may list several tags, with or without their `W/`.
  if (headers['if-none-match']?.includes(prepared.etag.slice(2))) {
    reply.code(304).send();
  } else if (ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '')) {
    reply.type(prepared.type).header('content-encoding', 'gzip');
    reply.send(prepared.gzipped);
  } else {
    reply.type(prepared.type).send(prepared.plain);
  }
}
