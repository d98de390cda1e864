// Bundles the server and the domain into server/dist. It takes a moment, so it always runs.
import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

rmSync('server/dist', { recursive: true, force: true });
await build({
  entryPoints: ['server/src/main.ts'],
  outdir: 'server/dist',
  bundle: true,
  // What only one command or one engine needs is loaded when it is used.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
