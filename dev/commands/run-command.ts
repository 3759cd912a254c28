/** A failure that the developer can fix from its message, so no stack trace is printed. */
export class CommandError extends Error {}

/** Runs `main` and exits with the code that it returns, or with `failureCode` if it throws. */
export function runCommand(main: () => Promise<number>, failureCode = 1): void {
  // Node's own code for an uncaught error is 1, which a command may use for a result.
  process.on('uncaughtException', (error) => {
    console.error(error);
    process.exit(failureCode);
  });
  // Setting `exitCode` lets piped output drain, which `process.exit` does not.
  main().then(
    (exitCode) => {
      process.exitCode = exitCode;
    },
    (error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      process.exitCode = failureCode;
    },
  );
}
