import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { createLaunchOptions } from '../support/chromium';
import { startDevServer } from '../support/dev-server';
import { captureScene, VARIANTS, type VariantName } from './capture-scene';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];
const MAX_PROBLEM_LENGTH = 900;
const USAGE = `Usage: npm run capture:screenshots -- <output directory> [name filter] [--variant ${VARIANT_NAMES.join('|')}]...`;

/** Returns the scenes whose `<file name>/<scene name>` matches `filter`. */
async function loadScenes(filter: RegExp): Promise<Scene[]> {
  const matchingScenes: Scene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const { scenes }: { scenes: Scene[] } = await import(path.join(SCENE_DIRECTORY, fileName));
    const prefix = path.parse(fileName).name;
    matchingScenes.push(...scenes.filter((scene) => filter.test(`${prefix}/${scene.name}`)));
  }
  return matchingScenes;
}

function listDefaultVariants(scene: Scene): VariantName[] {
  return scene.isMain ? VARIANT_NAMES : ['light', 'dark'];
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const [outputDirectory, filter = ''] = positionals;
  const variantNames = values.variant as VariantName[] | undefined;
  if (!outputDirectory || variantNames?.some((name) => !(name in VARIANTS))) throw new Error(USAGE);
  const scenes = await loadScenes(new RegExp(filter));
  if (scenes.length === 0) throw new Error(`No scene matches the name filter "${filter}"`);

  mkdirSync(outputDirectory, { recursive: true });
  const stopDevServer = await startDevServer();
  const browser = await chromium.launch(createLaunchOptions());
  const failures: string[] = [];
  for (const scene of scenes) {
    for (const variantName of variantNames ?? listDefaultVariants(scene)) {
      const startTime = Date.now();
      const problems = await captureScene(browser, scene, variantName, outputDirectory);
      const label = `${scene.name} (${variantName})`;
      const durationSec = ((Date.now() - startTime) / 1_000).toFixed(1);
      console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${label} ${durationSec} s`);
      failures.push(...problems.map((text) => `${label}: ${text.slice(0, MAX_PROBLEM_LENGTH)}`));
    }
  }
  await browser.close();
  stopDevServer();
  if (failures.length > 0) throw new Error(`\nFailures:\n\n${failures.join('\n\n')}`);
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
