import { millisecondsInDay } from 'date-fns/constants';

import {
  applyChanges,
  createContents,
  createCoveredApp,
  listCopyPaths,
} from '../../../dev/testing/file-recovery';

it('keeps the copy of a deleted file for 30 days after the date is set forward', async () => {
  const contents = createContents(1);
  const app = await createCoveredApp(contents);
  const { clock, files } = app.device;
  await files.deleteFile([...contents.keys()][0]);
  await applyChanges(app);

  clock.setWallTime(clock.getWallTime() + 365 * millisecondsInDay);
  await app.services.fileRecovery.synchronize();
  expect(listCopyPaths(app)).toHaveLength(1);

  clock.skipTime(31 * millisecondsInDay);
  await app.services.fileRecovery.synchronize();
  expect(listCopyPaths(app)).toEqual([]);
});
