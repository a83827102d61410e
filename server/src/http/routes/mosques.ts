import {z} from 'zod';
import {
  MAX_MOSQUE_RADIUS_M,
  nearbyMosqueSchema,
} from '../../../../src/model/mosque';
import {headerList, JSON_TYPE} from '../headers';
import {badParameter} from '../problems';
import {writeAnswer} from '../send';
import {numberFrom} from './parameters';
import type {Routes} from './types';

// The request's address holds a position, which no cache on the way may keep.
const HEADERS = headerList({
  'cache-control': 'no-store',
  'content-type': JSON_TYPE,
});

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
    ({query}, reply) => {
      const body = served().snapshot.mosquesNear(query, query.radius);
      const headers = [...HEADERS, 'content-length', String(body.length)];
      writeAnswer(reply.hijack().raw, {status: 200, headers, body});
    },
  );
};
