// Writes a .br and a .gz beside each file that shrinks, for the server to send in its place.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// The recognition models are left out: they barely shrink, and would double the package.
const COMPRESSIBLE = /\.(html|css|m?js|txt|ttf|wasm)$/;
// The best quality takes a minute over the recogniser's WebAssembly.
const BEST_QUALITY_UP_TO_BYTES = 5_000_000;

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const quality = bytes.length <= BEST_QUALITY_UP_TO_BYTES ? constants.BROTLI_MAX_QUALITY : 6;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

export async function compressWeb(folder: string): Promise<void> {
  const files = (await readdir(folder, { recursive: true })).filter((name) =>
    COMPRESSIBLE.test(name),
  );
  await Promise.all(files.map((name) => compress(join(folder, name))));
}
