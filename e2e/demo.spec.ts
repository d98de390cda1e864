// The built command, as a newcomer meets it. LOYALTY_BIN points this at an installed package.
import { expect, test } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fakeCamera } from './support/camera';
import { printOnRegister } from './support/receipts';
import { button, field, screenshot, text } from './support/screen';

const BIN = process.env.LOYALTY_BIN ?? fileURLToPath(new URL('../server/bin.js', import.meta.url));

const camera = fakeCamera();
test.use({ launchOptions: camera.launchOptions });
test.setTimeout(300_000);

test('the demo prints its sign-ins, serves the app and credits a scanned receipt', async ({
  page,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'demo-'));
  const demo = spawn(BIN, ['demo'], { cwd: folder, env: { PATH: process.env.PATH, PORT: '0' } });
  const exited = once(demo, 'exit');
  let printed = '';
  demo.stdout.on('data', (chunk) => (printed += chunk));
  const broken: string[] = [];
  page.on('response', (answer) => answer.status() >= 400 && broken.push(answer.url()));

  try {
    await expect.poll(() => printed, { timeout: 60_000 }).toContain('manager@example.com');
    const after = (label: string) => new RegExp(`${label} +(\\S+)`).exec(printed)![1];
    await page.goto(after('Register'));
    await camera.show(await printOnRegister(page, '4817', '40'));

    await page.goto(after('App'));
    await field(page, 'E-mail').fill('silver@example.com');
    await field(page, 'Password').fill(after('password'));
    await button(page, 'Sign in').click();
    await expect(text(page, 'Earning 1.1× points')).toBeVisible();
    await screenshot(page, 'demo-home');

    await button(page, 'Scan receipt').click();
    await button(page, 'Take photo').click();
    await button(page, 'Submit').click({ timeout: 120_000 });
    await expect(text(page, '+450')).toBeVisible();
    expect(broken).toEqual([]);
  } finally {
    demo.kill();
    await exited;
    rmSync(folder, { recursive: true });
  }
});
