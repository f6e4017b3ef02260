import type { ItemListEntry } from '@/lib/items/list-items';
import { getEmbedderStatus, type EmbedderStatus } from '@/lib/search/embedder-status';
import { listRelatedItems } from '@/lib/search/related-items';
import { searchItems } from '@/lib/search/search-items';
import { SEARCH_PAGE_SIZE, type SearchPage, type SearchRequest } from '@/lib/search/search-types';

import { api, createQueryFn } from './api';

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchItems: build.infiniteQuery<SearchPage, SearchRequest, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({ totalCount }, _pages, lastPageIndex) =>
          (lastPageIndex + 1) * SEARCH_PAGE_SIZE < totalCount ? lastPageIndex + 1 : undefined,
      },
      queryFn: createQueryFn(({ library }, { queryArg, pageParam }) =>
        searchItems(library, queryArg, pageParam),
      ),
      providesTags: (_result, _error, { mode }) =>
        mode === 'meaning' ? ['Items', 'Labels', 'Embeddings'] : ['Items', 'Labels'],
    }),
    listRelatedItems: build.query<ItemListEntry[], string>({
      queryFn: createQueryFn(({ library }, itemId) => listRelatedItems(library.database, itemId)),
      providesTags: ['Items', 'Embeddings'],
    }),
    getEmbedderStatus: build.query<EmbedderStatus, void>({
      queryFn: createQueryFn(({ library }) => getEmbedderStatus(library)),
      providesTags: ['Items', 'Embeddings'],
    }),
  }),
});

export const { useSearchItemsInfiniteQuery, useListRelatedItemsQuery, useGetEmbedderStatusQuery } =
  searchApi;
