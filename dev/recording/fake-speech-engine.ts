import { recordWav } from '@/lib/recording/record-wav';
import type { CaptureEndReason, CaptureRequest } from '@/services/audio-capture';
import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { Microphone } from '@/services/microphone';
import type {
  RecognitionRequest,
  SpeechRecognizer,
  SpeechResult,
  SpeechSupport,
} from '@/services/speech-recognizer';

import { delay } from '../delay';
import { createSampleClip } from './synthetic-speech';

const LIVE_WORD_INTERVAL_MS = 300;
const FILE_WORD_INTERVAL_MS = 80;
const NEAR_LIMIT_DURATION_SEC = 29 * 60 + 20;

/** Returns one result a word: interim results, then a final one for each sentence. */
function createResults(sentences: readonly string[]): SpeechResult[] {
  return sentences.flatMap((sentence) =>
    sentence.split(' ').map((_word, index, words) => ({
      text: words.slice(0, index + 1).join(' '),
      isFinal: index === words.length - 1,
    })),
  );
}

/** Records the fake microphone and "recognises" the sentences of `script`, word by word. */
export class FakeSpeechEngine {
  languageStatus: SpeechSupport['status'] = 'installed';
  behaviour: 'works' | 'fails' = 'works';
  /** Android accepts a download as `scheduled` and installs it later. */
  downloadOutcome: 'installed' | 'scheduled' | 'fails' = 'installed';
  /** `nearLimit` makes every other capture return at once with 29:20 of audio. */
  startPosition: 'start' | 'nearLimit' = 'start';
  private sentenceIndex = 0;
  private hasSkippedToLimit = false;

  constructor(
    private readonly fileStore: FileStore,
    private readonly microphone: Microphone,
    public script: readonly string[],
  ) {}

  createRecognizer(): SpeechRecognizer {
    return {
      getSpeechSupport: async (language = 'en-GB') => ({ status: this.languageStatus, language }),
      downloadSpeechLanguage: () => this.downloadLanguage(),
      startTranscription: (request) => this.transcribeMicrophone(request),
      transcribe: (_filePath, request) => this.transcribeFile(request),
    };
  }

  private get canRecognise(): boolean {
    return this.behaviour === 'works' && this.languageStatus === 'installed';
  }

  private async downloadLanguage(): Promise<void> {
    if (this.downloadOutcome === 'fails') throw new Error('downloadOutcome is "fails"');
    if (this.downloadOutcome === 'installed') this.languageStatus = 'installed';
  }

  private async transcribeMicrophone(
    request: CaptureRequest & RecognitionRequest,
  ): Promise<CaptureEndReason> {
    if (!this.canRecognise) return 'failed';
    this.hasSkippedToLimit = this.startPosition === 'nearLimit' && !this.hasSkippedToLimit;
    if (this.hasSkippedToLimit) {
      const { bytes } = createSampleClip(NEAR_LIMIT_DURATION_SEC);
      await this.fileStore.writeBytes(request.filePath, bytes);
      return 'silence';
    }

    // Each capture continues with the next sentence, and the script restarts after its last one.
    if (this.sentenceIndex >= this.script.length) this.sentenceIndex = 0;
    const results = createResults(this.script.slice(this.sentenceIndex));
    let isMidSentence = false;
    const timer = setInterval(() => {
      const result = results.shift();
      if (!result) return;
      if (!isMidSentence) this.sentenceIndex += 1;
      isMidSentence = !result.isFinal;
      request.onResult(result);
    }, LIVE_WORD_INTERVAL_MS);
    const endReason = await recordWav(this.fileStore, this.microphone, request).catch(
      () => 'failed' as const,
    );
    clearInterval(timer);
    return endReason;
  }

  private async transcribeFile({ signal, onResult }: RecognitionRequest): Promise<void> {
    if (!this.canRecognise) throw new CodedError('transcriptionFailed', 'The fake engine failed');
    for (const result of createResults(this.script)) {
      await delay(FILE_WORD_INTERVAL_MS);
      if (signal.aborted) return;
      onResult(result);
    }
  }
}
