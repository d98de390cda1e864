import type { Page } from '@playwright/test';
import { button, field } from './screen';

/** Rings a check up on the demo register's page, and gives its printed receipt. */
export async function printOnRegister(
  register: Page,
  number: string,
  total: string,
  act = 'Ring up and close',
) {
  await register.getByLabel('Check number').fill(number);
  await register.getByLabel('Total, with tax').fill(total);
  await button(register, act).click();
  const receipt = register.getByAltText(`The receipt for check ${number}`);
  const answer = await register.request.get(
    await receipt.evaluate((image: HTMLImageElement) => image.src),
  );
  return answer.body();
}

/** From Home to the answer, without the camera. */
export async function typeReceipt(page: Page, number: string, total: string) {
  await button(page, 'Scan receipt').click();
  await button(page, 'Type it in').click();
  await field(page, 'Check number').fill(number);
  await field(page, 'Total').fill(total);
  await page.getByRole('radio', { name: 'Today' }).click();
  await button(page, 'Submit').click();
}
