import { createTestServices } from '../../../test/create-test-services';
import { launchRuntime } from '../../../test/launch-runtime';
import { setUpCloudCopy } from '../../../test/sync-device';
import { enableSync } from './sync-thunks';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('while the provider has yet to upload', () => {
  async function syncWithPendingUpload() {
    const services = createTestServices();
    await setUpCloudCopy(services);
    services.cloudStorage.condition = 'uploading';
    const runtime = await launchRuntime(services);
    await runtime.store.dispatch(enableSync());
    await jest.advanceTimersByTimeAsync(0);
    return runtime;
  }

  it('records no time of a last sync', async () => {
    const { store } = await syncWithPendingUpload();

    expect(store.getState()).toMatchObject({
      sync: { report: { isUploading: true } },
      settings: { lastSyncAt: null },
    });
  });

  it('checks again without a request', async () => {
    const { services, store } = await syncWithPendingUpload();

    services.cloudStorage.condition = 'online';
    await jest.advanceTimersByTimeAsync(5_000);

    expect(store.getState().settings.lastSyncAt).toBe(Date.now());
  });
});
