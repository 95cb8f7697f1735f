import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createTestClient, TEST_FEED_SECRET } from './testServer';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MAX_OUTPUT_LENGTH = 100_000;

/** Unlike the tsx command, these arguments run TypeScript without a wrapper process. */
export const TSX_ARGUMENTS = ['--import', 'tsx'];
export const IMPORT_COMMAND_ARGUMENTS = [...TSX_ARGUMENTS, 'server/src/importMain.ts'];

export type NodeProcess = ReturnType<typeof spawnNode>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export function spawnNode(nodeArguments: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stdout.resume();
  child.stderr.on('data', (chunk) => {
    errorOutput = `${errorOutput}${chunk}`.slice(-MAX_OUTPUT_LENGTH);
  });
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, errorOutput }));
  return {
    stdout: child.stdout,
    waitForExit: () => exit,
    /** Resolves when the process has exited. */
    kill: (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exit;
    },
  };
}

function waitForListeningPort({ stdout, waitForExit }: NodeProcess) {
  return new Promise<number>((resolve, reject) => {
    let output = '';
    stdout.on('data', function findPort(chunk) {
      output += chunk;
      const port = /"port":(\d+),"msg":"Listening"/.exec(output)?.[1];
      if (!port) return;
      stdout.off('data', findPort);
      resolve(Number(port));
    });
    void waitForExit().then(({ exitCode, errorOutput }) => {
      reject(new Error(`The server exited with code ${exitCode}: ${errorOutput}`));
    });
  });
}

/** The production server in a process of its own, on a free port. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
) {
  const server = spawnNode(nodeArguments, {
    PORT: '0',
    LOG_LEVEL: 'info',
    FEED_SECRET: TEST_FEED_SECRET,
    ...environment,
  });
  const port = await waitForListeningPort(server);
  return { ...server, ...createTestClient(`http://127.0.0.1:${port}`), port };
}
