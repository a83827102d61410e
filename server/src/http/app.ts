import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {version} from '../../package.json';
import {CORS_OPTIONS} from './headers';
import type {Log} from './log';
import {withMonthShortcut} from './monthShortcut';
import {errorHandler, sendProblem} from './problems';
import {contentRoutes} from './routes/content';
import {mediaRoutes} from './routes/media';
import {mosqueRoutes} from './routes/mosques';
import {operationRoutes} from './routes/operations';
import {dropBlankParameters} from './routes/parameters';
import {sheetRoutes} from './routes/sheet';
import {timeRoutes} from './routes/times';
import type {RouteOptions} from './routes/types';

export interface AppOptions extends RouteOptions {
  publicUrl: string;
  log: Log;
}

const ROUTES = [
  timeRoutes,
  sheetRoutes,
  mosqueRoutes,
  contentRoutes,
  mediaRoutes,
  operationRoutes,
];

/** The whole public API, ready but not yet listening. No route writes. */
export async function createApp({
  publicUrl,
  log,
  ...options
}: AppOptions): Promise<FastifyInstance> {
  const onError = errorHandler(log);
  const app = Fastify({
    // Fastify's own log would name addresses and query strings.
    logger: false,
    serverFactory: withMonthShortcut(options.served),
    frameworkErrors: onError,
    // A request that has reached a closing copy still gets its answer.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('preValidation', dropBlankParameters);
  app.setErrorHandler(onError);
  app.setNotFoundHandler((_, reply) =>
    sendProblem(reply, 404, 'Nothing is here. /openapi.json lists the API.'),
  );

  await app.register(cors, CORS_OPTIONS);
  await app.register(swagger, {
    openapi: {
      info: {title: 'Serambi content service', version},
      servers: [{url: publicUrl}],
    },
    transform: jsonSchemaTransform,
  });
  for (const routes of ROUTES) {
    await app.register(routes, options);
  }
  await app.ready();
  return app;
}
