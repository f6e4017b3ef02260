import type { AppSwitcherCover } from '@/services/app-switcher-cover';

export class FakeAppSwitcherCover implements AppSwitcherCover {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
