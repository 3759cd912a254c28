import ipaddr from 'ipaddr.js';
import { getDomain } from 'tldts';
import { toASCII } from 'tr46';

const MAX_DOMAIN_LENGTH = 253;
/** Longer than any host in any spelling that a person or a browser produces. */
const MAX_HOST_TEXT_LENGTH = 1024;

/** Direction marks, isolates and zero-width spaces. The joiners stay: some scripts need them in a name. */
const INVISIBLE_CHARACTERS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
/** These schemes show content of the site whose URL follows. */
const WRAPPER_SCHEMES = /^(?:view-source:|blob:|filesystem:)+/i;
const WEB_SCHEME = /^(?:(?:https?|ftp|wss?):[/\\]*|\/\/)/i;
const OTHER_SCHEME = /^(?:[a-z][a-z\d+-]*:\/|(?:about|data|intent|javascript|mailto):)/i;
const HOST_AND_PORT = /^(\[.+\]|[^:]+)(?::\d*)?$/;
/** Browsers accept underscores and outer hyphens. They parse a numeric last label as IPv4. */
const DOMAIN = /^(?:[a-z\d_-]{1,63}\.)*(?!\d+$)[a-z\d_-]{1,63}$/;
const NUMERIC_LAST_LABEL = /(?:^|\.)(?:\d+|0x[\da-f]*)$/;
const NON_ASCII = /[^ -~]/;

function formatIpAddress(text: string): string | null {
  // `process` turns an IPv4-mapped IPv6 address into the IPv4 address that it reaches.
  return ipaddr.isValid(text) && !text.includes('%') ? ipaddr.process(text).toString() : null;
}

function decodePercentEscapes(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

function convertToAscii(text: string): string | null {
  const decoded = decodePercentEscapes(text);
  if (decoded === null) {
    return null;
  }
  // `toASCII` is slow without a JIT, so it gets only the labels that need it.
  const labels = decoded
    .split('.')
    .map((label) => (NON_ASCII.test(label) ? toASCII(label) : label.toLowerCase()));
  return labels.includes(null) ? null : labels.join('.');
}

/** Most address bars hide `www.`, so an entry that kept it would never match. */
function removeWwwLabel(domain: string): string {
  const isRemovable =
    domain.startsWith('www.') && getDomain(domain.slice(4), { allowPrivateDomains: true }) !== null;
  return isRemovable ? removeWwwLabel(domain.slice(4)) : domain;
}

function parseHostText(text: string, hasScheme: boolean): string | null {
  if (text.startsWith('[')) {
    return text.includes(':') ? formatIpAddress(text.slice(1, -1)) : null;
  }
  const name = convertToAscii(text)?.replace(/^\*?\.|\.$/g, '');
  if (name === undefined) {
    return null;
  }
  if (NUMERIC_LAST_LABEL.test(name)) {
    // Without a scheme, `3.14` and `2027` are search words and not short IPv4 forms.
    return hasScheme || name.split('.').length === 4 ? formatIpAddress(name) : null;
  }
  return name.length <= MAX_DOMAIN_LENGTH && DOMAIN.test(name) ? removeWwwLabel(name) : null;
}

/** Like `normalizeHost`, but also returns a name of one label, such as `com`. */
export function extractHost(text: string): string | null {
  const address = text.replace(INVISIBLE_CHARACTERS, '').trim().replace(WRAPPER_SCHEMES, '');
  const scheme = WEB_SCHEME.exec(address)?.[0] ?? '';
  if (scheme === '' && OTHER_SCHEME.test(address)) {
    return null;
  }
  const [authority = ''] = address.slice(scheme.length).split(/[/\\?#]/, 1);
  const hostAndPort = authority.slice(authority.lastIndexOf('@') + 1);
  if (hostAndPort.length > MAX_HOST_TEXT_LENGTH || (scheme === '' && /\s/.test(authority))) {
    return null;
  }
  const hostText = HOST_AND_PORT.exec(hostAndPort)?.[1];
  return hostText === undefined
    ? formatIpAddress(hostAndPort)
    : parseHostText(hostText, scheme !== '');
}

/** `host` is a result of `extractHost`. A name of one label is a search word. */
export function isSiteHost(host: string): boolean {
  return /[.:]/.test(host);
}

/**
 * Returns the lower-case ASCII domain or the canonical IP address of a typed entry or a visited address, or null for
 * search words and a browser's own pages. It does not use `URL`, because the phone's implementation has no IDNA.
 */
export function normalizeHost(text: string): string | null {
  const host = extractHost(text);
  return host !== null && isSiteHost(host) ? host : null;
}
