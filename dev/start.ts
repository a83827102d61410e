import {createServer} from 'vite';
import {previewConfig} from './preview';
import {startStandIn} from './service';

/** Where a debug build on a phone looks for the stand-in. */
const STAND_IN_PORT = 8787;

async function start(): Promise<void> {
  const {CONTENT_URL, PORT} = process.env;
  // A second preview finds the usual port taken, and makes do with any.
  const standIn = CONTENT_URL
    ? undefined
    : await startStandIn({port: STAND_IN_PORT}).catch(() => startStandIn());
  const url = standIn?.url ?? CONTENT_URL ?? '';
  const server = await createServer({
    ...previewConfig('development', {url, isStandIn: Boolean(standIn)}),
    server: {
      host: '127.0.0.1',
      port: Number(PORT || 5173),
      strictPort: Boolean(PORT),
    },
  });
  await server.listen();
  console.log(`Serambi is at ${server.resolvedUrls?.local[0]}`);
  console.log(
    `It reads ${standIn ? 'the stand-in service' : 'the service'} at ${url}`,
  );
  if (standIn && !url.endsWith(`:${STAND_IN_PORT}`)) {
    console.log(
      `Port ${STAND_IN_PORT} is taken, so a debug build on a phone will not find it.`,
    );
  }
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
