import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo, runInTemporaryDirectory } from './run-tools';

const PLATFORMS = ['ios', 'android'];

/** Source maps name modules by their path from the project root. */
const ENTRY_SERVICES_PATH = '/src/platform/create-device-services.ts';
const DEVELOPMENT_PATH = /^\/(dev|test|e2e|bench|scripts)\/|^\/(src|modules)\/.*\.test\.tsx?$/;

function readModulePaths(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const modulePaths = readModulePaths(outputDirectory, platform);
  // Without this, a change of the path format would make the next assertion pass for any bundle.
  assert.ok(
    modulePaths.includes(ENTRY_SERVICES_PATH),
    `The ${platform} source map does not list ${ENTRY_SERVICES_PATH}`,
  );
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_PATH.test(modulePath));
  assert.deepEqual(
    developmentPaths,
    [],
    `The ${platform} bundle contains ${developmentPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from development code`);
}

void runInTemporaryDirectory((outputDirectory) => {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    '--source-maps',
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
});
