import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {sql} from 'kysely';
import {
  createScratchDatabase,
  type ScratchDatabase,
} from '../../dev/scratchDatabase';
import {migrate, openDatabase, postgresSource} from '../../server/src/db';
import type {Database} from '../../server/src/db/tables';
import {runCommand} from '../../server/src/publishing/runCommand';

const START = Date.parse('2027-01-07T10:00:00+08:00');

/** An editor at a terminal. Each test starts with an empty database and folder. */
export function setUpEditor() {
  let scratch: ScratchDatabase | undefined;

  const editor = {
    db: undefined as unknown as Database,
    folder: '',
    env: {DATABASE_URL: '', MEDIA_DIR: ''} as Record<string, string>,
    now: START,

    /** Writes a file in the editor's folder. Anything but text or bytes is JSON. */
    async write(name: string, contents: unknown) {
      const file = path.join(editor.folder, name);
      await mkdir(path.dirname(file), {recursive: true});
      const isRaw = typeof contents === 'string' || Buffer.isBuffer(contents);
      await writeFile(file, isRaw ? contents : JSON.stringify(contents));
    },

    async run(line: string | string[]) {
      const printed: string[] = [];
      const status = await runCommand(
        typeof line === 'string' ? line.trim().split(' ') : line,
        {
          env: editor.env,
          cwd: editor.folder,
          now: editor.now,
          print: text => printed.push(text),
          printError: text => printed.push(text),
        },
      );
      return {status, text: printed.join('\n')};
    },

    /** Runs a command that must succeed, and gives what it printed. */
    async does(line: string | string[]) {
      const result = await editor.run(line);
      expect(result).toEqual({status: 0, text: result.text});
      return result.text;
    },

    /** Runs a command that must fail and publish nothing, and gives what it printed. */
    async isRefused(line: string | string[]) {
      const version = await postgresSource(editor.db).version();
      const result = await editor.run(line);
      expect(result).toEqual({status: 1, text: result.text});
      expect(result.text).not.toContain('The command stopped');
      expect(await postgresSource(editor.db).version()).toBe(version);
      return result.text;
    },

    /** Writes CSV text or JSON records, and gives the command that imports them. */
    async importOf(kind: string, contents: unknown, options = '') {
      const name = `${kind}.${typeof contents === 'string' ? 'csv' : 'json'}`;
      await editor.write(name, contents);
      return `import ${kind} ${name} ${options}`;
    },
    imports: async (kind: string, contents: unknown, options?: string) =>
      editor.does(await editor.importOf(kind, contents, options)),
    cannotImport: async (kind: string, contents: unknown, options?: string) =>
      editor.isRefused(await editor.importOf(kind, contents, options)),

    published: () => postgresSource(editor.db).load(),
  };

  beforeAll(async () => {
    scratch = await createScratchDatabase();
    editor.db = openDatabase(scratch.url, {silenceMs: 0});
    await migrate(editor.db);
  });
  beforeEach(async () => {
    await sql`delete from records; delete from publications`.execute(editor.db);
    editor.now = START;
    editor.folder = await mkdtemp(path.join(tmpdir(), 'serambi-editor-'));
    editor.env = {
      DATABASE_URL: scratch!.url,
      MEDIA_DIR: path.join(editor.folder, 'stored'),
    };
  });
  afterEach(() => rm(editor.folder, {recursive: true, force: true}));
  afterAll(async () => {
    await editor.db?.destroy();
    await scratch?.drop();
  });

  return editor;
}
