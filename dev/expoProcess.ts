import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../server/src/command';
import { listenOnPort } from '../server/src/server';

const POLL_INTERVAL_MS = 250;

interface ExpoProcess {
  /** Resolves with the exit code. In a terminal, Expo reads Ctrl-C itself and exits. */
  waitForExit: () => Promise<number>;
  stop: () => Promise<void>;
}

async function assertPortIsFree(port: number): Promise<void> {
  const probe = await listenOnPort((_request, response) => response.end(), port).catch(() => {
    throw new OperatorError(`Port ${port} is in use. Set RCT_METRO_PORT to a free one.`);
  });
  await probe.close();
}

async function isMetroRunning(port: number): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${port}/status`).catch(() => undefined);
  return response?.ok ?? false;
}

export async function waitForExpo(port: number): Promise<void> {
  while (!(await isMetroRunning(port))) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}

/** Runs `expo start` in dev/, which makes dev/index.ts the app's entry. */
export async function startExpo(
  port: number,
  appEnvironment: Record<string, string>,
): Promise<ExpoProcess> {
  await assertPortIsFree(port);
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', '--port', String(port)];
  const child = spawn(process.execPath, expoArguments, {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root tsconfig.json covers dev/, so Expo must not write one of its own.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      ...appEnvironment,
    },
  });
  const exit = once(child, 'exit');
  process.on('exit', () => child.kill());

  return {
    waitForExit: () => exit.then(() => child.exitCode ?? 0),
    stop: async () => {
      child.kill();
      await exit;
    },
  };
}
