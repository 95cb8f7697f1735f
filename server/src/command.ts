/** A failure that the operator can fix. Its message says how, and it prints without a stack. */
export class OperatorError extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}

export function registerShutdownHandler(shutDown: () => Promise<void>): void {
  // npm forwards the terminal's signal, so the same one can arrive twice.
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  runCommand(() => signalReceived.then(shutDown));
}
