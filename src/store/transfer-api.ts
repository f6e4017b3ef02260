import { measureLibrary, type LibrarySize } from '@/lib/archive/measure-library';
import { shareItem, type ItemFileType } from '@/lib/share/share-item';

import { api, createQueryFn } from './api';
import type { RootState } from './root-reducer';
import { selectSettings } from './settings-slice';

const transferApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Measuring asks for the size of every media file, and each AI result invalidates `Items`.
    // So the cache key is the number of items instead.
    measureLibrary: build.query<LibrarySize, { itemCount: number }>({
      queryFn: createQueryFn(({ library }, _key, signal) => measureLibrary(library, signal)),
      providesTags: ['Chat', 'Profile'],
    }),
    shareItem: build.mutation<void, { itemId: string; type: ItemFileType }>({
      queryFn: createQueryFn(({ library, services }, { itemId, type }) =>
        shareItem(library, services.shareService, itemId, type),
      ),
    }),
  }),
});

export const { useMeasureLibraryQuery, useShareItemMutation } = transferApi;

export function selectIsOnlyCopy(state: RootState): boolean {
  const { syncEnabled, lastExportAt } = selectSettings(state);
  return !syncEnabled && lastExportAt === null;
}
