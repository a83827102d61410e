/** Plain HTTP to this computer, which only the dev entry points allow. */
export const isLocalAddress = (url: string): boolean =>
  /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/.test(url);
