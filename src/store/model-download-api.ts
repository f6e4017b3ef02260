import { api, createQueryFn } from './api';

const modelDownloadApi = api.injectEndpoints({
  endpoints: (build) => ({
    downloadModel: build.mutation<void, void>({
      queryFn: createQueryFn(({ services }) => services.localAI.downloadModel()),
    }),
  }),
});

export const { useDownloadModelMutation } = modelDownloadApi;
