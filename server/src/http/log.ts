/** Takes one event. Nothing that a request carried may be passed to it. */
export type Log = (message: string) => void;

/** A refused connection to a name with two addresses has a code but no message. */
export function reasonOf(error: unknown): string {
  const {message, code} = error as NodeJS.ErrnoException;
  return message || code || String(error);
}
