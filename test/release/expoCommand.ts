import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function runExpo(commandArguments: string[], environment = {}) {
  return promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...environment,
      },
    },
  );
}
