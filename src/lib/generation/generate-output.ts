import type { z } from 'zod';

import { estimateTokenCount } from '@/lib/text/tokens';
import { CodedError, getErrorCode } from '@/services/coded-error';
import type { GenerationRequest } from '@/services/language-model';

const MAX_PARSE_ATTEMPTS = 2;
const MIN_INPUT_TOKEN_COUNT = 100;
/** Room for the output schema and the chat template, which the platform adds to the request. */
const OVERHEAD_TOKEN_COUNT = 200;

/** Errors that say nothing about the input: the same request can succeed later. */
const TEMPORARY_ERROR_CODES = [
  'modelBusy',
  'modelQuotaExceeded',
  'modelBlockedInBackground',
  'modelUnavailable',
];

export function isTemporaryModelError(error: unknown): boolean {
  return TEMPORARY_ERROR_CODES.includes(getErrorCode(error));
}

/** Returns how many tokens of a window of `contextSize` remain for input that `request` lacks. */
export function getFreeTokenCount(
  { instructions, prompt, maxOutputTokens }: GenerationRequest,
  contextSize: number,
): number {
  const usedTokenCount = estimateTokenCount(instructions + prompt) + OVERHEAD_TOKEN_COUNT;
  return contextSize - usedTokenCount - maxOutputTokens;
}

/** Reads the outermost JSON object, which drops code fences and any prose around it. */
export function parseModelOutput<Output>(
  rawOutput: string,
  schema: z.ZodType<Output>,
): Output | null {
  const json = rawOutput.slice(rawOutput.indexOf('{'), rawOutput.lastIndexOf('}') + 1);
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export interface OutputRequest<Output> {
  schema: z.ZodType<Output>;
  /** The estimated token count of the input for the first attempt. */
  inputTokenCount: number;
  /** Calls the model with an input of at most `maxInputTokenCount` tokens. */
  generate(maxInputTokenCount: number): Promise<string>;
}

/**
 * Halves the input when it overflows the model's window, and retries once when the output does not
 * parse. Rejects with code `modelOutputInvalid` when the second output does not parse either.
 */
export async function generateOutput<Output>({
  schema,
  inputTokenCount,
  generate,
}: OutputRequest<Output>): Promise<Output> {
  let maxInputTokenCount = inputTokenCount;
  let parseAttemptCount = 0;
  while (parseAttemptCount < MAX_PARSE_ATTEMPTS) {
    try {
      const output = parseModelOutput(await generate(maxInputTokenCount), schema);
      if (output !== null) return output;
      parseAttemptCount += 1;
    } catch (error) {
      maxInputTokenCount = Math.floor(maxInputTokenCount / 2);
      const isOverflow = getErrorCode(error) === 'modelContextOverflow';
      if (!isOverflow || maxInputTokenCount < MIN_INPUT_TOKEN_COUNT) throw error;
    }
  }
  throw new CodedError('modelOutputInvalid', `${MAX_PARSE_ATTEMPTS} outputs failed to parse`);
}
