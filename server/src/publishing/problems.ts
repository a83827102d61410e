import {groupBy} from '../../../src/model/lists';
import {counted, runsOf, span} from './wording';

export interface Place {
  file?: string;
  row?: number;
  column?: string;
}

export interface Problem extends Place {
  message: string;
  /** Shared by problems that say the same thing about different values. */
  rule?: string;
}

/** What a command found on its way, to be reported all at once. */
export interface Findings {
  problems: Problem[];
  /** What the editor should know, whether or not it was refused. */
  notes: string[];
}

/** Stops a command, with a message for the editor. */
export class Refusal extends Error {
  /** The message of a caught refusal. Any other error is thrown on. */
  static messageOf(error: unknown): string {
    if (error instanceof Refusal) {
      return error.message;
    }
    throw error;
  }
}

const FOLD_ABOVE = 10;

export const placeText = ({file, row, column}: Place): string =>
  [file, row && `row ${row}`, column && `column ${column}`]
    .filter(Boolean)
    .join(', ');

const lineOf = (problem: Problem): string =>
  [placeText(problem), problem.message].filter(Boolean).join(': ');

function folded(alike: Problem[]): Problem[] {
  if (alike.length <= FOLD_ABOVE) {
    return alike;
  }
  const [first, ...rest] = alike;
  const rows = [...new Set(rest.flatMap(problem => problem.row ?? []))];
  const where = runsOf(rows, row => row + 1).map(span);
  const more = `Likewise in ${counted(rows.length, 'more row')}: ${where.join(', ')}.`;
  return [{...first, message: `${first.message}\n  ${more}`}];
}

const inFileOrder = (problems: Problem[]): Problem[] =>
  [...groupBy(problems, problem => problem.file).values()].flatMap(inFile =>
    inFile.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  );

/** One line a problem. A mistake made in many rows is told once, with its rows. */
export function problemLines(problems: Problem[]): string[] {
  const alike = groupBy(inFileOrder(problems), problem =>
    problem.row && problem.rule
      ? `${problem.file}/${problem.column}/${problem.rule}`
      : problem,
  );
  return inFileOrder([...alike.values()].flatMap(folded)).map(lineOf);
}
