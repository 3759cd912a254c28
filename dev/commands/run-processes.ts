import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { createConcurrently, LogError, Logger, LogOutput } from 'concurrently';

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
  const logger = new Logger({ prefixFormat: 'name' });
  const { commands, result } = createConcurrently(processes, {
    logger,
    outputStream: process.stdout,
    prefixColors: ['auto'],
    controllers: [new LogError({ logger }), new LogOutput({ logger })],
  });
  let exitCode: number | undefined;

  // Ctrl-C also sends SIGINT to each process, and Uvicorn takes a second one as a forced exit.
  function stopProcesses(code: number): void {
    if (exitCode === undefined) {
      exitCode = code;
      commands.forEach((command) => command.kill('SIGTERM'));
    }
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopProcesses(0));
  }
  // A process that ends by itself has already printed its cause.
  commands.forEach((command) => command.close.subscribe(() => stopProcesses(1)));
  void Promise.all(Object.values(addresses).map(waitForResponse)).then(() => {
    const lines = Object.entries(addresses).map(([label, url]) => `  ${label.padEnd(9)}${url}`);
    console.log(`\nParapet is running. Press Ctrl-C to stop.\n${lines.join('\n')}\n`);
  });
  await Promise.allSettled([result]);
  return exitCode ?? 1;
}
