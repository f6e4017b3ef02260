import { trimWorkProfile } from '@/lib/profile/profile-limits';
import { readWorkProfile, saveWorkProfile, type WorkProfile } from '@/lib/profile/work-profile';

import { api, createQueryFn } from './api';

const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWorkProfile: build.query<WorkProfile, void>({
      queryFn: createQueryFn(({ library }) => readWorkProfile(library.database)),
      providesTags: ['Profile'],
    }),
    saveWorkProfile: build.mutation<void, WorkProfile>({
      queryFn: createQueryFn(({ library }, profile) =>
        saveWorkProfile(library, trimWorkProfile(profile)),
      ),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const { useGetWorkProfileQuery, useSaveWorkProfileMutation } = profileApi;
