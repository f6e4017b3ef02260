import { formatLocalDate } from '@/lib/quota/quota';

import type { Scene, SceneDevice } from '../scene';

const TODAY = formatLocalDate(Date.now());
const USED_QUOTA = { quota: { date: TODAY, used: 5, bonus: 0 } };
const BANNER_LABEL = 'Ad: Ask without limits with Premium';

const UNAVAILABLE_REASONS = [
  'deviceNotSupported',
  'osTooOld',
  'languageNotSupported',
  'disabledInSystemSettings',
  'modelDownloading',
];

async function openSettingsPage(device: SceneDevice, title: string): Promise<void> {
  await device.press('Settings');
  await device.press(new RegExp(`^${title}`));
}

async function openLimitSheet(device: SceneDevice): Promise<void> {
  await device.fill('Ask about anything you saved', 'When is the fire drill?');
  await device.press('Send question');
  await device.waitForText("You've used today's questions");
}

export const scenes: Scene[] = [
  {
    name: 'onboarding',
    isMain: true,
    settings: { onboarded: false },
    async run(device) {
      await device.takeShot('privacy');
      await device.press('Continue');
      await device.takeShot('profile');
      await device.press('Skip');
      await device.takeShot('ai-available');
      await device.setChoice('AI availability', 'languageNotSupported');
      await device.takeShot('ai-unsupported');
    },
  },
  {
    name: 'lock',
    isMain: true,
    settings: { lockEnabled: true },
    choices: { 'Unlock prompt': 'cancelled' },
    async run(device) {
      await device.takeShot();
      await device.setChoice('Unlock prompt', 'lockedOut');
      await device.press('Retry');
      await device.takeShot('locked-out');
      await device.setChoice('Unlock prompt', 'succeeded');
      await device.press('Retry');
      await device.runAction('Show app switcher');
      await device.takeShot('app-switcher');
      await device.setChoice('Screen lock', 'none');
      await device.runAction('Background for 61 s');
      await device.waitForText('App lock is now off');
      await device.takeShot('no-passcode');
    },
  },
  {
    name: 'settings',
    isMain: true,
    async run(device) {
      await device.press('Settings');
      await device.press('App lock');
      await device.takeShot();
      await device.press(/^Appearance/);
      await device.takeShot('appearance');
      await device.press('System');
      await device.press('App lock');
      await device.setChoice('Screen lock', 'passcode only');
      await device.runAction('Background for 5 s');
      await device.takeShot('no-biometrics');
      await device.press('Privacy policy');
      await device.takeShot('privacy');
      await device.press('Back');
      await device.press('Terms of use');
      await device.takeShot('terms');
    },
  },
  {
    name: 'work-profile',
    isMain: true,
    async run(device) {
      await openSettingsPage(device, 'Work profile');
      await device.takeShot('empty');
      await device.fill('Organisation', 'Regional distribution centre');
      await device.fill('Department', 'Purchasing');
      await device.fill('Role', 'Team lead');
      await device.fill('Duties', 'Supplier contracts, tenders and the travel budget.');
      await device.takeShot();
      await device.fill('Duties', 'Supplier contracts, tenders and the travel budget. '.repeat(21));
      await device.takeShot('too-long');
      await device.press('Back');
      await device.takeShot('discard');
      await device.press('Keep editing');
      await device.fill('Duties', '仕入先との契約、入札、出張予算の管理。');
      await device.fill('Department', '東日本物流センター購買管理部'.repeat(6));
      await device.press('Save');
      await device.takeShot('saved-japanese');
    },
  },
  {
    name: 'settings-load-error',
    async run(device) {
      await device.runSql('DROP TABLE work_profile');
      await openSettingsPage(device, 'Work profile');
      await device.waitForText("This didn't load");
      await device.takeShot('work-profile');
      await device.press('Back');
      await device.press(/^Export everything/);
      await device.waitForText("This didn't load");
      await device.takeShot('export');
    },
  },
  {
    name: 'ai-status',
    async run(device) {
      await openSettingsPage(device, 'On-device AI');
      await device.takeShot('available');
      for (const reason of UNAVAILABLE_REASONS) {
        await device.setChoice('AI availability', reason);
        await device.takeShot(reason);
      }
      await device.setChoice('AI availability', 'modelDownloadable');
      await device.takeShot('modelDownloadable');
      await device.setChoice('Model download', 'fails');
      await device.press('Download model');
      await device.waitForText("The download didn't finish");
      await device.takeShot('download-failed');
    },
  },
  {
    name: 'subscription',
    isMain: true,
    async run(device) {
      await openSettingsPage(device, 'Subscription');
      await device.takeShot('free');
      await device.press('Restore purchases');
      await device.takeShot('nothing-to-restore');
      await device.runAction('Subscribe on another device');
      await device.press('Restore purchases');
      await device.takeShot('premium');
    },
  },
  {
    name: 'delete-data',
    isMain: true,
    async run(device) {
      await openSettingsPage(device, 'Delete all data');
      await device.takeShot();
      await device.fill('Type “DELETE” to confirm', 'DELETE');
      await device.takeShot('confirmed');
      await device.press('Delete everything');
      await device.waitForText('What you save stays on this phone');
    },
  },
  {
    name: 'paywall',
    isMain: true,
    async run(device) {
      await device.press(BANNER_LABEL);
      await device.takeShot();
      await device.press('Restore purchases');
      await device.takeShot('nothing-to-restore');
      await device.setChoice('Billing', 'refuse');
      await device.press('Buy Premium');
      await device.takeShot('refused');
      await device.setChoice('Billing', 'pending');
      await device.press('Buy Premium');
      await device.takeShot('pending');
      await device.runAction('Approve pending purchase');
      await device.takeShot('success');
    },
  },
  {
    name: 'paywall-store',
    choices: { Billing: 'time out' },
    async run(device) {
      await device.press(BANNER_LABEL);
      await device.takeShot('loading');
      await device.waitForText("The store can't be reached");
      await device.takeShot('unreachable');
    },
  },
  {
    name: 'limit-sheet',
    isMain: true,
    storedValues: USED_QUOTA,
    choices: { 'Rewarded ad': 'fail to load' },
    async run(device) {
      await openLimitSheet(device);
      await device.takeShot();
      await device.press('Watch ad for +3');
      await device.takeShot('ad-failed');
    },
  },
  {
    name: 'limit-sheet-no-ads',
    storedValues: { quota: { date: TODAY, used: 14, bonus: 9 } },
    async run(device) {
      await openLimitSheet(device);
      await device.takeShot();
    },
  },
  {
    name: 'house-ad',
    isMain: true,
    storedValues: USED_QUOTA,
    choices: { 'Rewarded ad': 'show house ad' },
    async run(device) {
      await openLimitSheet(device);
      await device.press('Watch ad for +3');
      await device.takeShot();
      await device.press('Close ad');
      await device.takeShot('closed-early');
      await device.press('Watch ad for +3');
      await device.waitForText("You've earned 3 more questions.");
      await device.takeShot('complete');
      await device.press('Collect +3');
      await device.takeShot('rewarded');
    },
  },
];
