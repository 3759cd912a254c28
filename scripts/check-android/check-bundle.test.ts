import { checkBundleSources } from './check-bundle';

it('accepts app code and the dev directory of a dependency', () => {
  expect(checkBundleSources(['/index.ts', '/src/a.ts', '/node_modules/a/dev/b.js'])).toEqual([]);
});

it.each(['/dev/stand-in.ts', '/server/dev/signing-key.json', '/src/a.test.tsx'])(
  'reports %s',
  (sourcePath) => {
    expect(checkBundleSources(['/index.ts', sourcePath])).toEqual([
      expect.stringContaining(sourcePath),
    ]);
  },
);

it('reports a source map whose paths are not relative to the project root', () => {
  expect(checkBundleSources(['/home/project/index.ts'])).toHaveLength(1);
});
