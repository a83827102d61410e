export const SERVICE_MODES = [
  'normal',
  /** Every list is `[]`. */
  'empty',
  /** Every reply is a 500. */
  'failing',
  /** Every reply comes later than the app waits for it. */
  'slow',
  /** Every connection is cut. */
  'unreachable',
  /** Audio stops arriving, at its start or midway. All else is normal. */
  'stalled',
  /** Only the required endpoints and fields, and no ETags. */
  'bare',
] as const;

export type ServiceMode = (typeof SERVICE_MODES)[number];
