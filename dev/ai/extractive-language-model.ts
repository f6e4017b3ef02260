import { CodedError } from '@/services/coded-error';
import type {
  AIAvailability,
  AIUnavailableReason,
  GenerationErrorCode,
  GenerationRequest,
  LanguageModel,
} from '@/services/language-model';

import { delay } from '../delay';
import { extractAnswer } from './extract-answer';
import { extractOrganiseOutput } from './extract-organise-output';

export const AVAILABILITY_STATES: readonly ('available' | AIUnavailableReason)[] = [
  'available',
  'deviceNotSupported',
  'osTooOld',
  'languageNotSupported',
  'disabledInSystemSettings',
  'modelDownloadable',
  'modelDownloading',
];
export const DOWNLOAD_OUTCOMES = ['succeeds', 'fails'] as const;
export const GENERATOR_BEHAVIOURS = ['normal', 'slow', 'busy', 'refuses', 'malformed'] as const;

const CONTEXT_SIZE = 4_096;
const DOWNLOAD_DURATION_MS = 3_000;
const GENERATION_DURATION_MS = 400;
const SLOW_GENERATION_DURATION_MS = 15_000;

function createModelError(code: GenerationErrorCode): CodedError {
  return new CodedError(code, `A dev panel switch causes ${code}`);
}

/** Stands in for the phone's generator by extracting words and sentences from the prompt. */
export class ExtractiveLanguageModel implements LanguageModel {
  availability: (typeof AVAILABILITY_STATES)[number] = 'available';
  downloadOutcome: (typeof DOWNLOAD_OUTCOMES)[number] = 'succeeds';
  behaviour: (typeof GENERATOR_BEHAVIOURS)[number] = 'normal';

  available = async (): Promise<AIAvailability> =>
    this.availability === 'available'
      ? { isAvailable: true }
      : { isAvailable: false, reason: this.availability };

  downloadModel = async (): Promise<void> => {
    if (this.availability !== 'modelDownloadable') return;
    this.availability = 'modelDownloading';
    await delay(DOWNLOAD_DURATION_MS);
    this.availability = this.downloadOutcome === 'succeeds' ? 'available' : 'modelDownloadable';
    if (this.downloadOutcome === 'fails') throw createModelError('modelFailed');
  };

  getContextSize = async (): Promise<number> => CONTEXT_SIZE;

  organise = ({ prompt }: GenerationRequest): Promise<string> =>
    this.generateJson(extractOrganiseOutput(JSON.parse(prompt)));

  answerQuestion = ({ prompt }: GenerationRequest): Promise<string> =>
    this.generateJson(extractAnswer(JSON.parse(prompt)));

  private async generateJson(output: object): Promise<string> {
    await delay(this.behaviour === 'slow' ? SLOW_GENERATION_DURATION_MS : GENERATION_DURATION_MS);
    if (this.availability !== 'available') throw createModelError('modelUnavailable');
    if (this.behaviour === 'busy') throw createModelError('modelBusy');
    if (this.behaviour === 'refuses') throw createModelError('modelRefused');
    const json = JSON.stringify(output);
    return this.behaviour === 'malformed' ? json.slice(0, json.length / 2) : json;
  }
}
