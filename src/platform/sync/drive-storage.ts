import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { CloudErrorCode, CloudStorage } from '@/services/cloud-storage';
import { CodedError } from '@/services/coded-error';

import { DriveRequests, type DriveOptions, type DriveRequest } from './drive-requests';

const FILES_PATH = '/drive/v3/files';
const MAX_PAGE_SIZE = 1_000;

/** Objects are ciphertext, which contains 32 given bytes with negligible probability. */
const BOUNDARY = 'sheaf-object-boundary-7d1c52e09b';

const fileSchema = z.object({ id: z.string(), name: z.string() });
const filePageSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

type DriveFile = z.infer<typeof fileSchema>;

function createUploadBody(name: string, bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const metadata = JSON.stringify({ name, parents: ['appDataFolder'] });
  return concatBytes(
    utf8ToBytes(`--${BOUNDARY}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n`),
    utf8ToBytes(`${metadata}\r\n--${BOUNDARY}\r\nContent-Type: application/octet-stream\r\n\r\n`),
    bytes,
    utf8ToBytes(`\r\n--${BOUNDARY}--`),
  ) as Uint8Array<ArrayBuffer>;
}

/**
 * Objects in Google Drive's app data folder. Drive addresses files by id, and a repeated upload
 * leaves two files with one name, so a read takes any of them and a deletion takes all.
 */
export class DriveStorage implements CloudStorage {
  readonly provider = 'googleDrive';
  private readonly requests: DriveRequests;
  private fileIdsByName = new Map<string, string[]>();

  constructor(options: DriveOptions) {
    this.requests = new DriveRequests(options);
  }

  async signIn(): Promise<void> {
    await this.requests.authorize(true);
  }

  async listObjects(): Promise<string[]> {
    // Play services returns a cached token, which belongs to the current account.
    await this.requests.authorize(false);
    const files = await this.listFiles();
    this.fileIdsByName = new Map();
    for (const file of files) this.cacheFileId(file);
    return [...this.fileIdsByName.keys()];
  }

  async readObject(name: string): Promise<Uint8Array | null> {
    for (const id of await this.findFileIds(name)) {
      const bytes = await this.requests.sendRequest({
        method: 'GET',
        path: `${FILES_PATH}/${id}?alt=media`,
      });
      if (bytes) return bytes;
    }
    return null;
  }

  async writeObject(name: string, bytes: Uint8Array): Promise<void> {
    const file = await this.requestJson(fileSchema, {
      method: 'POST',
      path: `/upload${FILES_PATH}?uploadType=multipart&fields=id,name`,
      contentType: `multipart/related; boundary=${BOUNDARY}`,
      body: createUploadBody(name, bytes),
    });
    this.cacheFileId(file);
  }

  async deleteObject(name: string): Promise<void> {
    for (const id of await this.findFileIds(name)) {
      await this.requests.sendRequest({ method: 'DELETE', path: `${FILES_PATH}/${id}` });
    }
    this.fileIdsByName.delete(name);
  }

  /** `writeObject` resolves only when Drive has stored the object. */
  async hasPendingUploads(): Promise<boolean> {
    return false;
  }

  private cacheFileId({ id, name }: DriveFile): void {
    this.fileIdsByName.set(name, [...(this.fileIdsByName.get(name) ?? []), id]);
  }

  /** Object names hold only letters, digits and hyphens, so the query needs no escaping. */
  private async findFileIds(name: string): Promise<string[]> {
    const knownIds = this.fileIdsByName.get(name);
    return knownIds ?? (await this.listFiles({ q: `name = '${name}'` })).map((file) => file.id);
  }

  private async listFiles(filter: { q?: string } = {}): Promise<DriveFile[]> {
    const parameters = new URLSearchParams({
      spaces: 'appDataFolder',
      fields: 'files(id,name),nextPageToken',
      pageSize: String(MAX_PAGE_SIZE),
      ...filter,
    });
    const files: DriveFile[] = [];
    for (;;) {
      const path = `${FILES_PATH}?${parameters.toString()}`;
      const page = await this.requestJson(filePageSchema, { method: 'GET', path });
      files.push(...page.files);
      if (!page.nextPageToken) return files;
      parameters.set('pageToken', page.nextPageToken);
    }
  }

  /** An unexpected response must not be read as an empty listing or a stored object. */
  private async requestJson<Value>(
    schema: z.ZodType<Value>,
    request: DriveRequest,
  ): Promise<Value> {
    const body = await this.requests.sendRequest(request);
    try {
      return schema.parse(JSON.parse(new TextDecoder().decode(body ?? new Uint8Array())));
    } catch (cause) {
      const message = `Drive responded to ${request.method} with an unexpected body`;
      throw new CodedError<CloudErrorCode>('cloudUnavailable', message, { cause });
    }
  }
}
