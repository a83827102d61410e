import type {FastifyCorsOptions} from '@fastify/cors';

export const JSON_TYPE = 'application/json; charset=utf-8';
export const HTML_TYPE = 'text/html; charset=utf-8';

// A phone asks every time, so it sees a correction and knows when it is
// offline. A shared cache takes the crowd for a few seconds.
export const CACHE_CONTROL = 'max-age=0, must-revalidate, s-maxage=5';

export const CORS_OPTIONS = {
  origin: '*',
  methods: 'GET, HEAD',
  exposedHeaders: 'ETag',
  maxAge: 86_400,
} satisfies FastifyCorsOptions;

/** Names and values in turn, for a reply that is written straight to Node. */
export const headerList = (headers: Record<string, string>): string[] =>
  Object.entries({
    'access-control-allow-origin': CORS_OPTIONS.origin,
    'access-control-expose-headers': CORS_OPTIONS.exposedHeaders,
    ...headers,
  }).flat();
