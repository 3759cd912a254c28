import { parseListText } from './list-text';
import { addItems } from './site-lists';

function importText(text: string) {
  return addItems({ allow: [], block: [] }, 'block', parseListText(text)).report;
}

it.each([
  ['lines', 'a.test\nb.test\n'],
  ['Windows lines with a byte order mark', '\uFEFFa.test\r\n\r\nb.test'],
  ['carriage returns', 'a.test\rb.test'],
  ['commas', 'a.test, b.test,'],
  ['semicolons and quotes', '"a.test";"b.test"'],
  ['spaces', 'a.test b.test'],
  ['bullets', '- a.test\n2) b.test'],
  ['links', 'https://a.test/x,y.test,https://b.test/#top'],
  ['links that end in a slash', 'https://a.test/,b.test'],
  ['comments', '# c.test\n! d.test\na.test # e.test\n  b.test'],
  ['ad blocker rules', '[Adblock Plus 2.0]\n||a.test^\n||b.test^$all'],
  [
    'a hosts file',
    '127.0.0.1 localhost\n::1 ip6-localhost ip6-loopback\nfe80::1%lo0 localhost\n0.0.0.0 0.0.0.0\n0.0.0.0\ta.test b.test#ads',
  ],
])('reads %s', (_name, text) => {
  expect(importText(text)).toEqual({ addedHosts: ['a.test', 'b.test'], rejections: [] });
});

it('reads several IP addresses on a line as sites', () => {
  expect(importText('203.0.113.5 203.0.113.6').addedHosts).toEqual(['203.0.113.5', '203.0.113.6']);
});

it('reads a public IP address with a note after a tab as a site', () => {
  expect(importText('203.0.113.5\tserver').addedHosts).toEqual(['203.0.113.5']);
});

it.each(['127.0.1.1\tlaptop', '192.168.1.5\tprinter'])(
  'adds nothing for the hosts line %j',
  (line) => {
    expect(importText(line).addedHosts).toEqual([]);
  },
);

it.each([
  ['never open a.test', 'not_a_site'],
  ['@@||a.test^', 'unsupported_rule'],
  ['||a.test/ads^', 'unsupported_rule'],
  ['a.test##.banner', 'unsupported_rule'],
  ['a.test,c.test##.banner', 'unsupported_rule'],
])('rejects %j with its line number', (text, reason) => {
  expect(importText(`b.test\n\n${text}`)).toMatchObject({
    addedHosts: ['b.test'],
    rejections: [{ lineNumber: 3, text, reason }],
  });
});
