import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { Browser } from '@playwright/test';

import { CHOICES_KEY, VECTOR_CACHE_KEY } from '../../dev/storage-keys';
import {
  collectConsoleProblems,
  createDeviceEntries,
  createStorageState,
  disableFastRefresh,
  type StorageEntry,
} from '../support/app-page';
import type { Scene, SceneDevice } from './scene';
import { launchSceneDevice } from './scene-device';

export const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  'light-320': { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  'dark-320': { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
} as const;

export type VariantName = keyof typeof VARIANTS;

const ACTION_TIMEOUT_MS = 45_000;
const SCENE_TIMEOUT_MS = 480_000;
/** Carries the sample library's vectors between scenes, which then need not load the embedder. */
const VECTOR_CACHE_PATH = path.join(__dirname, '../../node_modules/.cache/sample-vectors.json');

function createSceneEntries({ settings, storedValues, choices = {} }: Scene): StorageEntry[] {
  const vectorsJson = existsSync(VECTOR_CACHE_PATH) ? readFileSync(VECTOR_CACHE_PATH, 'utf8') : '';
  return [
    { name: VECTOR_CACHE_KEY, value: vectorsJson || '{}' },
    ...createDeviceEntries({
      ...storedValues,
      settings: { onboarded: true, ...settings },
      [CHOICES_KEY]: choices,
    }),
  ];
}

async function loadSampleLibrary(device: SceneDevice): Promise<void> {
  const readVectorsJson = () =>
    device.page.evaluate((key) => localStorage.getItem(key) ?? '', VECTOR_CACHE_KEY);
  const previousJson = await readVectorsJson();
  await device.runAction('Load the sample library');
  await device.waitForIdleQueue();
  const json = await readVectorsJson();
  if (json === previousJson) return;
  mkdirSync(path.dirname(VECTOR_CACHE_PATH), { recursive: true });
  writeFileSync(VECTOR_CACHE_PATH, json);
}

async function runScene(scene: Scene, device: SceneDevice): Promise<void> {
  // The app ignores a stored switch that it does not know, and a scene must not.
  await device.page.evaluate(
    (choices) => choices.forEach(([label, value]) => window.devSession!.findChoice(label, value)),
    Object.entries(scene.choices ?? {}),
  );
  if (scene.hasSampleLibrary) await loadSampleLibrary(device);
  await (scene.run ? scene.run(device) : device.takeShot());
}

/** `page.evaluate` has no timeout of its own. */
async function rejectAfterTimeout(): Promise<never> {
  await delay(SCENE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The scene did not end within ${SCENE_TIMEOUT_MS} ms`);
}

/** Returns the scene's problems. A scene that throws leaves a shot named `failure`. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  variantName: VariantName,
  outputDirectory: string,
): Promise<string[]> {
  function getShotPath(shotName?: string): string {
    const name = shotName ? `${scene.name}-${shotName}` : scene.name;
    return path.join(outputDirectory, `${name}.${variantName}.png`);
  }

  const context = await browser.newContext({
    ...VARIANTS[variantName],
    deviceScaleFactor: 2,
    locale: 'en-GB',
    permissions: scene.permissions ?? ['camera', 'microphone'],
    storageState: createStorageState(createSceneEntries(scene)),
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleProblems = collectConsoleProblems(context);
  const problems: string[] = [];
  rmSync(getShotPath('failure'), { force: true });
  try {
    await disableFastRefresh(context);
    const device = await launchSceneDevice(context, getShotPath);
    await Promise.race([runScene(scene, device), rejectAfterTimeout()]);
  } catch (error) {
    problems.push(String(error));
    await context
      .pages()
      .at(-1)
      ?.screenshot({ path: getShotPath('failure') })
      .catch(() => undefined);
  }
  problems.push(...consoleProblems.filter((text) => !scene.expectedConsoleOutput?.test(text)));
  await context.close();
  return [...new Set(problems)];
}
