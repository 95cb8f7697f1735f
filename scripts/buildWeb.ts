import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runCommand } from '../server/src/command';
import { CONNECT_ORIGINS_FILE } from '../server/src/http/securityHeaders';
import { DEFAULT_PWA_DIRECTORY } from '../server/src/paths';

function exportBundle(outputDirectory: string): void {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      // Tree shaking makes the export slow, but the first load needs it to stay under 300 kB.
      EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
      EXPO_UNSTABLE_TREE_SHAKING: '1',
    },
  });
}

async function writeConnectOrigins(outputDirectory: string): Promise<void> {
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const origins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  await writeFile(path.join(outputDirectory, CONNECT_ORIGINS_FILE), JSON.stringify(origins));
}

async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'sw.js'),
    globDirectory: outputDirectory,
    globPatterns: ['index.html', 'manifest.json', 'favicon.ico', '{_expo,assets,icons}/**/*.*'],
    // Expo exports fonts under assets/node_modules, which Workbox ignores by default.
    globIgnores: [],
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/api\//],
    importScripts: ['notification-click.js'],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Workbox: ${warnings.join(' ')}`);
}

/** The server sends these as they are; the highest brotli level is too slow for each request. */
async function compressAssets(outputDirectory: string): Promise<void> {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const compressions = fileNames
    .filter((fileName) => /\.(js|ttf)$/.test(fileName))
    .map(async (fileName) => {
      const filePath = path.join(outputDirectory, fileName);
      await writeFile(`${filePath}.br`, await promisify(brotliCompress)(await readFile(filePath)));
    });
  await Promise.all(compressions);
}

runCommand(async () => {
  const outputDirectory = path.resolve(process.argv[2] ?? DEFAULT_PWA_DIRECTORY);
  exportBundle(outputDirectory);
  await writeConnectOrigins(outputDirectory);
  await writeServiceWorker(outputDirectory);
  await compressAssets(outputDirectory);
});
