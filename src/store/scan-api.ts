import { addPage, movePage, removePage, retakePage, rotatePage } from '@/lib/scan/edit-pages';
import type { PageKey } from '@/lib/scan/page-rows';

import { api, createQueryFn } from './api';

const scanApi = api.injectEndpoints({
  endpoints: (build) => ({
    addPage: build.mutation<void, { draftId: string; photoUri: string }>({
      queryFn: createQueryFn((context, { draftId, photoUri }) =>
        addPage(context, draftId, photoUri),
      ),
      invalidatesTags: ['Drafts'],
    }),
    retakePage: build.mutation<void, PageKey & { photoUri: string }>({
      queryFn: createQueryFn((context, { photoUri, ...key }) => retakePage(context, key, photoUri)),
      invalidatesTags: ['Drafts'],
    }),
    rotatePage: build.mutation<void, PageKey>({
      queryFn: createQueryFn((context, key) => rotatePage(context, key)),
      invalidatesTags: ['Drafts'],
    }),
    movePage: build.mutation<void, PageKey & { targetIndex: number }>({
      queryFn: createQueryFn(({ library }, { targetIndex, ...key }) =>
        movePage(library, key, targetIndex),
      ),
      invalidatesTags: ['Drafts'],
    }),
    removePage: build.mutation<void, PageKey>({
      queryFn: createQueryFn(({ library }, key) => removePage(library, key)),
      invalidatesTags: ['Drafts'],
    }),
  }),
});

export const {
  useAddPageMutation,
  useRetakePageMutation,
  useRotatePageMutation,
  useMovePageMutation,
  useRemovePageMutation,
} = scanApi;
