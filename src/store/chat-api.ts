import { suggestQuestions, type QuestionSuggestion } from '@/lib/ask/suggest-questions';
import { CHAT_PAGE_SIZE, clearChatThread } from '@/lib/chat/chat-messages';
import { readThreadPage, type ThreadMessage } from '@/lib/chat/read-thread';

import { api, createQueryFn } from './api';

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    listThreadMessages: build.infiniteQuery<ThreadMessage[], void, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, lastPageIndex) =>
          lastPage.length === CHAT_PAGE_SIZE ? lastPageIndex + 1 : undefined,
      },
      queryFn: createQueryFn(({ library }, { pageParam }) =>
        readThreadPage(library.database, pageParam),
      ),
      providesTags: ['Chat', 'Items'],
    }),
    suggestQuestions: build.query<QuestionSuggestion[], void>({
      queryFn: createQueryFn(({ library }) => suggestQuestions(library.database)),
      providesTags: ['Items', 'Labels'],
    }),
    clearThread: build.mutation<void, void>({
      queryFn: createQueryFn(({ library }) => clearChatThread(library)),
      invalidatesTags: ['Chat'],
    }),
  }),
});

export const {
  useListThreadMessagesInfiniteQuery,
  useSuggestQuestionsQuery,
  useClearThreadMutation,
} = chatApi;
