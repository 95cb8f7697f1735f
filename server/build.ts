import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

buildSync({
  absWorkingDir: __dirname,
  // The benchmark passes its baseline server as a further entry point.
  entryPoints: ['src/main.ts', ...process.argv.slice(2)],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the one dependency to bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@fairlead/domain'),
  logLevel: 'info',
});
