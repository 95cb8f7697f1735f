import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import packageJson from '../../package.json';
import { createTestClient, TEST_FEED_SECRET } from './testServer';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MAX_OUTPUT_LENGTH = 100_000;

// The arguments that the npm scripts pass to node. Without npm, a signal reaches node directly.
export const IMPORT_COMMAND_ARGUMENTS = packageJson.scripts.import.split(' ').slice(1);
export const START_COMMAND_ARGUMENTS = packageJson.scripts.start.split(' ').slice(1);

export type NodeProcess = ReturnType<typeof spawnNode>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The arguments of `npm start`, with a TypeScript file in place of the built server. */
export function createSourceServerArguments(entryFile: string) {
  return [...START_COMMAND_ARGUMENTS.slice(0, -1), '--import', 'tsx', entryFile];
}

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
