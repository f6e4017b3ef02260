import { readDraft } from '@/lib/drafts/draft-rows';
import { RecordingSession } from '@/lib/recording/recording-session';

import { createTestLibrary } from './create-test-library';
import { createRecordingFakes } from './fakes/recording-fakes';
import { seedDraft, type ItemSeed } from './seed-item';

/** Creates a recording session on a voice draft. It needs Jest's fake timers. */
export async function createTestRecording(seed: ItemSeed = {}) {
  const library = await createTestLibrary();
  const { speechRecognizer, ...fakes } = createRecordingFakes(library.fileStore);
  Object.assign(library.localAI, speechRecognizer);
  const draftId = await seedDraft(library, { source: 'voice', ...seed });
  const readStoredDraft = async () => (await readDraft(library.database, draftId))!;
  const session = new RecordingSession(library, fakes, await readStoredDraft());

  return {
    ...fakes,
    library,
    session,
    readStoredDraft,
    /** Starts or resumes, and leaves the session recording after `durationMs`. */
    async recordFor(durationMs: number, { isTranscribed = true } = {}) {
      session.start({ language: 'en-GB', isTranscribed });
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    async readClipDurations() {
      return (await readStoredDraft()).clips.map((clip) => clip.durationSec);
    },
  };
}
