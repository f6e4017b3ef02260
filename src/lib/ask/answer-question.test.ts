import { listChatMessages } from '@/lib/chat/chat-messages';
import { readThreadPage } from '@/lib/chat/read-thread';
import { deleteItem } from '@/lib/items/delete-item';
import { estimateTokenCount } from '@/lib/text/tokens';
import { CodedError } from '@/services/coded-error';

import {
  createTestLibrary,
  runQueuedJobs,
  type TestLibrary,
} from '../../../test/create-test-library';
import { seedItem } from '../../../test/seed-item';
import { answerQuestion } from './answer-question';

const question = 'What did I note about the budget?';

let library: TestLibrary;
let generate: jest.SpyInstance;
let budgetId: string;

beforeEach(async () => {
  library = await createTestLibrary();
  generate = jest.spyOn(library.localAI, 'answerQuestion');
  budgetId = await seedItem(library, {
    title: 'Memo',
    body: 'We met upstairs. The budget review capped travel. Send the draft by Friday.',
  });
  await seedItem(library, { title: 'Canteen', body: 'Soup is served at noon.' });
  await runQueuedJobs(library);
});

function setModelOutput(output: object) {
  generate.mockResolvedValue(JSON.stringify({ found: true, answer: 'Yes.', ...output }));
}

function getLastPrompt() {
  return JSON.parse(generate.mock.lastCall[0].prompt);
}

function listPassageTitles(): string[] {
  return getLastPrompt().passages.map((passage: { title: string }) => passage.title);
}

async function readAnswer() {
  return (await readThreadPage(library.database, 0))[0];
}

describe('answers', () => {
  it('cites the supporting sentence', async () => {
    setModelOutput({ answer: 'Travel was capped [1].', sources: [1] });

    expect(await answerQuestion(library, { question })).toBe('answered');

    expect(await readAnswer()).toMatchObject({
      text: 'Travel was capped.',
      citations: [{ itemId: budgetId, quote: 'The budget review capped travel.' }],
    });
  });

  it('stores the question before its answer', async () => {
    await answerQuestion(library, { question });

    const messages = await listChatMessages(library.database, 0);
    expect(messages.map((message) => message.role)).toEqual(['assistant', 'user']);
  });

  it('marks the question and its answer for sync', async () => {
    await answerQuestion(library, { question });

    const changes = await library.database.query(
      `SELECT id FROM record_changes WHERE kind = 'chatMessage'`,
    );
    expect(changes).toHaveLength(2);
  });

  it('keeps the order of the thread when the clock is set back', async () => {
    await answerQuestion(library, { question });
    library.getCurrentTime = () => 1_000;

    await answerQuestion(library, { question: 'When is soup served?' });

    expect((await listChatMessages(library.database, 0))[1].text).toBe('When is soup served?');
  });

  it('supplies 8 chunks and cites at most 5 items', async () => {
    for (let index = 0; index < 9; index += 1) await seedItem(library, { body: 'Budget.' });
    setModelOutput({ sources: [1, 1, 2, 3, 4, 5, 6, 7, 8] });

    await answerQuestion(library, { question });

    expect(getLastPrompt().passages).toHaveLength(8);
    expect((await readAnswer()).citations).toHaveLength(5);
  });

  it('keeps a long item from crowding out a short one', async () => {
    await seedItem(library, { title: 'Long', body: 'The budget was agreed. '.repeat(400) });

    await answerQuestion(library, { question });

    expect(listPassageTitles()).toContain('Memo');
  });

  it.each([
    ['Parking permits are renewed in May.', 'When do I renew my parking permit?'],
    ['来週の予算会議は三階です。', '予算会議はどこで行われますか'],
    ['出張の予算は十万円です。', '予算はいくらですか？'],
  ])('finds %j by its words before it is embedded', async (body, text) => {
    await seedItem(library, { title: 'New', body });

    await answerQuestion(library, { question: text });

    expect(listPassageTitles()[0]).toBe('New');
  });

  it('answers by words when the embedder fails', async () => {
    jest.spyOn(library.localAI, 'embed').mockRejectedValue(new Error('embedding failed'));

    expect(await answerQuestion(library, { question })).toBe('answered');
  });

  it('fits the prompt into a small context window', async () => {
    await seedItem(library, { body: '予算会議を開きます。'.repeat(300) });
    jest.spyOn(library.localAI, 'getContextSize').mockResolvedValue(1_500);

    await answerQuestion(library, { question: '予算会議' });

    const { instructions, prompt, maxOutputTokens } = generate.mock.lastCall[0];
    expect(estimateTokenCount(instructions + prompt) + maxOutputTokens).toBeLessThan(1_500);
  });
});

describe('not found', () => {
  it('does not call the model when no chunk is relevant', async () => {
    expect(await answerQuestion(library, { question: 'When is the fire drill?' })).toBe('notFound');

    expect(generate).not.toHaveBeenCalled();
    expect(await readAnswer()).toMatchObject({ isNotFound: true, text: '', citations: [] });
  });

  it('is the outcome when the only source is deleted while the model runs', async () => {
    generate.mockImplementation(async () => {
      await deleteItem(library, budgetId);
      return JSON.stringify({ found: true, answer: 'Travel was capped.', sources: [1] });
    });

    await answerQuestion(library, { question });

    expect(await listChatMessages(library.database, 0)).toMatchObject([
      { isNotFound: true, text: '' },
      { text: question },
    ]);
  });

  it.each([
    ['finds no answer', { found: false, sources: [1] }],
    ['cites nothing', { sources: [] }],
    ['cites a passage that it was not given', { sources: [0, 9, 1.5] }],
  ])('is the outcome when the model %s', async (_reason, output) => {
    setModelOutput(output);

    expect(await answerQuestion(library, { question })).toBe('notFound');
  });
});

describe('follow-ups', () => {
  beforeEach(() => answerQuestion(library, { question }));

  it('retrieves with the previous question', async () => {
    await answerQuestion(library, { question: 'and when is it due?' });

    expect(getLastPrompt().previousQuestion).toBe(question);
    expect(listPassageTitles()[0]).toBe('Memo');
  });

  it('keeps the subject over two follow-ups', async () => {
    await answerQuestion(library, { question: 'and when is it due?' });

    expect(await answerQuestion(library, { question: 'Who owns that?' })).toBe('answered');
  });

  it('does not carry the subject into an unrelated question', async () => {
    expect(await answerQuestion(library, { question: 'When is the fire drill?' })).toBe('notFound');
  });
});

describe('about one item', () => {
  it('supplies no other item', async () => {
    await seedItem(library, { title: 'Other', body: 'Budget.' });

    await answerQuestion(library, { question, scopeItemId: budgetId });

    expect(listPassageTitles()).toEqual(['Memo']);
  });

  it.each(['Summarise this', 'What are the main points?'])('answers %j', async (text) => {
    expect(await answerQuestion(library, { question: text, scopeItemId: budgetId })).toBe(
      'answered',
    );
  });

  it('rejects when the item is deleted', async () => {
    await deleteItem(library, budgetId);

    await expect(
      answerQuestion(library, { question, scopeItemId: budgetId }),
    ).rejects.toMatchObject({ code: 'itemMissing' });
  });
});

describe('failures', () => {
  async function expectRejection(result: Promise<unknown>, code: string) {
    await expect(result).rejects.toMatchObject({ code });
    await library.modelMutex.waitForUnlock();
    expect(await listChatMessages(library.database, 0)).toEqual([]);
  }

  it.each([
    ['questionEmpty', ' \n\u200B'],
    ['questionTooLong', 'x'.repeat(501)],
  ])('rejects with %s', (code, text) =>
    expectRejection(answerQuestion(library, { question: text }), code),
  );

  it('stores nothing when the model fails', async () => {
    generate.mockRejectedValue(new CodedError('modelBusy', 'busy'));

    await expectRejection(answerQuestion(library, { question }), 'modelBusy');
  });

  it('cancels at once, and keeps the model locked until it has finished', async () => {
    const controller = new AbortController();
    let finishGeneration = (_output: string) => {};
    generate.mockImplementation(() => {
      controller.abort();
      return new Promise((resolve) => (finishGeneration = resolve));
    });

    const result = answerQuestion(library, { question, signal: controller.signal });
    await result.catch(() => undefined);

    expect(library.modelMutex.isLocked()).toBe(true);
    finishGeneration('{"found":true,"answer":"Late.","sources":[1]}');
    await expectRejection(result, 'cancelled');
  });
});

it('reports each step, waiting included', async () => {
  const onProgress = jest.fn();
  const release = await library.modelMutex.acquire();

  const result = answerQuestion(library, { question, onProgress });
  release();
  await result;

  expect(onProgress.mock.calls.flat()).toEqual(['waiting', 'searching', 'answering']);
});
