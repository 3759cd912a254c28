import developmentKey from '../server/dev/signing-key.json';
import { DEVELOPMENT_PUBLIC_KEY, readBuildSettings } from './build-settings';

const PUBLIC_KEY = 'ab'.repeat(32);
const RELEASE_ENVIRONMENT = {
  PARAPET_API_URL: 'https://api.parapet.test',
  PARAPET_THREATDB_PUBLIC_KEYS: PUBLIC_KEY,
};

it('defaults to the release profile', () => {
  expect(readBuildSettings(RELEASE_ENVIRONMENT)).toEqual({
    buildProfile: 'release',
    apiUrl: 'https://api.parapet.test',
    threatDbPublicKeys: [PUBLIC_KEY],
  });
});

it('normalizes case, whitespace and trailing separators', () => {
  const settings = readBuildSettings({
    PARAPET_API_URL: ' HTTPS://API.parapet.test/v1/ ',
    PARAPET_THREATDB_PUBLIC_KEYS: ` ${PUBLIC_KEY.toUpperCase()}, ${'cd'.repeat(32)},\n`,
  });

  expect(settings).toMatchObject({
    apiUrl: 'https://api.parapet.test/v1',
    threatDbPublicKeys: [PUBLIC_KEY, 'cd'.repeat(32)],
  });
});

it('names every missing variable', () => {
  expect(() => readBuildSettings({})).toThrow(
    /PARAPET_API_URL is required\n- PARAPET_THREATDB_PUBLIC_KEYS is required/,
  );
});

it.each([
  ['PARAPET_BUILD_PROFILE', 'debug', 'must be "release" or "development"'],
  ['PARAPET_API_URL', ' ', 'is required'],
  ['PARAPET_API_URL', 'api.parapet.test', 'must be a URL'],
  ['PARAPET_API_URL', 'http://api.parapet.test', 'must use HTTPS'],
  ['PARAPET_API_URL', 'https://user:secret@api.parapet.test', 'must have no credentials'],
  ['PARAPET_API_URL', 'https://api.parapet.test?a=1', 'must have no credentials, query'],
  ['PARAPET_THREATDB_PUBLIC_KEYS', ',', 'must be comma-separated'],
  ['PARAPET_THREATDB_PUBLIC_KEYS', 'abcd', 'must be comma-separated'],
  [
    'PARAPET_THREATDB_PUBLIC_KEYS',
    `${PUBLIC_KEY},${DEVELOPMENT_PUBLIC_KEY.toUpperCase()}`,
    'must not contain the development key',
  ],
])('refuses a release build with %s=%j', (name, value, expectedMessage) => {
  expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(
    `${name} ${expectedMessage}`,
  );
});

it('accepts HTTP and the development key in the development profile', () => {
  const settings = readBuildSettings({
    PARAPET_BUILD_PROFILE: 'development',
    PARAPET_API_URL: 'http://localhost:8000',
    PARAPET_THREATDB_PUBLIC_KEYS: DEVELOPMENT_PUBLIC_KEY,
  });

  expect(settings).toMatchObject({ buildProfile: 'development', apiUrl: 'http://localhost:8000' });
});

it('denies the key that the development server signs with', () => {
  expect(DEVELOPMENT_PUBLIC_KEY).toBe(developmentKey.publicKey);
});
