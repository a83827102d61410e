const hexDigit = (from: number, count: number): string =>
  (from + Math.floor(Math.random() * count)).toString(16);

/** Hermes has no `crypto`. These ids guard nothing and never leave the phone. */
export const uuid = (): string =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, slot =>
    slot === 'x' ? hexDigit(0, 16) : hexDigit(8, 4),
  );
