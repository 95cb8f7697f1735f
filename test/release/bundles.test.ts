import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './expoCommand';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/.output/bundles');

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

beforeAll(
  () =>
    runExpo([
      'export',
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ]),
  EXPORT_TIMEOUT_MS,
);

test.each(['ios', 'android', 'web'])(
  'the %s bundle holds only the app and the domain',
  (platform) => {
    const sources = listBundledSources(platform);

    expect(sources).toContain('/src/start.tsx');
    expect(
      sources.filter((source) =>
        /^\/(dev|test|server|bench)\/|raptor-journey-planner/.test(source),
      ),
    ).toEqual([]);
  },
);
