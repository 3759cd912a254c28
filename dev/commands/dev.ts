import { spawnSync } from 'node:child_process';

import {
  API_PORT,
  defineApiProcess,
  defineMetroProcess,
  definePreviewProcess,
  getApiUrl,
  METRO_PORT,
  PREVIEW_PORT,
} from './processes';
import { CommandError, runCommand } from './run-command';
import { assertPortIsFree, runProcesses } from './run-processes';

function assertServerIsInstalled(): void {
  const { error, status, stderr } = spawnSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-c', 'import uvicorn'],
    { encoding: 'utf8' },
  );
  if (error) {
    throw new CommandError(
      `Cannot run Poetry (${error.message}). Install it with "pipx install poetry".`,
    );
  }
  if (status !== 0) {
    throw new CommandError(
      `${stderr}\nThe server's packages are not installed. Run "poetry -C server install".`,
    );
  }
}

runCommand(async () => {
  await assertPortIsFree(API_PORT, 'PARAPET_API_PORT');
  await assertPortIsFree(METRO_PORT, 'PARAPET_METRO_PORT');
  await assertPortIsFree(PREVIEW_PORT, 'PARAPET_PREVIEW_PORT');
  assertServerIsInstalled();
  const apiUrl = getApiUrl(API_PORT);
  return runProcesses(
    [
      defineApiProcess(API_PORT),
      defineMetroProcess(METRO_PORT),
      definePreviewProcess(PREVIEW_PORT, apiUrl),
    ],
    {
      Preview: `http://localhost:${PREVIEW_PORT}`,
      API: apiUrl,
      Metro: `http://localhost:${METRO_PORT}`,
    },
  );
});
