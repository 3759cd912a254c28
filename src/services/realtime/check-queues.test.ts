import { createManualClock } from '../../../dev/stand-ins/clock';
import { createCheckQueues } from './check-queues';

const MEGABYTE = 1e6;
const HASH_BYTES_PER_MS = 100_000;
const VIDEO_HEAD = '\0\0\0\x18';

const createFile = (path, sizeBytes, head = VIDEO_HEAD) => ({ path, sizeBytes, head });

function createBurst(extension, sizeBytes) {
  return Array.from({ length: 20 }, (_, index) => createFile(`/${index}.${extension}`, sizeBytes));
}

/** Returns the paths that are checked within 5 s, if each batch arrives just after the previous one. */
async function listCheckedPaths(...batches) {
  const clock = createManualClock();
  const filesByPath = new Map(batches.flat().map((file) => [file.path, file]));
  const readRange = async (path) => Buffer.from(filesByPath.get(path).head, 'latin1');
  const queues = createCheckQueues({ readRange });
  const checkedPaths = [];

  async function checkPaths(paths) {
    const sizeBytes = paths.reduce((sum, path) => sum + filesByPath.get(path).sizeBytes, 0);
    await new Promise((resolve) => clock.startTimer(sizeBytes / HASH_BYTES_PER_MS, resolve));
    checkedPaths.push(...paths);
  }

  for (const batch of batches) {
    void queues.checkFiles(batch, checkPaths);
    await clock.advance(0);
  }
  await clock.advance(5000);
  return checkedPaths;
}

it.each(['PK\x03\x04', 'dex\n', '\x7fELF', 'MZ\x90\0'])(
  'checks a file that starts with %j within 5 s, whatever its name, amid videos of its size',
  async (head) => {
    const files = createBurst('mp4', 200 * MEGABYTE);
    files.splice(10, 0, createFile('/threat.mp4', 200 * MEGABYTE, head));

    expect(await listCheckedPaths(files)).toContain('/threat.mp4');
  },
);

it.each([
  ['a document after videos of its size', createBurst('mp4', 100 * MEGABYTE), '/threat.pdf'],
  ['a document after videos of 2 GB', createBurst('mp4', 2000 * MEGABYTE), '/threat.pdf'],
  ['an APK after APKs of 2 GB', createBurst('apk', 2000 * MEGABYTE), '/threat.apk'],
])('checks %s within 5 s', async (_name, burst, path) => {
  expect(await listCheckedPaths(burst, [createFile(path, 100 * MEGABYTE)])).toContain(path);
});

it('checks each file once', async () => {
  const files = [0, 256 * 1024, 256 * 1024 + 1, 20 * MEGABYTE, 300 * MEGABYTE].flatMap((size) => [
    createFile(`/${size}.apk`, size),
    createFile(`/${size}.mp4`, size),
  ]);

  const checkedPaths = await listCheckedPaths(files);

  expect(checkedPaths).toHaveLength(files.length);
  expect(new Set(checkedPaths)).toEqual(new Set(files.map(({ path }) => path)));
});
