import type { Library } from '@/lib/library';

import { readLevels } from './levels';
import { BYTES_PER_SECOND, completeWavHeader, readWavLayout } from './wav';

export interface NewClip {
  draftId: string;
  filePath: string;
  language: string;
}

/** Runs before the capture, so that the clip's file is never an orphan. */
export async function insertUnfinishedClip(
  library: Library,
  { draftId, filePath, language }: NewClip,
): Promise<void> {
  await library.database.run(
    `INSERT INTO draft_clips (id, draft_id, position, file_path, language)
     SELECT ?, ?, coalesce(max(position) + 1, 0), ?, ? FROM draft_clips WHERE draft_id = ?`,
    [library.createId(), draftId, filePath, language, draftId],
  );
}

/**
 * Makes the file playable and stores its duration and waveform, or deletes the row of a clip that
 * holds no audio. Returns the duration in milliseconds.
 */
export async function finishClip(
  { database, fileStore }: Library,
  filePath: string,
): Promise<number> {
  const layout = await readWavLayout(fileStore, filePath);
  if (!layout || layout.dataLength === 0) {
    await database.run('DELETE FROM draft_clips WHERE file_path = ?', [filePath]);
    return 0;
  }
  if (!layout.isHeaderComplete) await completeWavHeader(fileStore, filePath, layout);

  const durationSec = layout.dataLength / BYTES_PER_SECOND;
  const levels = await readLevels(fileStore, filePath, layout);
  await database.run('UPDATE draft_clips SET duration_sec = ?, levels = ? WHERE file_path = ?', [
    Math.max(1, Math.round(durationSec)),
    JSON.stringify(levels),
    filePath,
  ]);
  return durationSec * 1000;
}
