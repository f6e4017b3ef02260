export type AIUnavailableReason =
  | 'deviceNotSupported'
  | 'osTooOld'
  | 'languageNotSupported'
  | 'disabledInSystemSettings'
  | 'modelDownloadable'
  | 'modelDownloading';

export type AIAvailability =
  { isAvailable: true } | { isAvailable: false; reason: AIUnavailableReason };

/** Codes of the errors that `organise` and `answerQuestion` reject with. */
export type GenerationErrorCode =
  | 'modelBusy'
  | 'modelQuotaExceeded'
  | 'modelBlockedInBackground'
  | 'modelUnavailable'
  | 'modelRefused'
  | 'modelLanguageUnsupported'
  | 'modelContextOverflow'
  | 'modelFailed';

export interface GenerationRequest {
  instructions: string;
  /** A JSON document, so that saved text reaches the model as quoted data. */
  prompt: string;
  maxOutputTokens: number;
}

/** The on-device text generator. It returns the model's raw output, which `lib/` parses. */
export interface LanguageModel {
  available(): Promise<AIAvailability>;
  /** Downloads the generator and the embedder for the device language, where the OS allows it. */
  downloadModel(): Promise<void>;
  /** Returns the number of tokens that instructions, prompt and output share. */
  getContextSize(): Promise<number>;
  /**
   * The prompt is `{ workProfile, existingCategories, frequentTags, document }`.
   * The expected output is `{ "summary": string, "category": string, "tags": string[] }`.
   */
  organise(request: GenerationRequest): Promise<string>;
  /**
   * The prompt is `{ workProfile, previousQuestion?, passages: { number, title, text }[], question }`.
   * The expected output is `{ "found": boolean, "answer": string, "sources": number[] }`.
   */
  answerQuestion(request: GenerationRequest): Promise<string>;
}
