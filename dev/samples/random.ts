export interface Random {
  /** From 0 up to, but never reaching, 1. */
  next(): number;
  pick<T>(choices: readonly T[]): T;
}

const MODULUS = 2 ** 31 - 1;

/** Park and Miller's generator: one seed always gives the same samples. */
export function seededRandom(seed: number): Random {
  let state = seed;
  const next = (): number => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  return {next, pick: choices => choices[Math.floor(next() * choices.length)]};
}
