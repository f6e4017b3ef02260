import type { AudioClip } from '@/lib/items/item-content';
import { CodedError } from '@/services/coded-error';
import type { Services } from '@/services/services';

import { getMemoDurationSec } from './memo-timeline';
import { listMissingFiles } from './missing-files';
import {
  applySpeechResult,
  commitInterimText,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
} from './transcript';

export interface TranscriptionProgress {
  /** The share of the memo's duration, in 0..1, that is in completed clips. */
  fraction: number;
  text: string;
}

interface TranscribeOptions {
  signal: AbortSignal;
  onProgress(progress: TranscriptionProgress): void;
}

type TranscriptionServices = Pick<Services, 'fileStore' | 'localAI' | 'recordingPermissions'>;

/** Both platforms require the microphone permission even when the source is a file. */
async function requirePermissions({ recordingPermissions }: TranscriptionServices): Promise<void> {
  for (const permission of ['microphone', 'speech'] as const) {
    if (!(await recordingPermissions.requestPermission(permission))) {
      throw new CodedError('permissionDenied', `The ${permission} permission is denied`);
    }
  }
}

/**
 * Returns the text of all clips, or null when `signal` aborts. It never returns a partial or empty
 * transcript, because the result replaces the user's text. Rejects with code `fileMissing`,
 * `permissionDenied`, `languageMissing`, `transcriptionFailed` or `noSpeech`.
 */
export async function transcribeMemo(
  services: TranscriptionServices,
  clips: readonly AudioClip[],
  { signal, onProgress }: TranscribeOptions,
): Promise<string | null> {
  const filePaths = clips.map((clip) => clip.filePath);
  const [missingPath] = await listMissingFiles(services.fileStore, filePaths);
  if (missingPath) throw new CodedError('fileMissing', `${missingPath} does not exist`);
  await requirePermissions(services);

  let transcript = EMPTY_TRANSCRIPT;
  for (const [index, clip] of clips.entries()) {
    const { status, language } = await services.localAI.getSpeechSupport(clip.language);
    if (status !== 'installed') {
      throw new CodedError('languageMissing', `Speech language ${language} is ${status}`);
    }
    const fraction = getMemoDurationSec(clips.slice(0, index)) / getMemoDurationSec(clips) || 0;
    await services.localAI.transcribe(clip.filePath, {
      language,
      signal,
      onResult(result) {
        transcript = applySpeechResult(transcript, result, language);
        onProgress({ fraction, text: getTranscriptText(transcript) });
      },
    });
    if (signal.aborted) return null;
    transcript = commitInterimText(transcript);
  }
  if (transcript.finalText === '') throw new CodedError('noSpeech', 'No clip holds speech');
  return transcript.finalText;
}
