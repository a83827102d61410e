import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {sql} from 'kysely';
import {createScratchDatabase} from '../../../dev/scratchDatabase';
import {migrate, openDatabase, postgresSource} from '../../../server/src/db';
import {setUpEditor} from '../../support/database';
import {answer, daysOf, KUALA_LUMPUR, withLaterMaghrib} from './records';

const editor = setUpEditor();

async function someoneWaitsFor(event: string) {
  for (;;) {
    const {rows} = await sql<{pid: number}>`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event = ${event}`.execute(
      editor.db,
    );
    if (rows.length > 0) {
      return rows[0].pid;
    }
    await new Promise(resolve => setTimeout(resolve, 20));
  }
}

test('several processes may migrate an empty database at once', async () => {
  const scratch = await createScratchDatabase();
  const copies = Array.from({length: 5}, () => openDatabase(scratch.url));
  try {
    await Promise.all(copies.map(migrate));
    expect((await postgresSource(copies[0]).load()).zones).toEqual([]);
  } finally {
    await Promise.all(copies.map(db => db.destroy()));
    await scratch.drop();
  }
});

test('of two imports at once, the second is checked against the first', async () => {
  const days = daysOf(KUALA_LUMPUR, '2027-01-01', '2027-12-31');
  const versions = [days, withLaterMaghrib(days, 5)];
  await editor.imports('zones', [KUALA_LUMPUR]);
  await Promise.all(
    versions.map((each, at) => editor.write(`${at}.json`, each)),
  );
  const runs = await Promise.all(
    versions.map((_, at) => editor.run(`import prayer-times ${at}.json`)),
  );
  const statuses = runs.map(run => run.status);
  expect([...statuses].sort()).toEqual([0, 1]);
  expect((await editor.published()).prayerDays).toEqual(
    versions[statuses.indexOf(0)],
  );
});

test('an import killed while it saves leaves nothing, and blocks no other', async () => {
  const line = await editor.importOf('qa', [answer('a')]);
  await editor.db.transaction().execute(async holder => {
    // The command writes its publication, and then waits here to write its records.
    await sql`lock table records in share mode`.execute(holder);
    const command = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/src/content.ts', ...line.trim().split(' ')],
      {env: {...process.env, ...editor.env, INIT_CWD: editor.folder}},
    );
    await someoneWaitsFor('relation');
    command.kill('SIGKILL');
    await once(command, 'exit');
  });
  expect(await editor.does('history')).toBe('Nothing has been published yet.');
  expect(await editor.does(line)).toMatch(/1 added[^]*publication 1\./);
});

test('a load that a publication overtakes holds none of it', async () => {
  await editor.imports('qa', [answer('a')]);
  await editor.imports('qa', [answer('a')], '--lang en');
  const overtaken = editor.db.withPlugin({
    transformQuery: ({node}) => node,
    async transformResult({result}) {
      if (JSON.stringify(result.rows).includes('updatedAt')) {
        await editor.does('withdraw qa a');
      }
      return result;
    },
  });
  const {qa} = (await postgresSource(overtaken).load()).content;
  expect(qa).toMatchObject({ms: [{id: 'a'}], en: [{id: 'a'}]});
  expect((await editor.published()).content.qa).toEqual({ms: [], en: []});
});

test('a source reads again only what changed, but everything after a restore', async () => {
  const source = postgresSource(editor.db);
  await editor.imports('zones', [KUALA_LUMPUR]);
  const first = await source.load();
  await editor.imports('qa', [answer('a')]);
  const [second, version] = [await source.load(), await source.version()];
  expect(second.zones).toBe(first.zones);
  expect(second.content.qa.ms).toHaveLength(1);

  await sql`delete from records; delete from publications`.execute(editor.db);
  editor.now += 1000;
  await editor.imports('qa', [answer('b')]);
  await editor.imports('qa', [answer('c')]);
  expect(await source.version()).not.toBe(version);
  expect(await source.load()).toEqual(await editor.published());
});

test('a connection that hangs or is cut rejects its query, and is replaced', async () => {
  const db = openDatabase(editor.env.DATABASE_URL, {silenceMs: 1000});
  const sleep = () =>
    sql`select pg_sleep(5)`.execute(db).catch(error => error.message);
  try {
    const cut = sleep();
    const pid = await someoneWaitsFor('PgSleep');
    await sql`select pg_terminate_backend(${pid})`.execute(editor.db);
    expect(await cut).toMatch(/terminat/);
    // PostgreSQL says so a moment before it closes, which can cost one more query.
    const {version} = postgresSource(db);
    expect(await version().catch(version)).toBe('0');

    expect(await sleep()).toBe('PostgreSQL stopped answering');
    expect(await version()).toBe('0');
  } finally {
    await db.destroy();
  }
});

test('a missing address or database is told plainly, and help needs neither', async () => {
  editor.env.DATABASE_URL = editor.env.DATABASE_URL.replace(
    'scratch',
    'absent',
  );
  expect(await editor.isRefused('status')).toMatch(
    /^Cannot use the PostgreSQL database.*absent/,
  );
  editor.env.DATABASE_URL = '';
  expect(await editor.isRefused('status')).toMatch(/^DATABASE_URL must be/);
  expect(await editor.does('import --help')).toContain('--dry-run');
});
