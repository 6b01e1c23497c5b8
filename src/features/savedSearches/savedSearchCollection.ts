import type {
  CreateSavedSearchRequest,
  SavedSearchResponse,
  UpdateSavedSearchRequest,
} from '@/api';
import { defineCollection } from '@/offline';

export const MAX_SAVED_SEARCH_COUNT = 20;
export const MAX_NAME_LENGTH = 60;

export const savedSearchCollection = defineCollection<
  SavedSearchResponse,
  Required<CreateSavedSearchRequest>,
  UpdateSavedSearchRequest
>({
  getPath: () => '/saved-searches',
  buildRecord: (input, queuedAt) => ({ ...input, createdAt: queuedAt }),
  describeRecord: ({ name }) => name,
});
