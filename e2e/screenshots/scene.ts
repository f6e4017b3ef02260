import type { Page } from '@playwright/test';

import type { Settings } from '@/store/settings-slice';

import type { SampleItem } from '../../dev/samples/sample-item';

/** A running app. */
export interface SceneDevice {
  page: Page;
  /** Saves `<scene name>-<shotName>.<variant>.png` once animations have ended and images have loaded. */
  takeShot(shotName?: string): Promise<void>;
  /** Presses the visible control whose accessible name, or else whose text, matches `name`. */
  press(name: string | RegExp): Promise<void>;
  /** Fills the visible text input whose label or placeholder matches `name`. */
  fill(name: string | RegExp, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Sets a switch of the dev panel. */
  setChoice(label: string, value: string): Promise<void>;
  /** Runs an action of the dev panel to its end. */
  runAction(label: string): Promise<void>;
  addItems(items: SampleItem[]): Promise<void>;
  /** Runs one statement on the app's database. */
  runSql(sql: string): Promise<void>;
  /** Makes the screens read the library again, after a change that bypassed the store. */
  refreshLibrary(): Promise<void>;
  /** Dispatches a plain Redux action. */
  dispatch(action: { type: string; payload?: unknown }): Promise<void>;
  /** Waits until the queued organising and embedding jobs have run. */
  waitForIdleQueue(): Promise<void>;
  relaunch(): Promise<void>;
  /** Launches a second, onboarded device that shares the cloud with this one. */
  openDevice(deviceName: string): Promise<SceneDevice>;
}

/** Each scene starts on a new device, in each variant. */
export interface Scene {
  name: string;
  /** Also captures the scene at 320 x 568. */
  isMain?: boolean;
  /** Stored before launch, over `{ onboarded: true }`. */
  settings?: Partial<Settings>;
  /** Other `KeyValueStore` values, stored as JSON before launch. */
  storedValues?: Record<string, unknown>;
  /** Dev panel switches by label, set before launch. */
  choices?: Record<string, string>;
  hasSampleLibrary?: boolean;
  /** Defaults to camera and microphone. The browser denies any other. */
  permissions?: string[];
  /** Console output that matches it does not fail the scene. */
  expectedConsoleOutput?: RegExp;
  /** Defaults to one shot of the first screen. */
  run?(device: SceneDevice): Promise<void>;
}
