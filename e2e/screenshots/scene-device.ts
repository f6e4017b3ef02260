import type { BrowserContext, Locator, Page } from '@playwright/test';

import { DEFAULT_DEVICE_NAME } from '../../dev/storage-keys';
import { createDeviceEntries, launchApp } from '../support/app-page';
import type { SceneDevice } from './scene';

/** Longer than the app's longest transition. */
const ANIMATION_DURATION_MS = 500;
const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'switch', 'checkbox', 'menuitem'] as const;

function findControl(page: Page, name: string | RegExp): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce(
    (locator, next) => locator.or(next),
  );
}

/** Sheets and pushed screens follow what they cover in the document, so the last match is on top. */
async function press(page: Page, name: string | RegExp): Promise<void> {
  const control = findControl(page, name);
  const text = page.getByText(name, { exact: true }).filter({ visible: true });
  await control.or(text).first().waitFor();
  await ((await control.count()) > 0 ? control : text).last().click();
}

export async function launchSceneDevice(
  context: BrowserContext,
  getShotPath: (shotName?: string) => string,
  deviceName = DEFAULT_DEVICE_NAME,
): Promise<SceneDevice> {
  const page = await context.newPage();
  await launchApp(page, deviceName);
  const dispatch: SceneDevice['dispatch'] = (action) =>
    page.evaluate((value) => void window.devSession!.getRuntime().store.dispatch(value), action);

  return {
    page,
    async takeShot(shotName) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.waitForFunction(() => [...document.images].every((image) => image.complete));
      await page.screenshot({ path: getShotPath(shotName) });
    },
    press: (name) => press(page, name),
    fill: (name, text) =>
      page
        .getByLabel(name, { exact: true })
        .or(page.getByPlaceholder(name, { exact: true }))
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setChoice: (label, value) =>
      page.evaluate((choice) => window.devSession!.setChoice(choice.label, choice.value), {
        label,
        value,
      }),
    runAction: (label) => page.evaluate((name) => window.devSession!.runAction(name), label),
    addItems: (items) => page.evaluate((samples) => window.devSession!.addItems(samples), items),
    runSql: (sql) =>
      page.evaluate(
        (statement) => window.devSession!.getRuntime().dependencies.library.database.run(statement),
        sql,
      ),
    refreshLibrary: () => dispatch({ type: 'lifecycle/libraryChanged' }),
    dispatch,
    waitForIdleQueue: () =>
      page.evaluate(() => window.devSession!.getRuntime().dependencies.jobQueue.waitUntilIdle()),
    relaunch: () => launchApp(page, deviceName),
    async openDevice(otherDeviceName) {
      const entries = createDeviceEntries({ settings: { onboarded: true } }, otherDeviceName);
      await page.evaluate((values) => {
        for (const { name, value } of values) localStorage.setItem(name, value);
      }, entries);
      return launchSceneDevice(context, getShotPath, otherDeviceName);
    },
  };
}
