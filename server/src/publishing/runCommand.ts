import {userInfo} from 'node:os';
import {CommanderError} from 'commander';
import {ConfigError, readStorageConfig} from '../config';
import {migrate, openDatabase} from '../db';
import type {Database} from '../db/tables';
import {Refusal} from './problems';
import {createProgram, type Shell} from './program';

interface Terminal extends Pick<Shell, 'cwd' | 'print' | 'printError'> {
  env: Record<string, string | undefined>;
  now: number;
}

/** Without `--`, npm keeps the options, and a dry run would publish for real. */
function checkNpmKeptNothing(env: Terminal['env']): void {
  const kept = ['dry-run', 'lang', 'zone', 'accept', 'by', 'overwrite'].find(
    option => env[`npm_config_${option.replace('-', '_')}`],
  );
  if (kept) {
    throw new Refusal(
      `npm took --${kept} for itself. Put -- first: npm run content -- import …`,
    );
  }
}

function explain(error: unknown): string {
  if (error instanceof Refusal || error instanceof ConfigError) {
    return error.message;
  }
  const {message, stack} = error as Error;
  return (
    `The command stopped: ${error instanceof TypeError ? stack : message}\n` +
    'Nothing is half published. The history shows whether it went through.'
  );
}

/** Runs one of the editor's commands, and gives its exit status. */
export async function runCommand(
  args: string[],
  {env, now, ...terminal}: Terminal,
): Promise<number> {
  let db: Database | undefined;
  let status = 0;
  const program = createProgram({
    ...terminal,
    user: () => env.SUDO_USER ?? userInfo().username,
    fail: () => (status = 1),
    async openDesk() {
      const {databaseUrl, mediaDir} = readStorageConfig(env);
      // No time limit, since a publication waits its turn behind another.
      db = openDatabase(databaseUrl, {silenceMs: 0});
      await migrate(db).catch(({message, code}: NodeJS.ErrnoException) => {
        throw new Refusal(
          `Cannot use the PostgreSQL database at DATABASE_URL: ${message || code}.`,
        );
      });
      const progress = (text: string): void => terminal.printError(`${text}…`);
      return {db, mediaDir, now, progress};
    },
  });
  try {
    checkNpmKeptNothing(env);
    await program.parseAsync(args, {from: 'user'});
    return status;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    terminal.printError(explain(error));
    return 1;
  } finally {
    await db?.destroy();
  }
}
