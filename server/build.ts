import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the one dependency to bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@fairlead/domain'),
  logLevel: 'info',
});
