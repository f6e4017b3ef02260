import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { CAMERA_PAGE_PATH } from '../fixtures/camera-page';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH`);
  return executablePath;
}

/** A context that is not granted a permission is denied it. The camera shows `CAMERA_PAGE`. */
export function createLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // Without a graphics card, emulating one costs more than drawing in software.
      '--disable-gpu',
      '--deny-permission-prompts',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_PAGE_PATH}`,
    ],
  };
}
