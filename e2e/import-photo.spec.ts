import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { CAMERA_PAGE_PATH } from './fixtures/camera-page';
import { launchApp } from './support/app-page';
import { test } from './support/app-test';

test('a photo is imported and read when there is no camera', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => window.devSession!.setChoice('Camera', 'missing'));
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('No camera is available')).toBeVisible();

  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import from photos' }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer: readFileSync(CAMERA_PAGE_PATH),
  });
  await page.getByRole('button', { name: 'Done · 1' }).click();

  await expect(page.getByRole('textbox', { name: 'Text', exact: true })).toHaveValue(
    /The garage gate closes at 21:00 on\sweekdays/,
  );
});
