import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {
  MAX_MOSQUE_RADIUS_M,
  nearbyMosqueSchema,
} from '../../../../src/model/mosque';
import {JSON_TYPE} from '../prepared';
import {badParameter} from '../problems';
import {numberFrom} from './parameters';
import type {Routes} from './types';

// The request's address holds a position, which no cache on the way may keep.
function sendUnkept(reply: FastifyReply, json: string): void {
  reply.header('cache-control', 'no-store').type(JSON_TYPE).send(json);
}

export const mosqueRoutes: Routes = async (app, {served}) => {
  app.get(
    '/mosques',
    {
      schema: {
        summary: 'The mosques around a position',
        querystring: z.object({
          lat: numberFrom(-90, 90),
          lon: numberFrom(-180, 180),
          radius: numberFrom(1, MAX_MOSQUE_RADIUS_M).describe('In metres.'),
        }),
        response: {
          200: z.array(nearbyMosqueSchema).describe('The nearest first.'),
          400: badParameter,
        },
      },
    },
    ({query}, reply) =>
      sendUnkept(reply, served().snapshot.mosquesNear(query, query.radius)),
  );
};
