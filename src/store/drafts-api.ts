import type { Draft, DraftFields } from '@/lib/drafts/draft';
import { readDraft } from '@/lib/drafts/draft-rows';
import {
  createDraft,
  discardDraft,
  openEditDraft,
  updateDraftFields,
} from '@/lib/drafts/edit-drafts';
import { listDrafts, type DraftListEntry } from '@/lib/drafts/list-drafts';
import { saveDraft, type SaveRequest } from '@/lib/drafts/save-draft';
import type { ItemSource } from '@/lib/items/item-content';

import { api, createQueryFn } from './api';

const draftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDrafts: build.query<DraftListEntry[], void>({
      queryFn: createQueryFn(({ library }) => listDrafts(library.database)),
      providesTags: ['Drafts'],
    }),
    getDraft: build.query<Draft | null, string>({
      queryFn: createQueryFn(({ library }, id) => readDraft(library.database, id)),
      providesTags: ['Drafts'],
    }),
    /** Read once for the editor, which holds the fields from then on. */
    loadDraftForEditing: build.query<Draft | null, string>({
      queryFn: createQueryFn(({ library }, id) => readDraft(library.database, id)),
    }),
    createDraft: build.mutation<string, ItemSource>({
      queryFn: createQueryFn(({ library }, source) => createDraft(library, source)),
    }),
    openEditDraft: build.mutation<string, string>({
      queryFn: createQueryFn(({ library }, itemId) => openEditDraft(library, itemId)),
    }),
    updateDraftFields: build.mutation<void, { id: string; changes: Partial<DraftFields> }>({
      queryFn: createQueryFn(({ library }, { id, changes }) =>
        updateDraftFields(library, id, changes),
      ),
      invalidatesTags: ['Drafts'],
    }),
    saveDraft: build.mutation<string, SaveRequest>({
      queryFn: createQueryFn(({ library }, request) => saveDraft(library, request)),
      invalidatesTags: ['Drafts', 'Items', 'Labels'],
    }),
    discardDraft: build.mutation<void, string>({
      queryFn: createQueryFn(({ library }, id) => discardDraft(library, id)),
      invalidatesTags: ['Drafts'],
    }),
  }),
});

export const {
  useListDraftsQuery,
  useGetDraftQuery,
  useLoadDraftForEditingQuery,
  useCreateDraftMutation,
  useOpenEditDraftMutation,
  useUpdateDraftFieldsMutation,
  useSaveDraftMutation,
  useDiscardDraftMutation,
} = draftsApi;
