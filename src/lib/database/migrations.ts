import { CodedError } from '@/services/coded-error';

import { CONTENT_SCHEMA } from './schema-v1/content';
import { DRAFT_SCHEMA } from './schema-v1/drafts';
import { SEARCH_SCHEMA } from './schema-v1/search';
import { SYNC_SCHEMA } from './schema-v1/sync';
import { SCHEMA_V2 } from './schema-v2';
import type { SerializedDatabase } from './serialized-database';

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
const MIGRATIONS: readonly string[] = [
  CONTENT_SCHEMA + DRAFT_SCHEMA + SEARCH_SCHEMA + SYNC_SCHEMA,
  SCHEMA_V2,
];

export async function migrateDatabase(
  database: SerializedDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const row = await database.queryFirst<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new CodedError(
      'databaseTooNew',
      `user_version ${storedVersion} is above the supported version ${migrations.length}`,
    );
  }

  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.execute(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
