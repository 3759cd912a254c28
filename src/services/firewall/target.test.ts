import { BlockList, isIP } from 'node:net';

import fc from 'fast-check';

import { formatAddress, formatTarget, parseAddress, parseTarget } from './target';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 1000 };

const encodeHex = (bytes) => Buffer.from(bytes).toString('hex');
const createBounds = (byteCount) =>
  fc.uint8Array({ minLength: byteCount, maxLength: byteCount }).map(encodeHex);
const ranges = fc
  .constantFrom(4, 16)
  .chain((byteCount) => fc.tuple(createBounds(byteCount), createBounds(byteCount)))
  .map((bounds) => bounds.toSorted((left, right) => (left < right ? -1 : 1)))
  .filter(([first]) => !first.startsWith('00000000000000000000ffff'))
  .map(([first, last]) => ({ first, last }));

it.each([
  ['203.0.113.5', '203.0.113.5'],
  [' 203.0.113.5\n', '203.0.113.5'],
  ['203.0.113.5.', '203.0.113.5'],
  ['\u200e203.0.113.5\u200b', '203.0.113.5'],
  ['２０３．０．１１３．５', '203.0.113.5'],
  ['203.0.113.77 / 24', '203.0.113.0/24'],
  ['203.0.113.5/32', '203.0.113.5'],
  ['0.0.0.0/0', '0.0.0.0/0'],
  ['::/0', '::/0'],
  ['10.0.0.1-10.0.0.20', '10.0.0.1-10.0.0.20'],
  ['10.0.0.1 – 10.0.0.20', '10.0.0.1-10.0.0.20'],
  ['10.0.0.1\u00a0—\u00a010.0.0.20', '10.0.0.1-10.0.0.20'],
  ['10.0.0.0–10.0.0.255', '10.0.0.0/24'],
  ['2001:0DB8:0:0:0:0:0:1', '2001:db8::1'],
  ['[2001:db8::1]', '2001:db8::1'],
  ['2001:db8::1 - 2001:db8::ff', '2001:db8::1-2001:db8::ff'],
  ['::ffff:203.0.113.5', '203.0.113.5'],
  ['::ffff:203.0.113.0/120', '203.0.113.0/24'],
  ['::203.0.113.5', '::cb00:7105'],
])('reads %j as %s', (input, expected) => {
  expect(formatTarget(parseTarget(input).value)).toBe(expected);
});

it.each([
  [' ', 'empty'],
  ['192.168/16', 'short_ipv4'],
  ['3405803781', 'short_ipv4'],
  ['10.0.0.1-20', 'short_ipv4'],
  ['010.0.0.1', 'leading_zero'],
  ['::ffff:010.0.0.1', 'leading_zero'],
  ['0x7f.0.0.1', 'malformed'],
  ['10.0.0.*', 'malformed'],
  ['10.0.0.1.2', 'malformed'],
  ['10.0.0.256', 'octet_too_large'],
  ['10.0.0.0/-1', 'ipv4_prefix'],
  ['10.0.0.0/33', 'ipv4_prefix'],
  ['10.0.0.0/', 'ipv4_prefix'],
  ['10.0.0.0/255.0.0.0', 'ipv4_prefix'],
  ['2001:db8::/129', 'ipv6_prefix'],
  ['2001:db8::1::2', 'malformed_ipv6'],
  ['fe80::1%wlan0', 'has_zone'],
  ['10.0.0.9-10.0.0.1', 'reversed_range'],
  ['10.0.0.1-2001:db8::1', 'mixed_families'],
  ['10.0.0.1-', 'incomplete_range'],
  ['203.0.113.5:443', 'has_port'],
  ['[2001:db8::1]:443', 'has_port'],
  ['my-site.example.test', 'host_name'],
  ['https://example.test/page', 'host_name'],
  ['10.0.0.1, 10.0.0.2', 'several_targets'],
  ['2001:db8::1\n2001:db8::2', 'several_targets'],
])('refuses %j with problem %s', (input, problem) => {
  expect(parseTarget(input)).toEqual({ isValid: false, problem });
});

it('reads back every range that it formats', () => {
  fc.assert(
    fc.property(ranges, (range) => {
      expect(parseTarget(formatTarget(range)).value).toEqual(range);
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads a range the same with any dash and spacing', () => {
  const separators = fc.constantFrom('-', ' - ', '–', ' – ', ' -', '\t— ');
  fc.assert(
    fc.property(ranges, separators, (range, separator) => {
      const input = `${formatAddress(range.first)}${separator}${formatAddress(range.last)}`;
      expect(parseTarget(input).value).toEqual(range);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives a CIDR block exactly the addresses that Node gives it', () => {
  fc.assert(
    fc.property(ranges, fc.nat(128), ({ first: addressHex }, number) => {
      const bitCount = addressHex.length * 4;
      const family = bitCount === 32 ? 'ipv4' : 'ipv6';
      const prefixLength = number % (bitCount + 1);
      const blockList = new BlockList();
      blockList.addSubnet(formatAddress(addressHex), prefixLength, family);

      const { first, last } = parseTarget(`${formatAddress(addressHex)}/${prefixLength}`).value;

      expect([first, last].map((bound) => blockList.check(formatAddress(bound), family))).toEqual([
        true,
        true,
      ]);
      expect(BigInt(`0x${last}`) - BigInt(`0x${first}`) + 1n).toBe(
        1n << BigInt(bitCount - prefixLength),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('accepts the same addresses as Node, after any one edit', () => {
  const edits = fc.constantFrom('', '0', '9', 'f', 'g', ':', '::', '.');
  const addresses = fc.oneof(fc.ipV4(), fc.ipV4Extended(), fc.ipV6());
  fc.assert(
    fc.property(addresses, fc.nat(), fc.nat(1), edits, (address, number, removedCount, edit) => {
      const index = number % (address.length + 1);
      const text = address.slice(0, index) + edit + address.slice(index + removedCount);
      // A full stop after an address is accepted on purpose.
      fc.pre(!text.endsWith('.'));
      expect(parseAddress(text).isValid).toBe(isIP(text) !== 0);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});

it('returns an ordered range of one family or a problem, for any text', () => {
  const parts = fc.constantFrom('1', '25', '0', 'f', '.', ':', '::', '/', '-', ' ', '1.2.3.4');
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: parts, maxLength: 6 }));
  fc.assert(
    fc.property(texts, (text) => {
      const { problem, value } = parseTarget(text);
      const isWellFormed =
        value && value.first <= value.last && /^(.{16}|.{64})$/.test(value.first + value.last);
      expect(problem ?? isWellFormed).toBeTruthy();
    }),
    PROPERTY_OPTIONS,
  );
});
