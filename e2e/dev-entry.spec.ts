import { expect } from '@playwright/test';

import { launchApp } from './support/app-page';
import { test } from './support/app-test';
import { DEV_SERVER_URL } from './support/dev-server';

const SAMPLE_TITLE = 'Budget review follow-ups';

test('a second tab of the same device says how to continue', async ({ context, page }) => {
  await launchApp(page);

  const secondPage = await context.newPage();
  await launchApp(secondPage);

  await expect(secondPage.getByRole('alert')).toContainText('is open in another tab');
});

test('a switch in the desktop panel holds after a relaunch, until the reset', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(DEV_SERVER_URL);
  const app = page.frameLocator('iframe');
  await expect(app.getByText('Nothing saved yet')).toBeVisible();
  await page.getByRole('button', { name: 'Load the sample library' }).click();
  await expect(app.getByText(SAMPLE_TITLE)).toBeVisible();

  await page.getByRole('radio', { name: 'fails to open' }).click();
  await page.getByRole('button', { name: 'Relaunch' }).click();
  await expect(app.getByText("Sheaf can't open your library")).toBeVisible();

  await page.getByRole('button', { name: 'Reset this device' }).click();
  await expect(app.getByRole('button', { name: 'Continue' })).toBeVisible();
});

test('overlapping background simulations leave the clock at the real time', async ({ page }) => {
  await launchApp(page);

  const clockOffsetMs = await page.evaluate(async () => {
    const session = window.devSession!;
    await Promise.all([
      session.runAction('Background for 61 s'),
      session.runAction('Background for 61 s'),
    ]);
    return new Date().getTime() - Date.now();
  });

  expect(clockOffsetMs).toBeLessThan(1_000);
});
