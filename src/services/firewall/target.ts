import ipaddr from 'ipaddr.js';

import type { AddressRange } from '../../platform/firewall';
import { acceptValue, normalizeRangeText, type ParseResult, rejectInput } from './typed-range';

export type TargetProblem =
  | 'empty'
  | 'malformed'
  | 'host_name'
  | 'has_port'
  | 'several_targets'
  | 'short_ipv4'
  | 'leading_zero'
  | 'octet_too_large'
  | 'malformed_ipv6'
  | 'has_zone'
  | 'ipv4_prefix'
  | 'ipv6_prefix'
  | 'incomplete_range'
  | 'mixed_families'
  | 'reversed_range';

/** Bounds the time that the patterns take. The longest valid target has 95 characters. */
const MAX_TARGET_LENGTH = 500;
const IPV4_HEX_LENGTH = 8;
const BITS_PER_HEX_DIGIT = 4;
/** The first 96 bits of ::ffff:0:0/96 (RFC 4291, section 2.5.5.2). */
const IPV4_MAPPED_PREFIX = '00000000000000000000ffff';
const ADDRESS_WITH_PORT = /^([\d.]+\.\d+|\[.+\]):\d+$/;
const HOST_NAME = /^(\w+:\/\/|[^\s:/]+\.[^\s\d:/.*-]{2,}\.?([:/]|$)|localhost$)/i;

function encodeHex(bytes: number[]): string {
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Accepts only dotted decimal. ipaddr.js would read `010` as octal and `192.168` as 192.0.0.168. */
function parseIpv4(text: string): ParseResult<string, TargetProblem> {
  const octets = text.replace(/\.$/, '').split('.');
  if (octets.length > 4 || !octets.every((octet) => /^\d+$/.test(octet))) {
    return rejectInput('malformed');
  }
  if (octets.length < 4) {
    return rejectInput('short_ipv4');
  }
  if (octets.some((octet) => /^0\d/.test(octet))) {
    return rejectInput('leading_zero');
  }
  const bytes = octets.map(Number);
  return bytes.some((byte) => byte > 255)
    ? rejectInput('octet_too_large')
    : acceptValue(encodeHex(bytes));
}

function parseIpv6(text: string): ParseResult<string, TargetProblem> {
  if (text.includes('%')) {
    return rejectInput('has_zone');
  }
  const tailIndex = text.lastIndexOf(':') + 1;
  if (text.includes('.', tailIndex)) {
    const tail = parseIpv4(text.slice(tailIndex));
    return tail.isValid
      ? parseIpv6(`${text.slice(0, tailIndex)}${tail.value.slice(0, 4)}:${tail.value.slice(4)}`)
      : tail;
  }
  // ipaddr.js also accepts groups of five digits, and a single colon at either end.
  return /[^:]{5}|:::|^:[^:]|[^:]:$/.test(text) || !ipaddr.IPv6.isValid(text)
    ? rejectInput('malformed_ipv6')
    : acceptValue(encodeHex(ipaddr.IPv6.parse(text).toByteArray()));
}

/** Returns the address in the form of an `AddressRange` bound. */
export function parseAddress(text: string): ParseResult<string, TargetProblem> {
  if (ADDRESS_WITH_PORT.test(text)) {
    return rejectInput('has_port');
  }
  return text.includes(':') ? parseIpv6(text.replace(/^\[(.+)\]$/, '$1')) : parseIpv4(text);
}

export function isIpv4(addressHex: string): boolean {
  return addressHex.length === IPV4_HEX_LENGTH;
}

function parseBlock(text: string, slashIndex: number): ParseResult<AddressRange, TargetProblem> {
  const address = parseAddress(text.slice(0, slashIndex));
  if (!address.isValid) {
    return address;
  }
  const hexLength = address.value.length;
  const prefixText = text.slice(slashIndex + 1);
  const hostBitCount = hexLength * BITS_PER_HEX_DIGIT - Number(prefixText);
  if (!/^\d+$/.test(prefixText) || hostBitCount < 0) {
    return rejectInput(isIpv4(address.value) ? 'ipv4_prefix' : 'ipv6_prefix');
  }
  const hostMask = (1n << BigInt(hostBitCount)) - 1n;
  const last = BigInt(`0x${address.value}`) | hostMask;
  const encodeBound = (bound: bigint): string => bound.toString(16).padStart(hexLength, '0');
  return acceptValue({ first: encodeBound(last - hostMask), last: encodeBound(last) });
}

/** A single address is a range with equal bounds. */
function parseRange(text: string): ParseResult<AddressRange, TargetProblem> {
  const [firstText = '', lastText = firstText, ...extraParts] = text.split('-');
  if (firstText === '' || lastText === '' || extraParts.length > 0) {
    return rejectInput('incomplete_range');
  }
  const first = parseAddress(firstText);
  if (!first.isValid) {
    return first;
  }
  const last = parseAddress(lastText);
  if (!last.isValid) {
    return last;
  }
  if (first.value.length !== last.value.length) {
    return rejectInput('mixed_families');
  }
  return first.value > last.value
    ? rejectInput('reversed_range')
    : acceptValue({ first: first.value, last: last.value });
}

/** An IPv4 flow matches only IPv4 ranges, so a range of IPv4-mapped addresses becomes one. */
function unmapRange({ first, last }: AddressRange): AddressRange {
  return first.startsWith(IPV4_MAPPED_PREFIX) && last.startsWith(IPV4_MAPPED_PREFIX)
    ? { first: first.slice(-IPV4_HEX_LENGTH), last: last.slice(-IPV4_HEX_LENGTH) }
    : { first, last };
}

/** Parses an address, a CIDR block or a range, as typed or pasted. */
export function parseTarget(input: string): ParseResult<AddressRange, TargetProblem> {
  const text = normalizeRangeText(input);
  if (text === '') {
    return rejectInput('empty');
  }
  if (text.length > MAX_TARGET_LENGTH) {
    return rejectInput('malformed');
  }
  if (text.split(/[ ,;]/).filter((part) => /[.:].*[.:]/.test(part)).length > 1) {
    return rejectInput('several_targets');
  }
  if (HOST_NAME.test(text)) {
    return rejectInput('host_name');
  }
  const slashIndex = text.indexOf('/');
  const result = slashIndex < 0 ? parseRange(text) : parseBlock(text, slashIndex);
  return result.isValid ? acceptValue(unmapRange(result.value)) : result;
}

export function formatAddress(addressHex: string): string {
  const bytes = (addressHex.match(/../g) ?? []).map((digits) => Number.parseInt(digits, 16));
  return isIpv4(addressHex) ? bytes.join('.') : new ipaddr.IPv6(bytes).toRFC5952String();
}

export function countAddresses({ first, last }: AddressRange): bigint {
  return BigInt(`0x${last}`) - BigInt(`0x${first}`) + 1n;
}

/** Returns the shortest text that `parseTarget` reads as `range`. */
export function formatTarget(range: AddressRange): string {
  const { first, last } = range;
  if (first === last) {
    return formatAddress(first);
  }
  const addressCount = countAddresses(range);
  const hostBitCount = addressCount.toString(2).length - 1;
  const isBlock =
    addressCount === 1n << BigInt(hostBitCount) && BigInt(`0x${first}`) % addressCount === 0n;
  return isBlock
    ? `${formatAddress(first)}/${first.length * BITS_PER_HEX_DIGIT - hostBitCount}`
    : `${formatAddress(first)}-${formatAddress(last)}`;
}

/** Bounds of equal length compare as text. */
export function containsAddresses(outer: AddressRange, inner: AddressRange): boolean {
  return (
    outer.first.length === inner.first.length &&
    outer.first <= inner.first &&
    inner.last <= outer.last
  );
}
