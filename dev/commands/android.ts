import { spawnSync } from 'node:child_process';

import { API_PORT, APP_ENVIRONMENT, METRO_PORT } from './processes';
import { CommandError, runCommand } from './run-command';

function runProgram(program: string, programArguments: string[], advice: string): void {
  const { error, status } = spawnSync(program, programArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...APP_ENVIRONMENT },
  });
  if (error || status !== 0) {
    const cause = error?.message ?? `exit code ${status}`;
    throw new CommandError(`"${program} ${programArguments[0]}" failed (${cause}). ${advice}`);
  }
}

runCommand(async () => {
  // The device reaches this computer's API and Metro at its own loopback address.
  for (const port of [API_PORT, METRO_PORT]) {
    runProgram(
      'adb',
      ['reverse', `tcp:${port}`, `tcp:${port}`],
      "Put the Android SDK's platform-tools on PATH, and connect one device or set ANDROID_SERIAL.",
    );
  }
  runProgram(
    'expo',
    ['run:android', '--port', String(METRO_PORT), ...process.argv.slice(2)],
    'The build needs JDK 17 and the Android SDK at ANDROID_HOME.',
  );
  return 0;
});
