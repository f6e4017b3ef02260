import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { DEFAULT_DEVICE_NAME, getDeviceStorageKey } from '../../dev/storage-keys';
import { DEV_SERVER_URL } from './dev-server';

/** Includes the first build of the bundle, with an empty Metro cache. */
const LAUNCH_TIMEOUT_MS = 240_000;

/** react-native-modalize and React Navigation cause these react-native-web notices. */
const LIBRARY_WARNINGS = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  'Animated: `useNativeDriver` is not supported',
];

export interface StorageEntry {
  name: string;
  value: string;
}

/** Returns the localStorage entries that give a device's `KeyValueStore` these JSON values. */
export function createDeviceEntries(
  values: Record<string, unknown>,
  deviceName = DEFAULT_DEVICE_NAME,
): StorageEntry[] {
  return Object.entries(values).map(([key, value]) => ({
    name: getDeviceStorageKey(deviceName, key),
    value: JSON.stringify(value),
  }));
}

export function createStorageState(entries: StorageEntry[]): BrowserContextOptions['storageState'] {
  return { cookies: [], origins: [{ origin: DEV_SERVER_URL, localStorage: entries }] };
}

/** Answers Metro's sockets in place of the server, so that a saved file does not reload a page. */
export async function disableFastRefresh(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(
    (url) => url.host === new URL(DEV_SERVER_URL).host,
    () => undefined,
  );
}

/** Returns a list that grows with each uncaught error, console error and console warning. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !LIBRARY_WARNINGS.some((warning) => message.text().startsWith(warning))) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  return problems;
}

/** Loads the app as `deviceName` and waits for its first screen. A second call is a relaunch. */
export async function launchApp(page: Page, deviceName = DEFAULT_DEVICE_NAME): Promise<void> {
  const failure = new Promise<never>((_resolve, reject) => {
    page.once('pageerror', reject);
    page.on('response', async (response) => {
      if (response.status() !== 500) return;
      reject(new Error(`The bundle failed to build: ${await response.text().catch(String)}`));
    });
  });
  async function loadFirstScreen(): Promise<void> {
    const options = { timeout: LAUNCH_TIMEOUT_MS };
    await page.goto(`${DEV_SERVER_URL}/?device=${deviceName}&panel=off`, options);
    await page
      .locator('#root')
      .getByText(/\S/)
      .first()
      .waitFor({ ...options, state: 'attached' });
  }
  await Promise.race([loadFirstScreen(), failure]);
}
