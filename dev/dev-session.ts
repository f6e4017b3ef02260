import type { AppRuntime } from '@/store/create-store';

import type { DevChoice, DevControl } from './dev-control';
import type { ControlGroup, DevEnvironment } from './dev-environment';
import { createLibraryControls } from './samples/create-library-controls';
import type { SampleItem } from './samples/sample-item';
import { writeSampleItems } from './samples/write-sample-items';
import { CHOICES_KEY } from './storage-keys';
import { createQuotaControls } from './store/create-quota-controls';

declare global {
  interface Window {
    /** Lets the desktop panel, screenshot scenes and end-to-end tests reach the running app. */
    devSession?: DevSession;
  }
}

/** One launch of the dev entry. It runs controls by label and stores the values of switches. */
export class DevSession {
  readonly controlGroups: ControlGroup[];
  private runtime: AppRuntime | null = null;
  private storedChoices: Record<string, string> = {};

  private constructor(readonly environment: DevEnvironment) {
    const libraryControls = createLibraryControls((items) => this.addItems(items));
    const quotaControls = createQuotaControls(() => this.getRuntime().store);
    this.controlGroups = [libraryControls, ...environment.controlGroups, quotaControls];
  }

  static async create(environment: DevEnvironment): Promise<DevSession> {
    const session = new DevSession(environment);
    const json = await environment.services.keyValueStore.getItem(CHOICES_KEY);
    session.storedChoices = JSON.parse(json ?? '{}');
    for (const choice of session.listControls().filter(isChoice)) {
      const value = session.storedChoices[choice.label];
      if (value !== undefined && choice.options.includes(value)) choice.setValue(value);
    }
    return session;
  }

  setRuntime = (runtime: AppRuntime): void => {
    this.runtime = runtime;
  };

  getRuntime(): AppRuntime {
    if (!this.runtime) throw new Error('The library is not open');
    return this.runtime;
  }

  /** Throws unless `label` names a switch that has the option `value`. */
  findChoice(label: string, value: string): DevChoice {
    const control = this.findControl(label);
    if (!isChoice(control)) throw new Error(`"${label}" is an action, not a switch`);
    if (control.options.includes(value)) return control;
    throw new Error(`"${label}" has no option "${value}". Options: ${control.options.join(', ')}`);
  }

  async setChoice(label: string, value: string): Promise<void> {
    this.findChoice(label, value).setValue(value);
    this.storedChoices[label] = value;
    const { keyValueStore } = this.environment.services;
    await keyValueStore.setItem(CHOICES_KEY, JSON.stringify(this.storedChoices));
  }

  async runAction(label: string): Promise<void> {
    const control = this.findControl(label);
    if (isChoice(control)) throw new Error(`"${label}" is a switch, not an action`);
    await control.run();
  }

  async addItems(items: readonly SampleItem[]): Promise<void> {
    await writeSampleItems(this.getRuntime(), items);
  }

  private listControls(): DevControl[] {
    return this.controlGroups.flatMap((group) => group.controls);
  }

  private findControl(label: string): DevControl {
    const controls = this.listControls();
    const matches = controls.filter((control) => control.label === label);
    if (matches.length === 1 && matches[0]) return matches[0];
    const labels = controls.map((control) => control.label).join(', ');
    throw new Error(`${matches.length} controls have the label "${label}". Labels: ${labels}`);
  }
}

export function isChoice(control: DevControl): control is DevChoice {
  return 'options' in control;
}
