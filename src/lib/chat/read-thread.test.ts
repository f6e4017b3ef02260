import { deleteItem } from '@/lib/items/delete-item';
import { createSection, sliceSection } from '@/lib/search/sections';

import { createTestLibrary, type TestLibrary } from '../../../test/create-test-library';
import { editItem, seedItem } from '../../../test/seed-item';
import {
  clearChatThread,
  readChatMessage,
  writeChatMessage,
  type ChatMessage,
} from './chat-messages';
import { getChecksum } from './checksum';
import { createCitation } from './citations';
import { readThreadPage } from './read-thread';

const BODY = 'We met. Travel is capped.';

let library: TestLibrary;
let itemId: string;
let message: ChatMessage;

beforeEach(async () => {
  library = await createTestLibrary();
  itemId = await seedItem(library, { title: 'Memo', body: BODY });
  const sentence = sliceSection(createSection(BODY, null), { start: 8, end: BODY.length });
  message = {
    id: 'answer',
    role: 'assistant',
    text: 'Yes.',
    isNotFound: false,
    citations: [createCitation(itemId, sentence)],
    scopeItemId: null,
    createdAt: 1_000,
  };
  await writeChatMessage(library.database, message);
});

async function readCitation() {
  return (await readThreadPage(library.database, 0))[0].citations[0];
}

it('reads a message back as it was written', async () => {
  expect(await readChatMessage(library.database, 'answer')).toEqual(message);
});

it('keeps the checksum that stored citations hold', () => {
  expect(getChecksum('ab')).toBe(97 * 16_777_619 + 98);
});

it('follows the cited sentence when an edit moves it', async () => {
  await editItem(library, itemId, { body: `😀 First. ${BODY}` });

  expect(await readCitation()).toMatchObject({
    quote: 'Travel is capped.',
    passage: { start: 18, end: 35 },
  });
});

it('quotes nothing when an edit changes the cited sentence', async () => {
  await editItem(library, itemId, { body: 'We met. Travel is raised.' });

  expect(await readCitation()).toMatchObject({ title: 'Memo', quote: null, passage: null });
});

it('shows nothing of a deleted item', async () => {
  await deleteItem(library, itemId);

  expect(await readCitation()).toEqual({ itemId, isDeleted: true });
});

it('marks each message for sync when the thread is cleared', async () => {
  await clearChatThread(library);

  expect(await readThreadPage(library.database, 0)).toEqual([]);
  expect(
    await library.database.query(`SELECT id FROM record_changes WHERE kind = 'chatMessage'`),
  ).toEqual([{ id: 'answer' }]);
});
