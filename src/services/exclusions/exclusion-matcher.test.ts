import { createExclusionMatcher } from './exclusion-matcher';

const matcher = createExclusionMatcher([
  { path: '/a/b', sha256: null },
  { path: '/a/file', sha256: 'hash' },
]);

it.each([
  ['/a/b', true],
  ['/a/b/c', true],
  ['/a/b/c/d/e', true],
  ['/a/bc', false],
  ['/a/bc/d', false],
  ['/a', false],
  ['/a/file', false],
])('isPathExcluded(%p) is %p', (path, expected) => {
  expect(matcher.isPathExcluded(path)).toBe(expected);
});

it.each([
  ['/a/file', 'hash', true],
  ['/a/file', 'other', false],
  ['/a/other', 'hash', false],
])('isContentExcluded(%p, %p) is %p', (path, sha256, expected) => {
  expect(matcher.isContentExcluded(path, sha256)).toBe(expected);
});
