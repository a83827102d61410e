import {z} from 'zod';
import {JSON_TYPE} from '../headers';
import {prepare, type Prepared} from '../prepared';
import {sendPrepared} from '../send';
import type {Routes} from './types';

const healthSchema = z.object({
  status: z
    .enum(['ok', 'degraded'])
    .describe('Degraded while it cannot read PostgreSQL.'),
  publication: z.string().describe('Equal on copies that serve the same.'),
});

export const operationRoutes: Routes = async (app, {served}) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether this copy is answering, and from which publication',
        response: {200: healthSchema.describe('This copy is answering.')},
      },
    },
    (_, reply) => {
      const {upToDate, version} = served();
      // Still a 200: a balancer must not drop every copy when PostgreSQL stops.
      reply.header('cache-control', 'no-store');
      reply.send({status: upToDate ? 'ok' : 'degraded', publication: version});
    },
  );

  let document: Promise<Prepared> | undefined;
  app.get('/openapi.json', {schema: {hide: true}}, async (_, reply) => {
    document ??= prepare(JSON_TYPE, Buffer.from(JSON.stringify(app.swagger())));
    sendPrepared(reply, await document);
    return reply;
  });
};
