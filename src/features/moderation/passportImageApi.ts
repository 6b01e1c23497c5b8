import { api, type ImageKind } from '@/api';
import type { FileContent } from '@/platform';

export const { useLoadPassportImageQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    loadPassportImage: build.query<FileContent, { submissionId: string; kind: ImageKind }>({
      query: ({ submissionId, kind }) => ({
        url: `/moderation/passports/${submissionId}/image`,
        params: { kind },
        responseType: 'file',
      }),
      // The image leaves memory with its screen, so every later view is requested and logged.
      keepUnusedDataFor: 0,
    }),
  }),
});
