import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import type { ProcessDefinition } from './processes';
import { CommandError } from './run-command';

const POLL_INTERVAL_MS = 250;

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  // Some systems let a wildcard listener and a loopback listener share a port.
  for (const host of ['127.0.0.1', undefined]) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: unknown) => {
      throw new CommandError(
        `Cannot listen on port ${port} (${String(error)}). Free it, or set ${variableName}.`,
      );
    });
    await once(server.close(), 'close');
  }
}

async function waitForResponse(url: string): Promise<void> {
  // Any response counts. Metro's root path would build the app's manifest.
  const sendRequest = (): Promise<Response | null> =>
    fetch(`${url}/status`, { method: 'HEAD' }).catch(() => null);
  while ((await sendRequest()) === null) {
    // Unreferenced, so that polling does not keep the command alive after its processes end.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/**
 * Runs the processes until one exits or a signal arrives, then ends the others. Prints `addresses`
 * once each of them answers. Returns the exit code.
 */
export async function runProcesses(
  processes: ProcessDefinition[],
  addresses: Record<string, string>,
): Promise<number> {
  const { result } = concurrently(processes, {
    prefix: 'name',
    prefixColors: ['auto'],
    killOthersOn: ['success', 'failure'],
  });
  void Promise.all(Object.values(addresses).map(waitForResponse)).then(() => {
    const lines = Object.entries(addresses).map(([label, url]) => `  ${label.padEnd(9)}${url}`);
    console.log(`\nParapet is running. Press Ctrl-C to stop.\n${lines.join('\n')}\n`);
  });
  // The failed process has already printed its cause.
  return result.then(
    () => 0,
    () => 1,
  );
}
