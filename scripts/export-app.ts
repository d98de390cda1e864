import { execFileSync, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const mobile = new URL('../mobile/', import.meta.url);

/** Writes the app's release bundle for one platform into `folder`. */
export function exportApp(platform: string, folder: string, stdio: StdioOptions = 'inherit'): void {
  const expo = createRequire(new URL('package.json', mobile)).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', platform, '--output-dir', folder], {
    cwd: fileURLToPath(mobile),
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
