import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { chromiumOptions } from './chromium';

const SENSOR = { width: 960, height: 1280 };

/** A camera for Chromium that sees whichever picture it was last shown. Show before opening it. */
export function fakeCamera() {
  const folder = mkdtempSync(join(tmpdir(), 'camera-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  const [film, next] = [join(folder, 'film.mjpeg'), join(folder, 'next.jpg')];

  async function show(picture: string | Buffer) {
    await sharp(picture, { autoOrient: true })
      .resize({ ...SENSOR, fit: 'contain', background: '#4a3b31' })
      .jpeg({ quality: 92 })
      .toFile(next);
    renameSync(next, film);
  }

  const launchOptions = chromiumOptions(
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  );
  return { show, launchOptions };
}
