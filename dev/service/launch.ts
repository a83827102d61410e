import {execFile, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';

const ROOT = path.resolve(__dirname, '../..');
const START_LIMIT_MS = 60_000;

export const LOOPBACK = '127.0.0.1';
export const BUILT_SERVICE = path.join(ROOT, 'build/service');

/** A server in a process of its own, for tests and benchmarks. */
export interface Launched {
  port: number;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** Gives its exit status. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  return once(socket, 'connect').then(
    () => Boolean(socket.destroy()),
    () => false,
  );
}

/** Runs a command, and waits until it listens on the port. */
export async function launch(
  [command, ...args]: string[],
  port: number,
  env: Record<string, string> = {},
): Promise<Launched> {
  const child = spawn(command, args, {
    env: {...process.env, ...env, HOST: LOOPBACK, PORT: String(port)},
  });
  let output = '';
  let ended = false;
  child.stdout.on('data', text => (output += text));
  child.stderr.on('data', text => (output += text));
  child.on('error', error => (output += error.message));
  const status = new Promise<number | null>(resolve =>
    child.on('close', code => {
      ended = true;
      resolve(code);
    }),
  );

  const limit = Date.now() + START_LIMIT_MS;
  while (!(await isListening(port))) {
    if (ended || Date.now() > limit) {
      child.kill();
      throw new Error(`${command} ended with ${await status}:\n${output}`);
    }
    await sleep(20);
  }
  return {
    port,
    pid: Number(child.pid),
    output: () => output,
    stop(signal) {
      child.kill(signal);
      return status;
    },
  };
}

/** As `npm run build` does. */
export function buildService(): void {
  execFileSync(process.execPath, ['--import=tsx', 'scripts/buildService.ts'], {
    cwd: ROOT,
  });
}

/** Starts a copy of the built service. */
export const launchService = async (
  env: Record<string, string>,
  port?: number,
): Promise<Launched> =>
  launch(
    [process.execPath, path.join(BUILT_SERVICE, 'serve.js')],
    port ?? (await freePort()),
    env,
  );

/** Runs one of the editor's commands from the build, and rejects if it fails. */
export const runBuiltCommand = (
  args: string[],
  env: Record<string, string>,
): Promise<unknown> =>
  promisify(execFile)(
    process.execPath,
    [path.join(BUILT_SERVICE, 'content.js'), ...args],
    {env: {...process.env, ...env}},
  );
