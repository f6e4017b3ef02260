import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app';
import { openLibrary } from '@/lib/library';
import { formatLocalDate, type Quota } from '@/lib/quota/quota';
import type { LifecycleState } from '@/services/app-lifecycle';
import type { AppRuntime } from '@/store/create-store';
import type { Settings } from '@/store/settings-slice';

import { advanceTime, waitForScreen } from './advance-time';
import { createTestServices, type TestServices } from './create-test-services';
import { seedItem, type ItemSeed } from './seed-item';

interface RenderOptions {
  /** Pass the services of an unmounted app to launch it again. */
  services?: TestServices;
  items?: ItemSeed[];
  /** Applied over the stored settings. A first launch has `onboarded: true` unless this says otherwise. */
  settings?: Partial<Settings>;
  /** Stored as today's quota. */
  quota?: Partial<Quota>;
}

/** Launches the whole app on fakes, real SQLite and Jest's fake clock. Presses reach the newest app. */
export async function renderApp({
  services = createTestServices(),
  items = [],
  settings,
  quota,
}: RenderOptions = {}) {
  const storedSettings = JSON.parse((await services.keyValueStore.getItem('settings')) ?? '{}');
  const launchSettings = { onboarded: true, ...storedSettings, ...settings };
  await services.keyValueStore.setItem('settings', JSON.stringify(launchSettings));
  if (quota) {
    const launchQuota = { date: formatLocalDate(Date.now()), ...quota };
    await services.keyValueStore.setItem('quota', JSON.stringify(launchQuota));
  }

  const itemIds: string[] = [];
  for (const item of items) itemIds.push(await seedItem(await openLibrary(services), item));

  const onReady = jest.fn<void, [AppRuntime]>();
  const view = render(<App services={services} onReady={onReady} />);
  await advanceTime(0);
  await advanceTime();
  const [{ store, dependencies }] = onReady.mock.calls[0]!;

  const user = userEvent.setup({ advanceTimers: advanceTime });

  async function press(name: string | RegExp, role = 'button') {
    await user.press(screen.getByRole(role, { name }));
    await waitForScreen();
  }

  return {
    view,
    user,
    press,
    async pressInOrder(...names: (string | RegExp)[]) {
      for (const name of names) await press(name);
    },
    /** Finds the tab by its test id, because its role and name differ between the platforms. */
    async selectTab(name: string) {
      await user.press(screen.getByTestId(`tab-${name}`));
      await waitForScreen();
    },
    /** Replaces the text of the input that has `label`. */
    async fill(label: string, text: string) {
      await user.paste(screen.getByLabelText(label), text);
      await waitForScreen();
    },
    services,
    store,
    library: dependencies.library,
    itemIds,
    async waitForIdleQueue() {
      await act(() => dependencies.jobQueue.waitUntilIdle());
      await advanceTime();
    },
    async changeLifecycle(state: LifecycleState) {
      await act(async () => services.appLifecycle.emitState(state));
      await advanceTime(0);
    },
  };
}
