import { expect, type Page } from '@playwright/test';

import { SAMPLE_PAGE_SIZE } from '../dev/samples/sample-pages';
import { launchApp } from './support/app-page';
import { test } from './support/app-test';
import { getButton, getPageImageWidth, getVisibleText } from './support/locators';

const TITLE = 'Expense policy';

/** Returns the path of the downloaded ZIP file. */
async function exportLibrary(page: Page): Promise<string> {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Export everything/).click();
  await getButton(page, 'Create export').click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save to a folder').click();
  return (await downloadPromise).path();
}

async function restoreLibrary(page: Page, archivePath: string): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Restore from export/).click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooserPromise).setFiles(archivePath);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Go to Home').click();
}

test('an export brings a scan and its images to a second device', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await page.evaluate(
    (title) =>
      window.devSession!.addItems([{ title, pageNames: ['expense-policy-1', 'expense-policy-2'] }]),
    TITLE,
  );
  const archivePath = await exportLibrary(page);

  await launchApp(page, 'b');
  await restoreLibrary(page, archivePath);

  await getButton(page, new RegExp(`^${TITLE}`)).click();
  await expect(getVisibleText(page, /^Expense policy, revised.*Book flights/s)).toBeVisible();
  await expect.poll(() => getPageImageWidth(page, 2)).toBe(SAMPLE_PAGE_SIZE.width);
});
