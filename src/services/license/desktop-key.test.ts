import { parseDesktopKey } from './desktop-key';

it.each([
  '7K3MQ-X9BDT-4WZ8H-2R6NC',
  '7k3mqx9bdt4wz8h2r6nc',
  ' 7K3MQ X9BDT\n4WZ8H 2R6NC ',
  '\u200E７K3MQ–X9BDT–4WZ8H–2R6NC',
])('parses the key %j', (input) => {
  expect(parseDesktopKey(input)).toBe('7K3MQX9BDT4WZ8H2R6NC');
});

it.each(['', '7K3MQ-X9BDT-4WZ8H-2R6N', '7K3MQ-X9BDT-4WZ8H-2R6NCC', '7K3MQ-X9BDT-4WZ8H-2R6NЖ'])(
  'refuses the key %j',
  (input) => {
    expect(parseDesktopKey(input)).toBeNull();
  },
);
