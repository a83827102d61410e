import {coreOf} from '../../src/services/core';
import {keepCurrent} from '../../src/services/upkeep';

const running = new Set<() => void>();

export function killApp() {
  running.forEach(stop => stop());
  running.clear();
}
afterEach(killApp);

/** Lets this much fake time pass, and everything that was waiting run. */
export const pass = (milliseconds = 0) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** Starts the app with no screens, ending any earlier run. */
export async function startCore(phone) {
  killApp();
  const core = await coreOf(phone.services());
  running.add(keepCurrent(core));
  await pass();
  return core;
}
