import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CommandError } from './run-command';

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only tests for the process.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Holds the lock until this process ends, however it ends. Throws if a running process holds it. */
export function lockDirectory(directory: string): void {
  const ownPath = join(directory, String(process.pid));
  mkdirSync(directory, { recursive: true });
  writeFileSync(ownPath, '');
  process.once('exit', () => rmSync(ownPath, { force: true }));
  for (const name of readdirSync(directory).filter((other) => other !== String(process.pid))) {
    if (isProcessRunning(Number(name))) {
      throw new CommandError(`Process ${name} holds the lock "${join(directory, name)}".`);
    }
    rmSync(join(directory, name), { force: true });
  }
}
