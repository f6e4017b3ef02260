import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns the width in pixels of an item's page image, which is 0 unless the file has decoded. */
export function getPageImageWidth(page: Page, pageNumber: number): Promise<number> {
  return getButton(page, `Open page ${pageNumber}`)
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}
