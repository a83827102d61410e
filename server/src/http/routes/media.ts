import fastifyStatic from '@fastify/static';
import {z} from 'zod';
import {MEDIA_PREFIX} from '../snapshot/content';
import type {Routes} from './types';

export const mediaRoutes: Routes = async (app, {mediaDir}) => {
  // The plugin's own route lists the whole folder on every request.
  await app.register(fastifyStatic, {
    root: mediaDir,
    serve: false,
    index: false,
    // A file is named after its content, so it never changes.
    maxAge: '365d',
    immutable: true,
  });

  app.get(
    `${MEDIA_PREFIX}*`,
    {schema: {hide: true, params: z.object({'*': z.string()})}},
    ({params}, reply) => {
      reply.header('x-content-type-options', 'nosniff');
      reply.sendFile(`/${params['*']}`);
    },
  );
};
