import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../../../modules/parapet-files', () => ({}));

const RESERVED_PREFIX = '__expo_dynamic_extension__#';

const getAllAsync = jest.fn(async (_sql, [value]) => [{ value }]);

async function selectValue(value) {
  jest.mocked(openDatabaseAsync).mockResolvedValue({ getAllAsync });
  const connection = await createSqlite('/databases').openDatabase('test.db');
  const [row] = await connection.query('SELECT ? AS value', [value]);
  return row.value;
}

it.each([`${RESERVED_PREFIX}0`, JSON.stringify([`${RESERVED_PREFIX}0`, `${RESERVED_PREFIX}1`])])(
  'does not store the prefix that Expo reserves in %s',
  async (value) => {
    await selectValue(value);

    const [, [storedValue]] = getAllAsync.mock.lastCall;
    expect(storedValue).not.toContain(RESERVED_PREFIX);
  },
);

it.each([
  `${RESERVED_PREFIX}0`,
  `/storage/${RESERVED_PREFIX}/${RESERVED_PREFIX}.apk`,
  '__expo_dynamic_extension___#0',
  '__expo_dynamic_extension___',
  `__expo_dynamic_extension${RESERVED_PREFIX}`,
  5,
  null,
])('returns %s unchanged', async (value) => {
  await expect(selectValue(value)).resolves.toBe(value);
});
