import type { SqlExecutor } from '@/lib/database/serialized-database';

export type JobKind = 'organise' | 'embed';

export interface Job {
  itemId: string;
  kind: JobKind;
  /** The time of the change that asked for the job. It grows each time the job is queued again. */
  priority: number;
  /** 1 when the user confirmed that the result replaces the fields that they set. */
  overwritesEdits: number;
}

const JOB_COLUMNS = 'item_id AS itemId, kind, priority, overwrites_edits AS overwritesEdits';

export async function enqueueJob(
  transaction: SqlExecutor,
  itemId: string,
  kind: JobKind,
  priority: number,
  { overwritesEdits = false } = {},
): Promise<void> {
  await transaction.run(
    `INSERT INTO jobs (item_id, kind, priority, overwrites_edits) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET priority = max(excluded.priority, priority + 1),
       overwrites_edits = excluded.overwrites_edits`,
    [itemId, kind, priority, Number(overwritesEdits)],
  );
}

/** Returns the newest job. An item is organised before it is embedded, as the user waits for that. */
export function readNextJob(executor: SqlExecutor, kinds: readonly JobKind[]): Promise<Job | null> {
  return executor.queryFirst<Job>(
    `SELECT ${JOB_COLUMNS} FROM jobs WHERE kind IN (SELECT value FROM json_each(?))
     ORDER BY priority DESC, kind DESC LIMIT 1`,
    [JSON.stringify(kinds)],
  );
}

export async function deleteJob(
  transaction: SqlExecutor,
  itemId: string,
  kind: JobKind,
): Promise<void> {
  await transaction.run('DELETE FROM jobs WHERE item_id = ? AND kind = ?', [itemId, kind]);
}

/** Deletes `job` and returns true, unless its item has changed or gone since the job was read. */
export async function completeJob(executor: SqlExecutor, job: Job): Promise<boolean> {
  const row = await executor.queryFirst(
    'DELETE FROM jobs WHERE item_id = ? AND kind = ? AND priority = ? RETURNING item_id',
    [job.itemId, job.kind, job.priority],
  );
  return row !== null;
}
