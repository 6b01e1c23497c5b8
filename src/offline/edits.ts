import omit from 'lodash/omit';

import type { ApiError, ApiRequest } from '@/api';

export interface StoredRecord {
  id: string;
}

/** A URL segment under a record, and the record's fields that show its content. */
export interface Subresource {
  name: string;
  fields: string[];
}

export type Change =
  | { kind: 'create'; input: object; localFields?: string[] }
  | { kind: 'update'; input: object }
  | { kind: 'remove' }
  | { kind: 'put'; subresource: Subresource; input: object }
  | { kind: 'upload' | 'clear'; subresource: Subresource };

/** One queued write. This type is a stored format: see `MIGRATIONS` in `QueueStorage.ts`. */
export type Edit = Change & {
  id: string;
  queuedAt: string;
  collectionPath: string;
  recordId: string;
  /** The record as the user knew it, which may have left the cache when the edit is rejected. */
  recordName?: string;
};

export interface Rejection {
  edit: Edit;
  error: ApiError;
  /** The later edits that cannot succeed without `edit`. */
  dependents: Edit[];
}

export interface Queue {
  waiting: Edit[];
  rejections: Rejection[];
  /** True from the loss of a corrupt stored queue until the user dismisses the notice. */
  wasUnreadable?: boolean;
}

export const EMPTY_QUEUE: Queue = { waiting: [], rejections: [] };

/** Followed by an edit's id, it is the path of a file that is not uploaded yet. */
export const QUEUED_FILE_PREFIX = 'queued-file:';

/** Marks a file that the app has encrypted, which may be stored outside the encrypted storage. */
export const CIPHERTEXT_MIME_TYPE = 'application/vnd.soglia.vault';

export function getRecordPath({ collectionPath, recordId }: Edit): string {
  return `${collectionPath}/${recordId}`;
}

export function isGoneError({ status }: ApiError): boolean {
  return status === 404 || status === 410;
}

export function buildRequest(edit: Edit): ApiRequest {
  const recordPath = getRecordPath(edit);
  switch (edit.kind) {
    case 'create':
      return {
        method: 'POST',
        url: edit.collectionPath,
        body: omit(edit.input, edit.localFields ?? []),
      };
    case 'update':
      return { method: 'PATCH', url: recordPath, body: edit.input };
    case 'remove':
      return { method: 'DELETE', url: recordPath };
    case 'put':
      return { method: 'PUT', url: `${recordPath}/${edit.subresource.name}`, body: edit.input };
    case 'upload':
      return { method: 'PUT', url: `${recordPath}/${edit.subresource.name}` };
    case 'clear':
      return { method: 'DELETE', url: `${recordPath}/${edit.subresource.name}` };
  }
}

/** Returns the values that `edit` gives to the fields of its record. */
export function getChangedFields(edit: Edit): object {
  switch (edit.kind) {
    case 'create':
    case 'update':
      return edit.input;
    case 'remove':
      return {};
    case 'put':
      return fillFields(edit.subresource, edit.input);
    case 'upload':
      return fillFields(edit.subresource, QUEUED_FILE_PREFIX + edit.id);
    case 'clear':
      return fillFields(edit.subresource, null);
  }
}

function fillFields({ fields }: Subresource, value: unknown): object {
  return Object.fromEntries(fields.map((field) => [field, value]));
}
