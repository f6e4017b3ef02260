import { writeChatMessage, type ChatMessage, type StoredCitation } from '@/lib/chat/chat-messages';
import { createCitation } from '@/lib/chat/citations';
import type { SqlExecutor } from '@/lib/database/serialized-database';
import { listItemsByIds } from '@/lib/items/list-items';
import type { Library } from '@/lib/library';
import { findBestSentence } from '@/lib/search/best-sentence';
import { markRecordChanged } from '@/lib/sync/record-changes';
import { countCharacters, isBlank } from '@/lib/text/length';
import { CodedError } from '@/services/coded-error';

import { readPreviousQuestions } from './follow-up';
import { generateAnswer, type GeneratedAnswer } from './generate-answer';
import { findEvidence } from './retrieve-chunks';

export const MAX_QUESTION_LENGTH = 500;
const MAX_CITATION_COUNT = 5;

/** `waiting` lasts while the model finishes other work. */
export type AskProgress = 'waiting' | 'searching' | 'answering';
export type AskOutcome = 'answered' | 'notFound';

export interface AskRequest {
  question: string;
  /** Limits the answer to one item. */
  scopeItemId?: string | null;
  signal?: AbortSignal;
  onProgress?(progress: AskProgress): void;
}

type NewMessage = Omit<ChatMessage, 'id' | 'createdAt'>;

function validateQuestion(question: string): void {
  if (isBlank(question)) throw new CodedError('questionEmpty', 'question is blank');
  const length = countCharacters(question);
  if (length > MAX_QUESTION_LENGTH) {
    throw new CodedError('questionTooLong', `question length ${length} > ${MAX_QUESTION_LENGTH}`);
  }
}

function createCancellationError(): CodedError {
  return new CodedError('cancelled', 'signal was aborted');
}

/** The platform models cannot be interrupted, so `task` runs on and its result is dropped. */
function rejectOnAbort<Result>(task: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createCancellationError());
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    task.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

async function findAnswer(
  library: Library,
  question: string,
  { scopeItemId = null, signal, onProgress }: AskRequest,
): Promise<GeneratedAnswer | null> {
  function startStep(progress: AskProgress): void {
    if (signal?.aborted) throw createCancellationError();
    onProgress?.(progress);
  }

  startStep('searching');
  const previousQuestions = await readPreviousQuestions(library.database, question, scopeItemId);
  const chunks = await findEvidence(library, [...previousQuestions, question], scopeItemId);
  if (chunks.length === 0) return null;

  startStep('answering');
  return generateAnswer(
    library,
    { question, previousQuestion: previousQuestions.join(' ') },
    chunks,
  );
}

/** Cites each item once, at the sentence that is closest to the question and the answer. */
function createCitations(question: string, { text, sources }: GeneratedAnswer): StoredCitation[] {
  return sources
    .filter(
      (source, index) => sources.findIndex(({ itemId }) => itemId === source.itemId) === index,
    )
    .slice(0, MAX_CITATION_COUNT)
    .map((source) => {
      const chunks = sources.filter(({ itemId }) => itemId === source.itemId);
      return createCitation(
        source.itemId,
        findBestSentence(chunks, `${question} ${text}`) ?? source,
      );
    });
}

async function hasDeletedSource(
  transaction: SqlExecutor,
  { sources }: GeneratedAnswer,
): Promise<boolean> {
  const itemIds = sources.map((source) => source.itemId);
  return (await listItemsByIds(transaction, itemIds)).length < itemIds.length;
}

async function storeMessages(
  library: Library,
  transaction: SqlExecutor,
  messages: readonly NewMessage[],
): Promise<void> {
  const newest = await transaction.queryFirst<{ createdAt: number | null }>(
    'SELECT max(created_at) AS createdAt FROM chat_messages',
  );
  const currentTime = library.getCurrentTime();
  // The thread stays in order when the clock is set back.
  const firstTime = Math.max(currentTime, (newest?.createdAt ?? 0) + 1);
  for (const [index, message] of messages.entries()) {
    const id = library.createId();
    await writeChatMessage(transaction, { ...message, id, createdAt: firstTime + index });
    await markRecordChanged(transaction, 'chatMessage', id, currentTime);
  }
}

/**
 * Answers from the saved items, and stores the question with its answer or its not-found reply.
 * A rejection stores nothing. Its code is `questionEmpty`, `questionTooLong`, `cancelled`,
 * `itemMissing`, `modelOutputInvalid` or a `GenerationErrorCode`.
 */
export async function answerQuestion(library: Library, request: AskRequest): Promise<AskOutcome> {
  const question = request.question.trim();
  validateQuestion(question);
  if (library.modelMutex.isLocked()) request.onProgress?.('waiting');
  const answer = await rejectOnAbort(
    library.modelMutex.runExclusive(() => findAnswer(library, question, request)),
    request.signal,
  );

  const scopeItemId = request.scopeItemId ?? null;
  const messages: NewMessage[] = [
    { role: 'user', text: question, isNotFound: false, citations: [], scopeItemId },
    {
      role: 'assistant',
      text: answer?.text ?? '',
      isNotFound: answer === null,
      citations: answer ? createCitations(question, answer) : [],
      scopeItemId,
    },
  ];
  const isStored = await library.database.runTransaction(async (transaction) => {
    if (answer && (await hasDeletedSource(transaction, answer))) return false;
    await storeMessages(library, transaction, messages);
    return true;
  });
  // The dropped answer repeats an item that was deleted while the model ran.
  if (!isStored) return answerQuestion(library, request);
  return answer ? 'answered' : 'notFound';
}
