import { concatBytes } from '@noble/hashes/utils.js';

import type { EncryptedObjects } from './encrypted-objects';
import { deriveUploadId, getSegmentCount, SEGMENT_BYTE_COUNT } from './object-names';
import { recordObjectSchema, type RecordObject } from './sync-record';
import type { SyncRun } from './sync-run';

export async function uploadRecord(
  { library, objects }: SyncRun,
  objectId: string,
  record: RecordObject,
): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(record));
  // The JSON of one version can differ between attempts, so their segments must not mix.
  const uploadId = deriveUploadId(library.createId());
  const count = getSegmentCount(bytes.length);
  for (let index = 0; index < count; index += 1) {
    await objects.writeSegment({ objectId, uploadId, index, count }, async () =>
      bytes.slice(index * SEGMENT_BYTE_COUNT, (index + 1) * SEGMENT_BYTE_COUNT),
    );
  }
}

/** Returns null when the object has not arrived whole or is unreadable. */
export async function downloadRecord(
  objects: EncryptedObjects,
  objectId: string,
): Promise<RecordObject | null> {
  const segments = objects.findUpload(objectId);
  if (!segments) return null;
  const parts: Uint8Array[] = [];
  if (!(await objects.readSegments(segments, (part) => void parts.push(part)))) return null;

  try {
    return recordObjectSchema.parse(JSON.parse(new TextDecoder().decode(concatBytes(...parts))));
  } catch {
    for (const segment of segments) objects.markUnreadable(segment, 'objectDamaged');
    return null;
  }
}
