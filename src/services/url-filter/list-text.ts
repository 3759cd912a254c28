import ipaddr from 'ipaddr.js';

import { normalizeHost } from './normalize-host';

/** A piece of pasted or imported text that should name one site. */
export interface ListItem {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
  /** An ad blocker's exception, or its rule for part of a site. */
  isUnsupportedRule?: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
const COMMENT = /^(?:[#!]|\/\/\s|\[adblock|sep=.$).*|\s#.*/i;
const LIST_MARKER = /^(?:[-*•–]|\d+[.)])\s+/;
/** The bound keeps the time linear on a long run of quotation marks. */
const QUOTES = /^["'“”‘’„<(]+|["'“”‘’>)]{1,8}$/g;
const ADBLOCK_SITE_RULE = /^\|\|([^/^$*|]+)\^?(?:\$(?:all|doc|document|important))?$/;
const ADBLOCK_OTHER_RULE = /^(?:@@|\|)|^[^\s/]*#[@?$%]?#/;
/** Within a URL's path, a comma or semicolon separates only after a slash or before a space, a quote or a URL. */
const FIELD = /(?:[^,;\t/]|\/(?:[^,;\s]|(?<!\/)[,;](?![\s"]|https?:|$))*)+/gi;
/** The lines that every hosts file starts with. */
const LOCAL_NAME = /^(?:localhost(?:\.localdomain)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;
const LOCAL_ADDRESS_RANGES = ['unspecified', 'loopback', 'private', 'uniqueLocal'];

function isIpAddress(text: string): boolean {
  return ipaddr.IPv4.isValidFourPartDecimal(text) || ipaddr.IPv6.isValid(text);
}

function removeQuotes(text: string): string {
  return text.trim().replace(QUOTES, '').trim();
}

/** Returns the names of a hosts file line, or null if `line` is not one. */
function parseHostsLine(line: string): string[] | null {
  const [address = '', ...names] = line.replace(/#.*/, '').trim().split(/\s+/);
  const siteNames = names.filter((name) => !LOCAL_NAME.test(name));
  if (names.length === 0 || !isIpAddress(address) || siteNames.some(isIpAddress)) {
    return null;
  }
  // A public address with a note, as in a tab-separated table, is itself the site.
  const isTableRow =
    !LOCAL_ADDRESS_RANGES.includes(ipaddr.parse(address).range()) &&
    siteNames.length > 0 &&
    siteNames.every((name) => normalizeHost(name) === null);
  return isTableRow ? null : siteNames;
}

/** A sentence that mentions a site stays whole, so that it is rejected and not added. */
function splitField(field: string): string[] {
  const words = field.split(/\s+/).map(removeQuotes);
  return words.length > 1 && words.every((word) => normalizeHost(word) !== null) ? words : [field];
}

function parseLine(rawLine: string, lineNumber: number): ListItem[] {
  const line = removeQuotes(rawLine).replace(COMMENT, '').replace(LIST_MARKER, '').trim();
  const ruleSite = ADBLOCK_SITE_RULE.exec(line)?.[1];
  if (ruleSite !== undefined) {
    return [{ lineNumber, text: ruleSite }];
  }
  if (ADBLOCK_OTHER_RULE.test(line)) {
    return [{ lineNumber, text: line, isUnsupportedRule: true }];
  }
  const fields = (line.match(FIELD) ?? []).map(removeQuotes).filter((field) => field !== '');
  const sites = parseHostsLine(line) ?? fields.flatMap(splitField);
  return sites.map((text) => ({ lineNumber, text }));
}

/** Reads sites or URLs, one or several a line, hosts files and `||site^` rules. Comments and empty lines yield nothing. */
export function parseListText(text: string): ListItem[] {
  return text.split(LINE_BREAK).flatMap((line, index) => parseLine(line, index + 1));
}
