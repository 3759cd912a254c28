import fc from 'fast-check';

import { listParentDomains } from './domains';
import { normalizeHost } from './normalize-host';

it.each([
  'HTTPS://Bad.Test:8443/a?b',
  'bad.test.',
  '*.bad.test',
  '.bad.test',
  ' bad.test ',
  '\u00A0bad.test\n',
  'user@bad.test',
  'user:secret@bad.test:80',
  'good.test@bad.test',
  'https://good.test:443@bad.test/',
  'https://bad.test\\@good.test',
  'https://bad.test#@good.test',
  'bad.test/?next=https://good.test',
  'bad.test/a page with spaces',
  'https:bad.test',
  '//bad.test',
  'www.bad.test',
  '\u200Ebad.test',
  '\u202Bbad\u200F.test\u202C',
  'ＢＡＤ。test',
  'b\u00ADad.test',
  'http://%62ad.test',
  'view-source:https://bad.test',
  'blob:https://bad.test/1234',
])('reads %j as bad.test', (text) => {
  expect(normalizeHost(text)).toBe('bad.test');
});

it.each([
  ['notbad.test', 'notbad.test'],
  ['Bücher.test', 'xn--bcher-kva.test'],
  ['bu\u0308cher.test', 'xn--bcher-kva.test'],
  ['XN--BCHER-KVA.test', 'xn--bcher-kva.test'],
  ['faß.test', 'xn--fa-hia.test'],
  ['my_host.bad.test', 'my_host.bad.test'],
  ['www.gov.uk', 'www.gov.uk'],
  ['www.github.io', 'www.github.io'],
  ['203.0.113.5:8080/a', '203.0.113.5'],
  ['http://3405803781', '203.0.113.5'],
  ['http://0xcb.0.0161.5./', '203.0.113.5'],
  ['http://[::ffff:203.0.113.5]', '203.0.113.5'],
  ['[2001:DB8:0::1]:443/a', '2001:db8::1'],
  ['2001:db8:0:0:0:0:0:1', '2001:db8::1'],
])('reads %j as %s', (text, expected) => {
  expect(normalizeHost(text)).toBe(expected);
});

it.each([
  '',
  'cats',
  'bad.test reviews',
  'write to me@bad.test',
  'Search or type URL',
  '3.14',
  '12:30',
  'about:blank',
  'chrome://settings',
  'chrome-native://newtab/',
  'moz-extension://a.b/page.html',
  'file:///sdcard/bad.test',
  'content://media.provider/1',
  'data:text/html,bad.test',
  'javascript:location.href',
  'mailto:user@bad.test',
  'bad..test',
  'bad.test:port',
  'http://%zz.test',
  '999.0.113.5',
  `${'a'.repeat(64)}.test`,
  `${'a.'.repeat(130)}test`,
])('finds no site in %j', (text) => {
  expect(normalizeHost(text)).toBeNull();
});

it('agrees with the URL Standard on generated addresses', () => {
  const addresses = fc.webUrl({ authoritySettings: { withIPv4: true, withUserInfo: true } });
  fc.assert(
    fc.property(addresses, (address) => {
      fc.pre(URL.canParse(address) && !new URL(address).hostname.startsWith('www.'));
      expect(normalizeHost(address)).toBe(new URL(address).hostname);
    }),
  );
});

it('leaves a normalized host unchanged', () => {
  const part = fc.constantFrom(
    'www.',
    'a.',
    'ü',
    '.',
    '*',
    '1',
    ':',
    '@',
    '/',
    '[',
    ']',
    '%2e',
    'test',
  );
  fc.assert(
    fc.property(fc.string({ unit: part }), (text) => {
      const host = normalizeHost(text);
      expect(host && normalizeHost(host)).toBe(host);
    }),
    { numRuns: 5000 },
  );
});

it.each([
  ['a.b.bad.test', ['a.b.bad.test', 'b.bad.test', 'bad.test']],
  ['shop.example.co.uk', ['shop.example.co.uk', 'example.co.uk']],
  ['x.github.io', ['x.github.io', 'github.io']],
  ['203.0.113.5', ['203.0.113.5']],
  ['2001:db8::1', ['2001:db8::1']],
])('lists the parents of %s', (host, expected) => {
  expect(listParentDomains(host)).toEqual(expected);
});
