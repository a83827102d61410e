import type {IncomingHttpHeaders, ServerResponse} from 'node:http';
import type {FastifyReply} from 'fastify';
import type {Answer, Prepared} from './prepared';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

function answerTo(asked: IncomingHttpHeaders, prepared: Prepared): Answer {
  // The header may list several tags, with or without their `W/`.
  if (asked['if-none-match']?.includes(prepared.tag)) {
    return prepared.unchanged;
  }
  return ACCEPTS_GZIP.test(asked['accept-encoding'] ?? '')
    ? prepared.gzipped
    : prepared.plain;
}

export function writeAnswer(
  response: ServerResponse,
  {status, headers, body}: Answer,
): void {
  // Not `end(body)`, which is slower, and after which a shutdown would cut the
  // reply even if it had not all gone out.
  response
    .writeHead(status, headers)
    .write(body, 'latin1', () => response.end());
}

export const writePrepared = (
  response: ServerResponse,
  prepared: Prepared,
): void => writeAnswer(response, answerTo(response.req.headers, prepared));

export const sendPrepared = (reply: FastifyReply, prepared: Prepared): void =>
  writePrepared(reply.hijack().raw, prepared);
