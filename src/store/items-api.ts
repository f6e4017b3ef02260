import { deleteItem } from '@/lib/items/delete-item';
import { readItemDetail, type ItemDetail } from '@/lib/items/item-detail';
import {
  countItems,
  ITEM_PAGE_SIZE,
  listRecentItems,
  type ItemListEntry,
} from '@/lib/items/list-items';
import { clearConflictMark, setItemPinned } from '@/lib/items/update-item';
import { requestOrganising } from '@/lib/organise/ai-status';

import { api, createQueryFn } from './api';

const itemsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRecentItems: build.infiniteQuery<ItemListEntry[], void, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, lastPageIndex) =>
          lastPage.length === ITEM_PAGE_SIZE ? lastPageIndex + 1 : undefined,
      },
      queryFn: createQueryFn(({ library }, { pageParam }) =>
        listRecentItems(library.database, pageParam),
      ),
      providesTags: ['Items'],
    }),
    countItems: build.query<number, void>({
      queryFn: createQueryFn(({ library }) => countItems(library.database)),
      providesTags: ['Items'],
    }),
    getItem: build.query<ItemDetail | null, string>({
      queryFn: createQueryFn(({ library }, id) => readItemDetail(library.database, id)),
      providesTags: ['Items'],
    }),
    setItemPinned: build.mutation<void, { id: string; isPinned: boolean }>({
      queryFn: createQueryFn(({ library }, { id, isPinned }) =>
        setItemPinned(library, id, isPinned),
      ),
      invalidatesTags: ['Items'],
    }),
    clearConflictMark: build.mutation<void, string>({
      queryFn: createQueryFn(({ library }, id) => clearConflictMark(library, id)),
      invalidatesTags: ['Items'],
    }),
    rerunAI: build.mutation<void, string>({
      queryFn: createQueryFn(({ library }, id) => requestOrganising(library, id)),
      invalidatesTags: ['Items'],
    }),
    deleteItem: build.mutation<void, string>({
      queryFn: createQueryFn(({ library }, id) => deleteItem(library, id)),
      invalidatesTags: ['Items', 'Labels', 'Drafts', 'Chat'],
    }),
  }),
});

export const {
  useListRecentItemsInfiniteQuery,
  useCountItemsQuery,
  useGetItemQuery,
  useSetItemPinnedMutation,
  useClearConflictMarkMutation,
  useRerunAIMutation,
  useDeleteItemMutation,
} = itemsApi;
