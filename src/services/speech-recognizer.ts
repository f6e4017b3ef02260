import type { CaptureEndReason, CaptureRequest } from './audio-capture';

export interface SpeechSupport {
  /**
   * Android can download a `downloadable` language on request. iOS downloads a `needsDictation`
   * language only when the user turns on Dictation in Settings.
   */
  status: 'installed' | 'downloadable' | 'needsDictation' | 'unsupported';
  /** The recogniser's closest BCP 47 tag, or the requested tag when it has none. */
  language: string;
}

/** An interim result replaces the previous one. A final result ends a segment and may be empty. */
export interface SpeechResult {
  text: string;
  isFinal: boolean;
}

export interface RecognitionRequest {
  /** The `language` of a `SpeechSupport` whose status is `installed`. */
  language: string;
  signal: AbortSignal;
  onResult(result: SpeechResult): void;
}

/** Speech recognition that runs on the device or not at all. */
export interface SpeechRecognizer {
  /** `language` defaults to the device's language. */
  getSpeechSupport(language?: string): Promise<SpeechSupport>;
  /** May resolve while the download is only scheduled; `getSpeechSupport` reports the outcome. */
  downloadSpeechLanguage(language: string): Promise<void>;
  /** Records and recognises the microphone. Rejects only when the file cannot be created. */
  startTranscription(request: CaptureRequest & RecognitionRequest): Promise<CaptureEndReason>;
  /** Recognises a stored file. Rejects with code `transcriptionFailed`. */
  transcribe(filePath: string, request: RecognitionRequest): Promise<void>;
}
