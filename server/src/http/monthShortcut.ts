import {createServer} from 'node:http';
import type {FastifyServerFactory} from 'fastify';
import type {Prepared} from './prepared';
import {writePrepared} from './send';
import type {Served} from './watchSource';

const MONTH_REQUEST = /^\/prayer-times\?zone=(\w+)&month=([\d-]+)$/;
/** Longer than nginx keeps an idle connection, so that nginx closes it first. */
const KEEP_ALIVE_MS = 72_000;

function publishedMonth(
  served: Served,
  url: string = '',
): Prepared | undefined {
  const asked = MONTH_REQUEST.exec(url);
  const month =
    asked && served.snapshot.timetables.get(asked[1])?.month(asked[2]);
  return month && month !== 'recalled' && month.days.length > 0
    ? month.json
    : undefined;
}

/**
 * Nearly every request is for a published month, which needs no checking once
 * it is found. Anything else goes on to Fastify, and so does every request
 * during a shutdown, when Fastify closes each connection after its reply.
 */
export const withMonthShortcut =
  (served: () => Served): FastifyServerFactory =>
  handOn => {
    const server = createServer({keepAliveTimeout: KEEP_ALIVE_MS});
    return server.on('request', (request, response) => {
      const month =
        server.listening &&
        request.method === 'GET' &&
        publishedMonth(served(), request.url);
      if (month) {
        writePrepared(response, month);
      } else {
        handOn(request, response);
      }
    });
  };
