import { BROWSER, createRule, createRuleFile } from '../../../dev/testing/test-firewall';
import { encodeRuleFile, MAX_RULE_FILE_SIZE, parseRuleFile } from './rule-file';

const RULE_SET = {
  rules: [
    createRule('203.0.113.0/24', { packageName: BROWSER }),
    createRule('2001:db8::1-2001:db8::9', {
      action: 'allow',
      direction: 'in',
      ports: { first: 80, last: 90 },
    }),
  ],
  switches: [{ packageName: BROWSER, isWifiAllowed: true, isMobileAllowed: false }],
};
const EXPORTED_TEXT = Buffer.from(encodeRuleFile(RULE_SET)).toString();
const VALID_ENTRY = { action: 'block', target: '10.0.0.1' };
const createFileWithRule = (fields) =>
  createRuleFile({ rules: [VALID_ENTRY, { ...VALID_ENTRY, ...fields }] });

it.each([
  ['as exported', Buffer.from(EXPORTED_TEXT)],
  ['with a BOM and CRLF', Buffer.from(`\ufeff${EXPORTED_TEXT.replaceAll('\n', '\r\n')}`)],
])('reads a file %s', (_name, bytes) => {
  expect(parseRuleFile(bytes)).toEqual(RULE_SET);
});

it('reads a hand-written rule with defaults, capitals and a numeric port', () => {
  const file = createRuleFile({ rules: [{ action: 'Block', target: ' 10.0.0.1 ', ports: 443 }] });

  expect(parseRuleFile(Buffer.from(file)).rules).toEqual([
    createRule('10.0.0.1', { ports: { first: 443, last: 443 } }),
  ]);
});

it.each([
  [{ type: 'too_large' }, ' '.repeat(MAX_RULE_FILE_SIZE + 1)],
  [{ type: 'not_json' }, EXPORTED_TEXT.slice(0, -20)],
  [{ type: 'not_utf8' }, Buffer.from(EXPORTED_TEXT, 'utf16le')],
  [{ type: 'empty' }, ''],
  [{ type: 'not_rule_file' }, '[]'],
  [{ type: 'unsupported_version' }, createRuleFile({ version: 2, rules: [] })],
  [{ type: 'invalid_file_field', field: 'rules' }, createRuleFile({})],
  [{ type: 'too_many_rules' }, createRuleFile({ rules: Array(2001).fill(VALID_ENTRY) })],
  [{ type: 'unknown_field', field: 'port' }, createFileWithRule({ port: 80 })],
  [
    { type: 'invalid_rule_field', entryNumber: 2, field: 'app' },
    createFileWithRule({ app: 'My app' }),
  ],
  [
    { type: 'invalid_target', entryNumber: 2, problem: 'short_ipv4' },
    createFileWithRule({ target: '10/8' }),
  ],
  [{ type: 'invalid_ports', entryNumber: 2, problem: 'too_low' }, createFileWithRule({ ports: 0 })],
  [
    { type: 'invalid_app_field', entryNumber: 1, field: 'mobile' },
    createRuleFile({ rules: [], apps: [{ app: BROWSER, wifi: true }] }),
  ],
])('refuses a file with problem %j', (problem, text) => {
  expect(() => parseRuleFile(Buffer.from(text))).toThrow(expect.objectContaining({ problem }));
});
