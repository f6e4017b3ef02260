import { hashText } from '@/lib/identifiers';

import { isItemKind, type RecordKey } from './sync-record';
import type { Version } from './version';

/** Plaintext bytes in each segment but the last. */
export const SEGMENT_BYTE_COUNT = 2 * 2 ** 20;

const GROUP_ID_LENGTH = 11;
const MARKER_PATTERN = /^[0-9a-f]{16}-key$/;
const FINGERPRINT_PATTERN = /^[0-9a-f]{16}(?=-)/;
const SEGMENT_PATTERN = /^[0-9a-f]{16}-([rm][0-9a-f]{32})-([0-9a-f]{8})-(\d+)-(\d+)$/;

/** An object is one record version or one media file. It is stored as one or more segments. */
export interface Segment {
  name: string;
  objectId: string;
  /** Keeps the names unique when several devices upload the same object. */
  uploadId: string;
  index: number;
  count: number;
}

/** The marker's presence says that the cloud holds a library encrypted with that key. */
export function formatMarkerName(fingerprint: string): string {
  return `${fingerprint}-key`;
}

export function isMarkerName(name: string): boolean {
  return MARKER_PATTERN.test(name);
}

/** Returns null for a name that sync did not write. */
export function parseFingerprint(name: string): string | null {
  return FINGERPRINT_PATTERN.exec(name)?.[0] ?? null;
}

export function formatSegmentName(fingerprint: string, segment: Omit<Segment, 'name'>): string {
  return [fingerprint, segment.objectId, segment.uploadId, segment.index, segment.count].join('-');
}

export function parseSegmentName(name: string): Segment | null {
  const match = SEGMENT_PATTERN.exec(name);
  if (!match) return null;
  const index = Number(match[3]);
  return { name, objectId: match[1]!, uploadId: match[2]!, index, count: Number(match[4]) };
}

export function getSegmentCount(byteCount: number): number {
  return Math.max(1, Math.ceil(byteCount / SEGMENT_BYTE_COUNT));
}

export function deriveUploadId(seed: string): string {
  return hashText(seed).slice(0, 8);
}

/**
 * Every device derives the same id from the same version. The hashed device ids and item ids are
 * random and never leave the envelope, so nobody can test a guess, such as a tag's name.
 */
export function deriveRecordObjectId({ kind, id }: RecordKey, version: Version): string {
  const counts = Object.entries(version.vector).sort(([left], [right]) => (left < right ? -1 : 1));
  const hash = hashText(JSON.stringify([kind, id, counts, version.updatedAt, version.deviceId]));
  const groupId = `r${isItemKind(kind) ? hashText(id) : hash}`.slice(0, GROUP_ID_LENGTH);
  return groupId + hash.slice(-22);
}

/** An item, its AI result and its pin share a group id, so that they are downloaded together. */
export function getGroupId(recordObjectId: string): string {
  return recordObjectId.slice(0, GROUP_ID_LENGTH);
}

export function deriveMediaObjectId(path: string): string {
  return `m${hashText(path).slice(0, 32)}`;
}

export function isRecordObjectId(objectId: string): boolean {
  return objectId.startsWith('r');
}
