import { z } from 'zod';

import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';
import { markRecordChanged } from '@/lib/sync/record-changes';
import { truncateToTokenCount } from '@/lib/text/tokens';

const MAX_PROMPT_TOKEN_COUNT = 500;

export const workProfileSchema = z.object({
  organisation: z.string(),
  department: z.string(),
  role: z.string(),
  duties: z.string(),
});

export const WORK_PROFILE_FIELDS = workProfileSchema.keyof().options;

export type WorkProfile = z.infer<typeof workProfileSchema>;

export const EMPTY_WORK_PROFILE: WorkProfile = {
  organisation: '',
  department: '',
  role: '',
  duties: '',
};

/** Returns the fields of `profile` that differ from `base`. */
export function getChangedFields(base: WorkProfile, profile: WorkProfile): Partial<WorkProfile> {
  const changedFields = WORK_PROFILE_FIELDS.filter((field) => profile[field] !== base[field]);
  return Object.fromEntries(changedFields.map((field) => [field, profile[field]]));
}

export async function readWorkProfile(executor: SqlExecutor): Promise<WorkProfile> {
  const row = await executor.queryFirst<WorkProfile>(
    'SELECT organisation, department, role, duties FROM work_profile',
  );
  return row ?? EMPTY_WORK_PROFILE;
}

export async function writeWorkProfile(
  transaction: SqlExecutor,
  { organisation, department, role, duties }: WorkProfile,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO work_profile (id, organisation, department, role, duties)
     VALUES (1, ?, ?, ?, ?)`,
    [organisation, department, role, duties],
  );
}

/** Each field is its own sync record, so a change to one never replaces another device's field. */
export function saveWorkProfile(library: Library, profile: WorkProfile): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const stored = await readWorkProfile(transaction);
    await writeWorkProfile(transaction, profile);
    for (const field of Object.keys(getChangedFields(stored, profile))) {
      await markRecordChanged(transaction, 'profile', field, library.getCurrentTime());
    }
  });
}

/** Returns the filled fields as context for a prompt. */
export function formatWorkProfile(profile: WorkProfile): string {
  const lines = Object.entries(profile)
    .filter(([, value]) => value.trim() !== '')
    .map(([name, value]) => `${name}: ${value.trim()}`);
  return truncateToTokenCount(lines.join('\n'), MAX_PROMPT_TOKEN_COUNT);
}
