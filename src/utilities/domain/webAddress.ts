import { UserFacingError } from '@/lib/errors';

const WEB_SCHEMES = ['http', 'https'];
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]/i;
const SCHEME_PATTERN = /^([a-z][a-z\d+-]*|[a-z][a-z\d+.-]*(?=:\/\/)):/i;
const HOST_AND_PORT_PATTERN = /^[^:]+:\d+([/?#]|$)/;
const LOCAL_PATH_PATTERN = /^(\/(?!\/)|[\\.~])/;

/** "tel:911" has the same syntax as "localhost:911". */
const KNOWN_SCHEMES = [
  ...WEB_SCHEMES,
  'data',
  'file',
  'intent',
  'javascript',
  'mailto',
  'sms',
  'tel',
];

function findScheme(address: string): string | null {
  const scheme = SCHEME_PATTERN.exec(address)?.[1].toLowerCase();
  if (!scheme) return null;
  const isHost =
    HOST_AND_PORT_PATTERN.test(address) && !KNOWN_SCHEMES.includes(scheme);
  return isHost ? null : scheme;
}

function createInvalidAddressError(address: string): UserFacingError {
  const cause = /^[^/?#]*(\/\/[^/?#]*)?\s/.test(address)
    ? 'A site’s name can’t contain spaces.'
    : 'This is not a web address.';
  return new UserFacingError(`${cause} Try one like example.com.`);
}

/** Returns an absolute http or https URL. The scheme defaults to https. */
export function parseWebAddress(text: string): string {
  const address = text.trim();
  if (address === '') throw new UserFacingError('Enter a web address.');
  // URL removes these, which would join two addresses into one host name.
  if (/[\t\r\n]/.test(address)) {
    throw new UserFacingError('Enter one address, on one line.');
  }

  const scheme = findScheme(address);
  if (scheme && !WEB_SCHEMES.includes(scheme)) {
    throw new UserFacingError(
      `Only http and https pages open here, not “${scheme}:” links.`,
    );
  }
  const url = scheme ? address : `https://${address}`;
  if (LOCAL_PATH_PATTERN.test(address) || !URL.canParse(url)) {
    throw createInvalidAddressError(address);
  }
  return new URL(url).href;
}

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}
