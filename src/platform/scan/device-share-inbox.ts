import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Linking } from 'react-native';

import type { ExternalFile } from '@/services/import-picker';
import type { IncomingShare, ShareInbox } from '@/services/share-inbox';

type ShareContent = Pick<IncomingShare, 'texts' | 'files'>;

function isText({ shareType }: SharePayload): boolean {
  return shareType === 'text' || shareType === 'url';
}

/** Uses only the values, because iOS orders the keys of a payload differently on each call. */
function createShareKey(payloads: readonly SharePayload[]): string {
  return JSON.stringify(payloads.map(({ value }) => value));
}

/** Only iOS mixes links with files, and its raw file payloads are readable file URIs. */
function readRawContent(payloads: readonly SharePayload[]): ShareContent {
  return {
    texts: payloads.filter(isText).map(({ value }) => value),
    files: payloads
      .filter((payload) => !isText(payload))
      .map(({ value, mimeType }) => ({ uri: value, name: null, mimeType: mimeType ?? null })),
  };
}

/** Resolving gives each file its name and, on Android, copies it from the other app. */
async function readResolvedContent(): Promise<ShareContent> {
  const texts: string[] = [];
  const files: ExternalFile[] = [];
  for (const payload of await getResolvedSharedPayloadsAsync()) {
    const { value, contentUri, originalName, contentMimeType } = payload;
    if (contentUri) files.push({ uri: contentUri, name: originalName, mimeType: contentMimeType });
    else texts.push(value);
  }
  return { texts, files };
}

export class DeviceShareInbox implements ShareInbox {
  /** The key of the latest share that was read and is not yet acknowledged. */
  private readShareKey: string | null = null;

  async readShare(): Promise<IncomingShare | null> {
    const payloads = getSharedPayloads();
    const key = createShareKey(payloads);
    if (payloads.length === 0 || key === this.readShareKey) return null;
    this.readShareKey = key;
    const acknowledge = (): void => this.acknowledgeShare(key);

    // Resolving a link would request it from the network.
    const hasLink = payloads.some(({ shareType }) => shareType === 'url');
    try {
      return { ...(hasLink ? readRawContent(payloads) : await readResolvedContent()), acknowledge };
    } catch (error) {
      // An unreadable share would otherwise fail again at every launch.
      acknowledge();
      throw error;
    }
  }

  subscribe(listener: () => void): () => void {
    // Both platforms open the app at `<scheme>://expo-sharing` to announce a share.
    const subscription = Linking.addEventListener('url', listener);
    return () => subscription.remove();
  }

  private acknowledgeShare(key: string): void {
    if (key === this.readShareKey) this.readShareKey = null;
    if (key === createShareKey(getSharedPayloads())) clearSharedPayloads();
  }
}
