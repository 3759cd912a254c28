import { parsePorts } from './ports';

it.each([
  ['', null],
  [' 443 ', { first: 443, last: 443 }],
  ['1-65535', { first: 1, last: 65_535 }],
  ['8000 – 8100', { first: 8000, last: 8100 }],
])('reads %j', (input, value) => {
  expect(parsePorts(input)).toEqual({ isValid: true, value });
});

it.each([
  ['0', 'too_low'],
  ['-1', 'too_low'],
  ['0-80', 'too_low'],
  ['65536', 'too_high'],
  ['443-80', 'reversed'],
  ['80, 443', 'several_ports'],
  ['1e3', 'malformed'],
  ['80.5', 'malformed'],
  ['80-', 'malformed'],
])('refuses %j with problem %s', (input, problem) => {
  expect(parsePorts(input)).toEqual({ isValid: false, problem });
});
