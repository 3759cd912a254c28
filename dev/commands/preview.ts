import { definePreviewProcess, PREVIEW_PORT } from './processes';
import { runCommand } from './run-command';
import { assertPortIsFree, runProcesses } from './run-processes';

runCommand(async () => {
  await assertPortIsFree(PREVIEW_PORT, 'PARAPET_PREVIEW_PORT');
  return runProcesses([definePreviewProcess(PREVIEW_PORT)], {
    Preview: `http://localhost:${PREVIEW_PORT}`,
  });
});
