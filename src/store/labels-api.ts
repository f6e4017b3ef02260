import { createLabel, deleteLabel, mergeLabel, renameLabel } from '@/lib/labels/edit-labels';
import type { Label, LabelKind } from '@/lib/labels/label';
import {
  countUncategorisedItems,
  listLabelCounts,
  listLabels,
  type ItemCounts,
  type LabelCount,
  type LabelUsage,
} from '@/lib/labels/list-labels';

import { api, createQueryFn } from './api';

const labelsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLabels: build.query<LabelUsage[], LabelKind>({
      queryFn: createQueryFn(({ library }, kind) => listLabels(library.database, kind)),
      providesTags: ['Labels'],
    }),
    listLabelCounts: build.query<LabelCount[], LabelKind>({
      queryFn: createQueryFn(({ library }, kind) => listLabelCounts(library.database, kind)),
      providesTags: ['Labels'],
    }),
    countUncategorisedItems: build.query<ItemCounts, void>({
      queryFn: createQueryFn(({ library }) => countUncategorisedItems(library.database)),
      providesTags: ['Labels'],
    }),
    createLabel: build.mutation<Label, { kind: LabelKind; name: string }>({
      queryFn: createQueryFn(({ library }, { kind, name }) => createLabel(library, kind, name)),
      invalidatesTags: ['Labels'],
    }),
    renameLabel: build.mutation<Label | null, { kind: LabelKind; id: string; name: string }>({
      queryFn: createQueryFn(({ library }, { kind, id, name }) =>
        renameLabel(library, kind, id, name),
      ),
      invalidatesTags: ['Labels', 'Items'],
    }),
    mergeLabel: build.mutation<void, { kind: LabelKind; id: string; targetId: string }>({
      queryFn: createQueryFn(({ library }, { kind, id, targetId }) =>
        mergeLabel(library, kind, id, targetId),
      ),
      invalidatesTags: ['Labels', 'Items'],
    }),
    deleteLabel: build.mutation<void, { kind: LabelKind; id: string }>({
      queryFn: createQueryFn(({ library }, { kind, id }) => deleteLabel(library, kind, id)),
      invalidatesTags: ['Labels', 'Items'],
    }),
  }),
});

export const {
  useListLabelsQuery,
  useListLabelCountsQuery,
  useCountUncategorisedItemsQuery,
  useCreateLabelMutation,
  useRenameLabelMutation,
  useMergeLabelMutation,
  useDeleteLabelMutation,
} = labelsApi;
