import type { ChunkHandler } from '@/lib/media/file-streams';
import { CodedError, getErrorCode } from '@/services/coded-error';
import type { SyncServices } from '@/services/sync-services';

import { openEnvelope, sealEnvelope, type EnvelopeError } from './envelope';
import { formatSegmentName, parseSegmentName, type Segment } from './object-names';
import { getKeyFingerprint } from './recovery-code';

/** Segments that could not be opened, by name. They are not downloaded again. */
export type UnreadableSegments = Map<string, EnvelopeError>;

interface EncryptedObjectsOptions {
  services: Pick<SyncServices, 'cloudStorage' | 'cipher'>;
  key: Uint8Array;
  listing: readonly string[];
  unreadableSegments: UnreadableSegments;
  signal: AbortSignal;
}

/** The objects of one key as one listing showed them, with the writes and deletions since. */
export class EncryptedObjects {
  private readonly fingerprint: string;
  private readonly segmentsByObjectId = new Map<string, Segment[]>();

  constructor(private readonly options: EncryptedObjectsOptions) {
    this.fingerprint = getKeyFingerprint(options.key);
    for (const name of options.listing) {
      const segment = name.startsWith(this.fingerprint) ? parseSegmentName(name) : null;
      if (segment) this.addSegment(segment);
    }
  }

  getObjectIds(): string[] {
    return [...this.segmentsByObjectId.keys()];
  }

  getSegments(objectId: string): readonly Segment[] {
    return this.segmentsByObjectId.get(objectId) ?? [];
  }

  /** Returns in order the segments of an upload that is complete and not known to be unreadable. */
  findUpload(objectId: string): Segment[] | null {
    const { unreadableSegments } = this.options;
    const segments = this.getSegments(objectId).filter(({ name }) => !unreadableSegments.has(name));
    for (const { uploadId, count } of segments) {
      const upload = segments.filter((segment) => segment.uploadId === uploadId);
      if (upload.length === count) return upload.sort((left, right) => left.index - right.index);
    }
    return null;
  }

  hasObject(objectId: string): boolean {
    // Each sync asks this of every object, and nearly all are one readable segment.
    const segment = this.getSegments(objectId)[0];
    if (segment?.count === 1 && !this.options.unreadableSegments.has(segment.name)) return true;
    return this.findUpload(objectId) !== null;
  }

  hasUnreadableSegment(objectId: string, error: EnvelopeError): boolean {
    const { unreadableSegments } = this.options;
    return this.getSegments(objectId).some(({ name }) => unreadableSegments.get(name) === error);
  }

  markUnreadable({ name }: Segment, error: EnvelopeError): void {
    this.options.unreadableSegments.set(name, error);
  }

  /** Passes on each plaintext up to the first that is unavailable. Returns true when none is. */
  async readSegments(segments: readonly Segment[], onPlaintext: ChunkHandler): Promise<boolean> {
    let isComplete = true;
    // Every segment is requested, because iCloud starts to fetch one when it is first read.
    for (const segment of segments) {
      const plaintext = await this.readSegment(segment);
      if (!plaintext) isComplete = false;
      else if (isComplete) await onPlaintext(plaintext);
    }
    return isComplete;
  }

  /** Skips a segment that is listed, so an interrupted upload resumes under the same `uploadId`. */
  async writeSegment(
    address: Omit<Segment, 'name'>,
    readPlaintext: () => Promise<Uint8Array>,
  ): Promise<void> {
    this.throwIfCancelled();
    const { services, key } = this.options;
    const name = formatSegmentName(this.fingerprint, address);
    if (this.getSegments(address.objectId).some((segment) => segment.name === name)) return;
    const envelope = await sealEnvelope(services.cipher, key, name, await readPlaintext());
    await services.cloudStorage.writeObject(name, envelope);
    this.addSegment({ ...address, name });
  }

  async deleteObject(objectId: string): Promise<void> {
    for (const { name } of this.getSegments(objectId)) {
      this.throwIfCancelled();
      await this.options.services.cloudStorage.deleteObject(name);
    }
    this.segmentsByObjectId.delete(objectId);
  }

  /** Returns the plaintext, or null when the segment has not arrived or is unreadable. */
  private async readSegment(segment: Segment): Promise<Uint8Array | null> {
    this.throwIfCancelled();
    const { services, key } = this.options;
    const envelope = await services.cloudStorage.readObject(segment.name);
    if (!envelope) return null;
    try {
      return await openEnvelope(services.cipher, key, segment.name, envelope);
    } catch (error) {
      this.markUnreadable(segment, getErrorCode(error) as EnvelopeError);
      return null;
    }
  }

  private addSegment(segment: Segment): void {
    const segments = this.segmentsByObjectId.get(segment.objectId);
    if (segments) segments.push(segment);
    else this.segmentsByObjectId.set(segment.objectId, [segment]);
  }

  private throwIfCancelled(): void {
    if (this.options.signal.aborted) throw new CodedError('syncCancelled', 'signal was aborted');
  }
}
