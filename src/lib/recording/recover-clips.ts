import type { Library } from '@/lib/library';

import { finishClip } from './draft-clips';

/** Finishes the clips that a kill interrupted. A live recording holds a reservation on its file. */
export async function recoverInterruptedClips(library: Library): Promise<void> {
  const clips = await library.database.query<{ filePath: string }>(
    'SELECT file_path AS filePath FROM draft_clips WHERE duration_sec IS NULL',
  );
  for (const { filePath } of clips) {
    if (library.reservedPaths.has(filePath)) continue;
    // After a failure the row stays unfinished, so the next launch tries again.
    await finishClip(library, filePath).catch(() => undefined);
  }
}
