// Exports the web app to mobile/dist/web, unless nothing that it is made from has changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { buildWebVendor } from '../mobile/web-vendor/build';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = path.join(root, 'mobile');
const output = path.join(mobile, 'dist/web');
const stamp = path.join(mobile, 'dist/web.hash');

const INPUTS = ['mobile', 'domain/src', 'package-lock.json', 'scripts/build-web.ts'];
const NOT_INPUTS =
  /^mobile\/(\.|(node_modules|dist|test|ios|android|public\/vendor)$|expo-env|.*\.tsbuildinfo$)/;
const SETTINGS = /^(EXPO_PUBLIC_|API_URL$|VENUE_NAME$|SENTRY_DSN$)/;

function filesUnder(entry: string): string[] {
  const absolute = path.join(root, entry);
  if (NOT_INPUTS.test(entry) || !existsSync(absolute)) return [];
  if (!statSync(absolute).isDirectory()) return [entry];
  return readdirSync(absolute).flatMap((name) => filesUnder(`${entry}/${name}`));
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap(filesUnder).sort()) {
    hash.update(`${file}\0`).update(readFileSync(path.join(root, file)));
  }
  const settings = Object.entries(process.env).filter(([name]) => SETTINGS.test(name));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

const { force } = parseArgs({ options: { force: { type: 'boolean' } } }).values;
const hash = hashInputs();
const isFresh =
  existsSync(path.join(output, 'index.html')) &&
  existsSync(stamp) &&
  readFileSync(stamp, 'utf8') === hash;

if (force || !isFresh) {
  console.log('Building the web app…');
  await buildWebVendor();
  const expo = createRequire(path.join(mobile, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
    cwd: mobile,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  writeFileSync(stamp, hash);
}
