import type {Position} from '../../src/model/geo';
import {createStore} from '../../src/services/store';

const KEY = 'serambi-panel';
const LOG_LENGTH = 6;

/** What the panel sets. Whatever it leaves unset comes from the browser. */
export interface Simulation {
  position?: Position;
  /** With a set position, stands for the browser's permission. */
  locationGranted?: boolean;
  /** How far the app's clock runs ahead of the real one, in milliseconds. */
  clockAhead?: number;
  compass?: 'good' | 'inaccurate';
  heading?: number;
  diskFull?: boolean;
  inexactAlarms?: boolean;
}

export const simulation = createStore<Simulation>(
  JSON.parse(sessionStorage.getItem(KEY) ?? '{}'),
);

export function simulate(change: Simulation): void {
  simulation.set({...simulation.get(), ...change});
  sessionStorage.setItem(KEY, JSON.stringify(simulation.get()));
}

/** What the phone would have done and a desktop cannot show. Newest first. */
export const phoneLog = createStore<string[]>([]);

export const logToPanel = (line: string): void =>
  phoneLog.set([line, ...phoneLog.get()].slice(0, LOG_LENGTH));
