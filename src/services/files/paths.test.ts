import { addCopyNumber, containsPath } from './paths';

it.each([
  ['report.pdf', 'report (2).pdf'],
  ['backup.2027.zip', 'backup.2027 (2).zip'],
  ['README', 'README (2)'],
  ['.profile', '.profile (2)'],
])('numbers a copy of %s as %s', (name, expectedName) => {
  expect(addCopyNumber(name, 2)).toBe(expectedName);
});

it.each([
  ['/a/b', '/a/b', true],
  ['/a/b', '/a/b/c', true],
  ['/', '/a', true],
  ['/a/b', '/a/bc', false],
  ['/a/b', '/a', false],
])('containsPath(%s, %s) is %s', (ancestor, path, expected) => {
  expect(containsPath(ancestor, path)).toBe(expected);
});
