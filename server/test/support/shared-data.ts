import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const repository = fileURLToPath(new URL('../../..', import.meta.url));

/** A folder of real samples, which cannot be committed. Undefined, with a notice, when absent. */
export function sharedData(folder: 'receipts' | 'pos-exports'): string | undefined {
  const path = resolve(repository, '../shared', folder);
  if (existsSync(path)) return path;
  console.warn(`Skipping what needs real samples: ${path} is not there.`);
  return undefined;
}
