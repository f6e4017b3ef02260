import { expect, type Page } from '@playwright/test';

import { CAMERA_PAGE } from './fixtures/camera-page';
import { launchApp } from './support/app-page';
import { test } from './support/app-test';
import { getButton, getPageImageWidth, getVisibleText } from './support/locators';

const TITLE = CAMERA_PAGE.heading;
const QUESTION = 'When does the garage gate close?';
const ANSWER = 'The garage gate closes at 21:00 on weekdays.';

async function expectOrganisedItem(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(getButton(page, 'Policies, chosen by AI')).toBeVisible();
  await expect(getButton(page, '#parking, chosen by AI')).toBeVisible();
  const summaryCard = page.getByRole('heading', { name: 'Summary' }).locator('../..');
  await expect(summaryCard).toContainText('Visitor parking is on level two of the east garage.');
}

async function searchForItem(page: Page, mode: string, query: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await getVisibleText(page, mode).click();
  await page.getByLabel('Search your items').fill(query);
  await expect(getVisibleText(page, '1 match')).toBeVisible();
  await expect(getButton(page, new RegExp(TITLE))).toBeVisible();
}

test('a scanned page is organised, found, cited and kept after a reload', async ({ page }) => {
  const citation = getButton(page, new RegExp(`^Source 1: ${TITLE}`));
  await launchApp(page);

  await test.step('the text of the page is in the editor', async () => {
    await getButton(page, 'Scan').click();
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Done · 1').click();
    const bodyField = page.getByRole('textbox', { name: 'Text', exact: true });
    await expect(bodyField).toHaveValue(/The garage gate closes at 21:00 on\sweekdays/);
  });

  await test.step('Save brings a summary, a category and tags', async () => {
    await getButton(page, 'Save').click();
    await expectOrganisedItem(page);
    await getButton(page, 'Back').click();
  });

  await test.step('Search finds it by meaning', () =>
    searchForItem(page, 'Meaning', 'where guests can leave their cars'));

  await test.step('Ask cites it, and the citation opens it', async () => {
    await page.getByRole('tab', { name: 'Ask' }).click();
    await page.getByRole('textbox', { name: 'Ask a question' }).fill(QUESTION);
    await getButton(page, 'Send question').click();
    await expect(getVisibleText(page, ANSWER)).toBeVisible();
    await citation.click();
    await expectOrganisedItem(page);
  });

  await launchApp(page);

  await test.step('Search finds it by keyword after the reload', () =>
    searchForItem(page, 'Keyword', 'dashb'));

  await test.step('the answer, the item and its image are there after the reload', async () => {
    await page.getByRole('tab', { name: 'Ask' }).click();
    await citation.click();
    await expectOrganisedItem(page);
    await expect.poll(() => getPageImageWidth(page, 1)).toBeGreaterThan(0);
  });
});
