// Bundles the server and the domain into server/dist. It takes a moment, so it always runs.
import { rmSync } from 'node:fs';
import { build } from 'esbuild';

// Native code, and libraries that are loaded only when they are first used.
const NOT_BUNDLED = [
  'better-sqlite3',
  '@node-rs/argon2',
  'sharp',
  'pg',
  'passkit-generator',
  'node-forge',
];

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
  // Finding and reading the other libraries' 900 files would more than double the time to start.
  external: NOT_BUNDLED,
  // Bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
