import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { DeviceShareInbox } from './device-share-inbox';

jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const LINK = {
  shareType: 'url',
  value: 'https://example.com/agenda',
  mimeType: 'text/plain',
} as const;
const IMAGE = {
  shareType: 'image',
  value: 'file:///group/board.jpg',
  mimeType: 'image/jpeg',
} as const;
const UNRESOLVED = { contentUri: null, contentMimeType: null, originalName: null };

const mockRawPayloads = jest.mocked(getSharedPayloads);
const mockResolvedPayloads = getResolvedSharedPayloadsAsync as jest.Mock;

let inbox: DeviceShareInbox;

beforeEach(() => {
  jest.resetAllMocks();
  inbox = new DeviceShareInbox();
});

it('returns null for an empty inbox', async () => {
  mockRawPayloads.mockReturnValue([]);

  expect(await inbox.readShare()).toBeNull();
});

it('returns a link as text and never resolves it', async () => {
  mockRawPayloads.mockReturnValue([LINK, IMAGE]);

  expect(await inbox.readShare()).toMatchObject({
    texts: [LINK.value],
    files: [{ uri: IMAGE.value }],
  });
  expect(mockResolvedPayloads).not.toHaveBeenCalled();
});

it("returns the resolved copy of a Markdown file, which Android types as 'text'", async () => {
  const payload = {
    shareType: 'text',
    value: 'content://mail/7',
    mimeType: 'text/markdown',
  } as const;
  mockRawPayloads.mockReturnValue([payload]);
  mockResolvedPayloads.mockResolvedValue([
    {
      ...payload,
      contentUri: 'file:/cache/a.md',
      contentMimeType: 'text/markdown',
      originalName: 'a.md',
    },
  ]);

  expect(await inbox.readShare()).toMatchObject({
    texts: [],
    files: [{ uri: 'file:/cache/a.md', name: 'a.md', mimeType: 'text/markdown' }],
  });
});

it('treats text that looks like a file URI as text', async () => {
  const payload = { shareType: 'text', value: 'file:///notes.txt' } as const;
  mockRawPayloads.mockReturnValue([payload]);
  mockResolvedPayloads.mockResolvedValue([{ ...payload, ...UNRESOLVED }]);

  expect(await inbox.readShare()).toMatchObject({ texts: [payload.value], files: [] });
});

it('returns a share once, although it stays in the inbox', async () => {
  mockRawPayloads.mockReturnValue([LINK]);
  await inbox.readShare();

  expect(await inbox.readShare()).toBeNull();
});

it('returns the same content when it is shared again after the acknowledgement', async () => {
  mockRawPayloads.mockReturnValue([LINK]);
  (await inbox.readShare())!.acknowledge();

  expect(await inbox.readShare()).toMatchObject({ texts: [LINK.value] });
});

it('clears the inbox only on acknowledgement', async () => {
  mockRawPayloads.mockReturnValue([LINK]);
  const share = await inbox.readShare();
  expect(clearSharedPayloads).not.toHaveBeenCalled();

  share!.acknowledge();

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

it('clears the inbox when iOS returns the keys of a payload in another order', async () => {
  const { shareType, value, mimeType } = LINK;
  mockRawPayloads.mockReturnValue([{ shareType, value, mimeType }]);
  const share = await inbox.readShare();
  mockRawPayloads.mockReturnValue([{ mimeType, value, shareType }]);

  share!.acknowledge();

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

it('keeps a newer share when an older one is acknowledged', async () => {
  mockRawPayloads.mockReturnValue([LINK]);
  const share = await inbox.readShare();
  mockRawPayloads.mockReturnValue([IMAGE]);

  share!.acknowledge();

  expect(clearSharedPayloads).not.toHaveBeenCalled();
});

it('clears a share that cannot be resolved', async () => {
  mockRawPayloads.mockReturnValue([IMAGE]);
  mockResolvedPayloads.mockRejectedValue(new Error('Permission denial'));

  await expect(inbox.readShare()).rejects.toThrow('Permission denial');
  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});
