import { z } from 'zod';

export const versionSchema = z.object({
  /** How many changes of each device this version includes. */
  vector: z.record(z.string(), z.int().positive()),
  /** The time and device of the change whose value this version holds. */
  updatedAt: z.int(),
  deviceId: z.string(),
});

export type Version = z.infer<typeof versionSchema>;
export type VersionVector = Version['vector'];

/** The time and device of a purged tombstone. */
export const PURGED_AUTHOR = { updatedAt: 0, deviceId: '' } as const;

function includesVector(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(([deviceId, count]) => (vector[deviceId] ?? 0) >= count);
}

/** Returns true when `version` includes every change of `other`, and at least one more. */
export function isSuccessor(version: Version, other: Version): boolean {
  return (
    includesVector(version.vector, other.vector) && !includesVector(other.vector, version.vector)
  );
}

/** Returns true when `version` includes the change that gave `other` its value. */
export function includesChange(version: Version, { vector, deviceId }: Version): boolean {
  return (version.vector[deviceId] ?? 0) >= (vector[deviceId] ?? 0);
}

export function joinVectors(left: VersionVector, right: VersionVector): VersionVector {
  const joined = { ...left };
  for (const [deviceId, count] of Object.entries(right)) {
    joined[deviceId] = Math.max(joined[deviceId] ?? 0, count);
  }
  return joined;
}

export function incrementVector(vector: VersionVector, deviceId: string): VersionVector {
  return { ...vector, [deviceId]: (vector[deviceId] ?? 0) + 1 };
}

export function countChanges({ vector }: Version): number {
  return Object.values(vector).reduce((sum, count) => sum + count, 0);
}

/** Equal times are ordered by device id, so every device breaks a tie the same way. */
export function isLater(version: Version, other: Version): boolean {
  if (version.updatedAt !== other.updatedAt) return version.updatedAt > other.updatedAt;
  return version.deviceId > other.deviceId;
}
