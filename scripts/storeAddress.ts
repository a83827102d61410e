/** Names that are reserved for examples, tests and local networks. */
const NOT_PUBLIC =
  /(^|\.)(example(\.(com|net|org))?|invalid|local|localhost|test)\.?$|^[\d.]+$|^\[/;

/** Says why an app in a store could not use this content address, if so. */
export function storeAddressFault(address: string): string | undefined {
  if (!URL.canParse(address) || new URL(address).protocol !== 'https:') {
    return `${address} is not an HTTPS address`;
  }
  if (NOT_PUBLIC.test(new URL(address).hostname)) {
    return `${address} is a placeholder, and not a public name`;
  }
  return undefined;
}
