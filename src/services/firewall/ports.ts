import type { PortRange } from '../../platform/firewall';
import { acceptValue, normalizeRangeText, type ParseResult, rejectInput } from './typed-range';

export type PortsProblem = 'malformed' | 'several_ports' | 'too_low' | 'too_high' | 'reversed';

export const MIN_PORT = 1;
export const MAX_PORT = 65_535;

/** Empty input means every port, which is null. */
export function parsePorts(input: string): ParseResult<PortRange | null, PortsProblem> {
  const text = normalizeRangeText(input);
  if (text === '') {
    return acceptValue(null);
  }
  const match = /^(-?\d+)(?:-(\d+))?$/.exec(text);
  if (match === null) {
    return rejectInput(/\d[ ,;]+\d/.test(text) ? 'several_ports' : 'malformed');
  }
  const first = Number(match[1]);
  const last = Number(match[2] ?? first);
  if (Math.min(first, last) < MIN_PORT) {
    return rejectInput('too_low');
  }
  if (Math.max(first, last) > MAX_PORT) {
    return rejectInput('too_high');
  }
  return first > last ? rejectInput('reversed') : acceptValue({ first, last });
}

export function formatPorts(ports: PortRange | null): string {
  if (ports === null) {
    return '';
  }
  return ports.first === ports.last ? String(ports.first) : `${ports.first}-${ports.last}`;
}

export function containsPorts(outer: PortRange | null, inner: PortRange | null): boolean {
  return (
    (outer?.first ?? MIN_PORT) <= (inner?.first ?? MIN_PORT) &&
    (inner?.last ?? MAX_PORT) <= (outer?.last ?? MAX_PORT)
  );
}
