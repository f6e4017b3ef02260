import type { Draft } from '@/lib/drafts/draft';
import { readDraft } from '@/lib/drafts/draft-rows';
import { listMissingFiles } from '@/lib/recording/missing-files';
import type { SpeechSupport } from '@/services/speech-recognizer';

import { api, createQueryFn } from './api';

const recordingApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Read once. Sharing `getDraft`'s cache entry would hand the editor the empty draft. */
    getRecordingDraft: build.query<Draft | null, string>({
      queryFn: createQueryFn(({ library }, id) => readDraft(library.database, id)),
    }),
    /** An undefined language is the device's. */
    getSpeechSupport: build.query<SpeechSupport, string | undefined>({
      queryFn: createQueryFn(({ library }, language) => library.localAI.getSpeechSupport(language)),
    }),
    downloadSpeechLanguage: build.mutation<void, string>({
      queryFn: createQueryFn(({ library }, language) =>
        library.localAI.downloadSpeechLanguage(language),
      ),
    }),
    listMissingAudio: build.query<string[], string[]>({
      queryFn: createQueryFn(({ library }, paths) => listMissingFiles(library.fileStore, paths)),
      providesTags: ['Items'],
    }),
  }),
});

export const {
  useGetRecordingDraftQuery,
  useGetSpeechSupportQuery,
  useDownloadSpeechLanguageMutation,
  useListMissingAudioQuery,
} = recordingApi;
