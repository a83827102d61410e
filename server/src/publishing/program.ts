import path from 'node:path';
import {Command} from 'commander';
import {postgresSource} from '../db';
import {
  checkOptions,
  kindArgument,
  langOption,
  parseDate,
  parseHijriMonth,
  parseMonth,
  parsePublication,
  parseZones,
} from './arguments';
import {exportSheet} from './commands/exportSheet';
import {setHijriMonth} from './commands/hijriMonth';
import {history} from './commands/history';
import {importFiles} from './commands/importFiles';
import {revert} from './commands/revert';
import {statusOf} from './commands/status';
import {recall, withdraw} from './commands/withdraw';
import type {Desk, Draft} from './draft';
import type {ImportOptions} from './imports/options';
import {KINDS, TABLE_KINDS, type Kind, type TableKind} from './layouts';
import {Refusal} from './problems';
import {publish} from './publish';
import {reportOf} from './report';

export interface Shell {
  /** The folder that the editor's file names start from. */
  cwd: string;
  user(): string;
  openDesk(): Promise<Desk>;
  print(text: string): void;
  printError(text: string): void;
  fail(): void;
}

/** A command as the history shows it: `import qa qa.xlsx --lang en`. */
function actionOf(command: Command): string {
  const name = command.name();
  const options = command.opts();
  return [
    name,
    ...command.args.map(arg => (name === 'import' ? path.basename(arg) : arg)),
    ...['lang', 'zone', 'accept']
      .filter(option => options[option])
      .map(option => `--${option} ${options[option]}`),
  ].join(' ');
}

export function createProgram(shell: Shell): Command {
  const program = new Command('content')
    .description("Publishes Serambi's prayer times and content.")
    .exitOverride()
    .configureOutput({
      writeOut: text => shell.print(text.trimEnd()),
      writeErr: text => shell.printError(text.trimEnd()),
    });

  /** Adds a command that makes one publication from its arguments and options. */
  function publishing<Args extends unknown[]>(
    name: string,
    compose: (draft: Draft, ...args: Args) => Promise<void>,
  ): Command {
    const command = program
      .command(name)
      .option('--dry-run', 'show what would change, and publish nothing')
      .option('--by <name>', 'your name for the history (default: your login)');
    return command.action(async (...args) => {
      const {dryRun, by} = command.opts();
      const {draft, id} = await publish(
        await shell.openDesk(),
        {editor: by ?? shell.user(), action: actionOf(command), dryRun},
        started => compose(started, ...(args as Args)),
      );
      if (draft.problems.length > 0) {
        throw new Refusal(reportOf(draft));
      }
      shell.print(reportOf(draft, id));
    });
  }

  publishing(
    'import',
    (draft, kind: Kind, names: string[], options: ImportOptions) => {
      checkOptions(kind, options);
      const files = names.map(name => path.resolve(shell.cwd, name));
      return importFiles(draft, kind, files, options);
    },
  )
    .description('add and change records from files, all or nothing')
    .addArgument(kindArgument(KINDS))
    .argument('<file...>', ".xlsx, .csv or .json; for quran, Tanzil's .xml")
    .addOption(langOption('the language of a translation'))
    .option('--zone <code>', 'the zone of a timetable that names none', code =>
      code.toUpperCase(),
    )
    .option(
      '--accept <codes>',
      'zones whose doubtful values the authority confirms: SBH06,PRK07',
      parseZones,
    );

  program
    .command('export')
    .description('write what is published to a sheet that imports back')
    .addArgument(kindArgument(TABLE_KINDS))
    .argument('[file]', '.xlsx, .csv or .json (default: <kind>.xlsx)')
    .addOption(langOption('en for a sheet to translate in'))
    .option('--overwrite', 'replace the file if it is there')
    .action(async (kind: TableKind, name: string | undefined, options) => {
      checkOptions(kind, options);
      const usual = `${kind}${options.lang === 'en' ? '-en' : ''}.xlsx`;
      const file = path.resolve(shell.cwd, name ?? usual);
      const desk = await shell.openDesk();
      shell.print(await exportSheet(desk, kind, file, options));
    });

  publishing(
    'withdraw',
    (draft, kind: Kind, ids: string[], options: ImportOptions) => {
      checkOptions(kind, options);
      return withdraw(draft, kind, ids, options.lang);
    },
  )
    .description('take records out of the app')
    .addArgument(kindArgument(KINDS))
    .argument('<id...>', "an id, a zone's code, a town's name, or ar, ms or en")
    .addOption(langOption('en to withdraw only the English'));

  publishing('recall', recall)
    .description('take back wrong times, so that phones drop them')
    .argument('<zones>', 'WLY01, or WLY01,SGR01, or all', text =>
      parseZones(text),
    )
    .argument('<month>', 'such as 2027-03', parseMonth)
    .argument('[last-month]', 'to recall several months', parseMonth);

  publishing('hijri-month', setHijriMonth)
    .description("set a Hijri month's first day for all zones")
    .argument('<month>', '1448-10, or "Syawal 1448"', parseHijriMonth)
    .argument('<first-day>', 'such as 2027-03-09', parseDate);

  program
    .command('history')
    .description('list who published what, and when')
    .action(async () => shell.print(await history(await shell.openDesk())));

  publishing('revert', revert)
    .description('undo a publication')
    .argument('<publication>', 'its number in the history', parsePublication);

  program
    .command('status')
    .description('list what is missing; fail if a zone lacks one of 30 days')
    .action(async () => {
      const {db, now} = await shell.openDesk();
      const {text, isSound} = statusOf(await postgresSource(db).load(), now);
      shell.print(text);
      if (!isSound) {
        shell.fail();
      }
    });

  return program;
}
