import { parseCode, parseEmail } from './sign-in-input';

it.each(['a.b+c@mail.test', ' A.B+C@Mail.TEST\n', '\u200Ea.b+c＠mail.test\u00A0'])(
  'parses the address %j',
  (input) => {
    expect(parseEmail(input)).toBe('a.b+c@mail.test');
  },
);

it.each(['', 'mail.test', 'a@mail', 'a b@mail.test', 'a@mail,test', 'a@@mail.test'])(
  'refuses the address %j',
  (input) => {
    expect(parseEmail(input)).toBeNull();
  },
);

it.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])('parses the code %j', (input) => {
  expect(parseCode(input)).toBe('012345');
});

it('parses a long code', () => {
  expect(parseCode('012345 678901')).toBe('012345678901');
});

it.each(['', '12345', '1234567', '12345a'])('refuses the code %j', (input) => {
  expect(parseCode(input)).toBeNull();
});
