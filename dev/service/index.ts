import type {ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import cors from '@fastify/cors';
import Fastify, {type FastifyReply, type FastifyRequest} from 'fastify';
import {CORS_OPTIONS} from '../../server/src/http/headers';
import {sendProblem} from '../../server/src/http/problems';
import {monthQuery} from '../../server/src/http/routes/times';
import type {Published} from '../../server/src/source';
import {malaysiaDate, type IsoDate} from '../../src/model/calendar';
import {REQUIRED_ENDPOINTS, withoutOptionalFields} from './bare';
import {SERVICE_MODES, type ServiceMode} from './modes';
import {radioStream, STREAM_PATH} from './radio';
import {realService, type RealService} from './realService';
import {fixedRecords, growingSamples} from './records';

interface StandInOptions {
  /** A free one, if left out. */
  port?: number;
  host?: string;
  /** If left out: the samples, with times for whichever month is asked for. */
  published?: Published;
  /** Which zones are in force. Malaysia's real date, if left out. */
  today?: IsoDate;
}

export interface StandIn {
  url: string;
  setMode(mode: ServiceMode): void;
  /** The very next request is answered from these records. */
  publish(published: Published): void;
  close(): Promise<void>;
}

/** The app gives up after 10 seconds. */
const SLOW_MS = 12_000;
const VERSES_PATH = /^\/content\/surahs\/\d+\/verses$/;

const pathOf = (request: FastifyRequest): string => request.url.split('?')[0];

/** The real HTTP layer over sample records, behind a switch for its faults. */
export async function startStandIn({
  port = 0,
  host = '127.0.0.1',
  published,
  today: fixedToday,
}: StandInOptions = {}): Promise<StandIn> {
  const today = (): IsoDate => fixedToday ?? malaysiaDate(Date.now());
  let records = published ? fixedRecords(published) : growingSamples(today);
  let mode: ServiceMode = 'normal';
  const underWay = new Set<ServerResponse>();
  // An emulator, a phone and a browser each know this computer by another name.
  const services = new Map<string, RealService>();

  function serviceAt(url: string): ReturnType<RealService> {
    const service = services.get(url) ?? realService(url, today);
    services.set(url, service);
    return service(records.current());
  }

  function setMode(next: ServiceMode): void {
    mode = next;
    if (mode === 'unreachable') {
      underWay.forEach(response => response.destroy());
    }
  }

  async function misbehave(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    const response = reply.raw;
    underWay.add(response.on('close', () => underWay.delete(response)));
    const slowUntil = Date.now() + SLOW_MS;
    const isHeld = (): boolean =>
      (mode === 'slow' && Date.now() < slowUntil) ||
      (mode === 'stalled' && pathOf(request).endsWith('.mp3'));
    while (isHeld() && underWay.has(response)) {
      await sleep(50);
    }
    if (mode === 'unreachable' || !underWay.has(response)) {
      reply.hijack().raw.destroy();
    } else if (mode === 'failing') {
      sendProblem(reply, 500, 'The stand-in has been told to fail.');
    }
  }

  async function answer(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown> {
    const path = pathOf(request);
    const schema = REQUIRED_ENDPOINTS.get(path);
    if (mode === 'empty' && (schema || VERSES_PATH.test(path))) {
      return [];
    }
    const {data: asked} = monthQuery.safeParse(request.query);
    if (asked) {
      records.cover(asked.zone, asked.month);
    }
    const service = await serviceAt(`http://${request.host}`);
    if (mode !== 'bare' || path.startsWith('/media/')) {
      return service.routing(request.raw, reply.hijack().raw);
    }
    if (!schema) {
      return sendProblem(reply, 404, 'A bare service has no such endpoint.');
    }
    const full = await service.inject(path === '/zones' ? path : request.url);
    reply.code(full.statusCode);
    return full.statusCode === 200
      ? withoutOptionalFields(full.json(), schema)
      : full.json();
  }

  const front = Fastify({forceCloseConnections: true});
  await front.register(cors, {...CORS_OPTIONS, methods: 'GET, HEAD, POST'});
  front.get('/stand-in/mode', async () => ({mode}));
  for (const each of SERVICE_MODES) {
    front.post(`/stand-in/mode/${each}`, async () => {
      setMode(each);
      return {mode};
    });
  }
  front.get(STREAM_PATH, {onRequest: misbehave}, (_, reply) =>
    reply
      .headers({'content-type': 'audio/mpeg', 'cache-control': 'no-store'})
      .send(radioStream(() => mode === 'stalled')),
  );
  front.get('/*', {onRequest: misbehave}, answer);

  await front.listen({port, host});
  const reachedAs = host === '0.0.0.0' ? '127.0.0.1' : host;
  const url = `http://${reachedAs}:${(front.server.address() as AddressInfo).port}`;
  await serviceAt(url);

  return {
    url,
    setMode,
    publish(next) {
      records = fixedRecords(next);
    },
    close: () => front.close(),
  };
}
