import {z} from 'zod';
import {
  CONTENT_KINDS,
  contentSchemas,
  SURAH_COUNT,
  verseSchema,
} from '../../../../src/model/content';
import {badParameter} from '../problems';
import {sendPrepared} from '../send';
import {lang, numberFrom} from './parameters';
import type {Routes} from './types';

const querystring = z.object({lang});

export const contentRoutes: Routes = async (app, {served}) => {
  for (const kind of CONTENT_KINDS) {
    app.get(
      `/content/${kind}`,
      {
        schema: {
          summary: `Everything published as ${kind}`,
          querystring,
          response: {
            200: z.array(contentSchemas[kind]).describe('The whole list.'),
            400: badParameter,
          },
        },
      },
      ({query}, reply) =>
        sendPrepared(reply, served().snapshot.content[kind][query.lang]),
    );
  }

  app.get(
    '/content/surahs/:number/verses',
    {
      schema: {
        summary: "A surah's verses, with their translation",
        params: z.object({number: numberFrom(1, SURAH_COUNT).int()}),
        querystring,
        response: {
          200: z
            .array(verseSchema)
            .describe('The verses in order. None, if not published yet.'),
          400: badParameter,
        },
      },
    },
    ({params, query}, reply) =>
      sendPrepared(
        reply,
        served().snapshot.verses[params.number - 1][query.lang],
      ),
  );
};
