import path from 'node:path';
import {z} from 'zod';

/** What both the service and the editor's command need. */
interface StorageConfig {
  databaseUrl: string;
  /** An absolute path. The folder may not exist yet. */
  mediaDir: string;
}

interface ServiceConfig extends StorageConfig {
  host: string;
  port: number;
  /** The address that phones use, with no slash at its end. */
  publicUrl: string;
}

/** Its message names every wrong setting, and never repeats a value. */
export class ConfigError extends Error {}

type Environment = Record<string, string | undefined>;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function isPublicUrl(text: string): boolean {
  if (!URL.canParse(text) || /[?#@]/.test(text)) {
    return false;
  }
  const {protocol, hostname} = new URL(text);
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK.includes(hostname))
  );
}

const DATABASE_RULE =
  "must be PostgreSQL's address, such as postgres://localhost/serambi";

const storageSchema = z.object({
  DATABASE_URL: z
    .string({required_error: DATABASE_RULE})
    .regex(/^postgres(ql)?:\/\//, DATABASE_RULE),
  MEDIA_DIR: z.string().default('media'),
});

const serviceSchema = storageSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .default('3000')
    .transform(Number)
    .refine(
      port => Number.isInteger(port) && port >= 1 && port <= 65_535,
      'must be a whole number from 1 to 65535',
    ),
  PUBLIC_URL: z
    .string()
    .refine(
      isPublicUrl,
      'must be an https address with no query, such as https://content.example.my (http only for localhost)',
    )
    .optional(),
});

function check<Schema extends z.ZodTypeAny>(
  schema: Schema,
  env: Environment,
): z.infer<Schema> {
  // `PORT=` in an environment file means that it is not set.
  const given = Object.entries(env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new ConfigError(
      result.error.issues
        .map(issue => `${issue.path[0]} ${issue.message}.`)
        .join('\n'),
    );
  }
  return result.data;
}

export function readStorageConfig(env: Environment): StorageConfig {
  const {DATABASE_URL, MEDIA_DIR} = check(storageSchema, env);
  return {databaseUrl: DATABASE_URL, mediaDir: path.resolve(MEDIA_DIR)};
}

export function readServiceConfig(env: Environment): ServiceConfig {
  const {HOST, PORT, PUBLIC_URL} = check(serviceSchema, env);
  const publicUrl = new URL(PUBLIC_URL ?? `http://127.0.0.1:${PORT}`);
  return {
    ...readStorageConfig(env),
    host: HOST,
    port: PORT,
    publicUrl: publicUrl.href.replace(/\/+$/, ''),
  };
}
