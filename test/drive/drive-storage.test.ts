import { joinCloudCopy } from '@/lib/sync/cloud-copy';
import { SyncEngine } from '@/lib/sync/sync-engine';
import { DriveStorage } from '@/platform/sync/drive-storage';
import { CodedError } from '@/services/coded-error';

import { createTestLibrary } from '../create-test-library';
import { createSyncServices } from '../fakes/sync-fakes';
import { seedItem } from '../seed-item';
import { readSyncedContent, runSilentSync, setUpCloudCopy } from '../sync-device';
import { createErrorResponse, MockDriveServer } from './mock-drive-server';

const BYTES = Uint8Array.from({ length: 258 }, (_value, index) =>
  index < 256 ? index : [13, 10][index - 256]!,
);

let server: MockDriveServer;
let baseUrl: string;

/** As Play services does, `authorize` returns a cached token until it is cleared. */
function createDrive() {
  let tokenNumber = 1;
  const authorize = jest.fn(async (_isInteractive: boolean) => `token-${tokenNumber}`);
  const clearToken = jest.fn(async (_token: string) => void (tokenNumber += 1));
  const drive = new DriveStorage({ baseUrl, authorize, clearToken, retryDelaysMs: [1, 1] });
  return { drive, authorize, clearToken };
}

beforeEach(async () => {
  server = new MockDriveServer();
  baseUrl = await server.start();
});

afterEach(() => server.stop());

describe('DriveStorage', () => {
  it('stores every byte value, for another device to read', async () => {
    await createDrive().drive.writeObject('object', BYTES);

    expect(await createDrive().drive.readObject('object')).toEqual(BYTES);
  });

  it('lists every page', async () => {
    const names = Array.from({ length: 8 }, (_value, index) => `object-${index}`);
    for (const name of names) server.addFile(name, BYTES);

    expect(await createDrive().drive.listObjects()).toEqual(names);
  });

  it('returns null for an object that does not exist', async () => {
    expect(await createDrive().drive.readObject('object')).toBeNull();
  });

  it('accepts the deletion of an object that another device has deleted', async () => {
    const { drive } = createDrive();
    await drive.writeObject('object', BYTES);
    server.files = [];

    await expect(drive.deleteObject('object')).resolves.toBeUndefined();
  });

  it('has no pending upload after a write', async () => {
    const { drive } = createDrive();

    await drive.writeObject('object', BYTES);

    expect(await drive.hasPendingUploads()).toBe(false);
  });

  it('syncs a library between two devices', async () => {
    const [first, second] = [await createTestLibrary(), await createTestLibrary()];
    const firstServices = { ...createSyncServices(), cloudStorage: createDrive().drive };
    const secondServices = { ...createSyncServices(), cloudStorage: createDrive().drive };
    await seedItem(first, { pageTexts: ['One', 'Two'], tagNames: ['q3'] });
    await joinCloudCopy(secondServices, await setUpCloudCopy(firstServices));

    await runSilentSync(new SyncEngine(first, firstServices));
    await runSilentSync(new SyncEngine(second, secondServices));

    expect(await readSyncedContent(second)).toEqual(await readSyncedContent(first));
  });
});

describe('two files with one name', () => {
  beforeEach(() => {
    server.addFile('object', BYTES);
    server.addFile('object', BYTES);
  });

  it('are listed once', async () => {
    expect(await createDrive().drive.listObjects()).toEqual(['object']);
  });

  it('are read from the one that still exists', async () => {
    const { drive } = createDrive();
    await drive.listObjects();
    server.files.shift();

    expect(await drive.readObject('object')).toEqual(BYTES);
  });

  it('are both deleted', async () => {
    await createDrive().drive.deleteObject('object');

    expect(server.files).toEqual([]);
  });
});

describe('authorisation', () => {
  it('shows the account screen only to sign in', async () => {
    const { drive, authorize } = createDrive();

    await drive.listObjects();
    await drive.signIn();

    expect(authorize.mock.calls).toEqual([[false], [true]]);
  });

  it('replaces an expired token', async () => {
    const { drive, clearToken } = createDrive();
    server.validToken = 'token-2';

    await drive.writeObject('object', BYTES);

    expect(clearToken.mock.calls).toEqual([['token-1']]);
    expect(server.files).toHaveLength(1);
  });

  it('reports offline when an expired token cannot be cleared without a network', async () => {
    const { drive, clearToken } = createDrive();
    server.validToken = 'token-2';
    clearToken.mockRejectedValue(new CodedError('networkUnavailable', 'statusCode 7'));

    await expect(drive.listObjects()).rejects.toMatchObject({ code: 'offline' });
  });

  it('reports a missing account when a new token is refused too', async () => {
    server.validToken = 'revoked';

    await expect(createDrive().drive.listObjects()).rejects.toMatchObject({
      code: 'accountMissing',
    });
    expect(server.requestCount).toBe(2);
  });

  it.each([
    ['consentRequired', 'accountMissing'],
    ['consentCancelled', 'signInCancelled'],
    ['networkUnavailable', 'offline'],
    ['authorizationFailed', 'cloudUnavailable'],
  ])('reports %s as %s', async (nativeCode, code) => {
    const { drive, authorize } = createDrive();
    authorize.mockRejectedValue(new CodedError(nativeCode, 'Native failure'));

    await expect(drive.listObjects()).rejects.toMatchObject({ code });
  });
});

describe('failures', () => {
  it.each([
    [429, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [500, 'backendError'],
    [503, 'backendError'],
  ])('retries a request after status %i (%s)', async (status, reason) => {
    server.queuedResponses.push(createErrorResponse(status, reason));

    await createDrive().drive.writeObject('object', BYTES);

    expect(server.files).toHaveLength(1);
  });

  it('rejects after the last retry', async () => {
    server.queuedResponses.push(
      ...Array(5).fill({ status: 502, body: '<html>Bad gateway</html>' }),
    );

    await expect(createDrive().drive.listObjects()).rejects.toMatchObject({
      code: 'cloudUnavailable',
    });
    expect(server.requestCount).toBe(3);
  });

  it('reports a full quota without retrying the upload', async () => {
    server.queuedResponses.push(createErrorResponse(403, 'storageQuotaExceeded'));

    await expect(createDrive().drive.writeObject('object', BYTES)).rejects.toMatchObject({
      code: 'cloudFull',
    });
    expect(server.requestCount).toBe(1);
  });

  it.each([
    ['a web page', { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
    ['status 404', createErrorResponse(404, 'notFound')],
  ])('does not read %s as an empty listing', async (_description, response) => {
    server.queuedResponses.push(response);

    await expect(createDrive().drive.listObjects()).rejects.toMatchObject({
      code: 'cloudUnavailable',
    });
  });

  it('reports a lost connection as offline', async () => {
    server.dropConnections();

    await expect(createDrive().drive.listObjects()).rejects.toMatchObject({ code: 'offline' });
  });
});
