import {STATUS_CODES} from 'node:http';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {CACHE_CONTROL} from './headers';
import type {Log} from './log';

export const problemSchema = z.object({
  statusCode: z.number().int(),
  error: z.string(),
  message: z.string(),
});

export const badParameter = problemSchema.describe(
  'A parameter is missing or wrong. The message names it.',
);

/**
 * A 404 or 410 is cached like the reply that it replaces. Kept longer, it would
 * hide a corrected month; not kept, it would leave the recalled one in nginx.
 */
export const withStatus = (
  reply: FastifyReply,
  statusCode: number,
): FastifyReply =>
  reply
    .code(statusCode)
    .header(
      'cache-control',
      [404, 410].includes(statusCode) ? CACHE_CONTROL : 'no-store',
    );

export function sendProblem(
  reply: FastifyReply,
  statusCode: number,
  message: string,
): void {
  withStatus(reply, statusCode).send({
    statusCode,
    error: STATUS_CODES[statusCode],
    message,
  });
}

/** An error's message can quote the request, so only its kind and place are told. */
function describe({name, code, stack = '', message}: FastifyError): string {
  const frames = stack.replace(message, '').match(/^ {4}at .*$/gm) ?? [];
  return [code ? `${name} ${code}` : name, ...frames].join('\n');
}

function faultOf(issue: z.ZodIssue): string {
  const received = issue.code === 'invalid_type' && issue.received;
  const fault =
    (received === 'undefined' && 'is required') ||
    (received === 'array' && 'must be given once') ||
    issue.message;
  return `${issue.path[0]} ${fault}.`;
}

export const errorHandler =
  (log: Log) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const {statusCode = 500} = error;
    if (hasZodFastifySchemaValidationErrors(error)) {
      const faults = error.validation.map(({params}) => faultOf(params.issue));
      sendProblem(reply, 400, faults.join(' '));
    } else if (statusCode < 500) {
      // A range past a file's end is told the file's size.
      reply.headers((error as {headers?: object}).headers ?? {});
      sendProblem(reply, statusCode, 'This request cannot be answered.');
    } else {
      log(`Route ${request.routeOptions.url} failed: ${describe(error)}`);
      sendProblem(reply, 500, 'The service failed. Try again.');
    }
  };
