import { maskEmail } from './mask-email';

it.each([
  ['owner@parapet.test', 'o•••@p•••.test'],
  ['first.last+tag@mail.family-name.test', 'f•••@m•••.test'],
  ['😀@parapet.test', '😀•••@p•••.test'],
])('masks %s as %s', (email, expected) => {
  expect(maskEmail(email)).toBe(expected);
});
