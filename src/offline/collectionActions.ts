import { v4 as generateUuid } from 'uuid';

import type { FileContent } from '@/platform';

import type { Change, Edit, StoredRecord, Subresource } from './edits';
import { appendEdit } from './queueRules';
import type { OfflineDispatch, OfflineState } from './state';
import { updateQueue } from './updateQueue';

/** Each action resolves once its edit is on disk, and rejects only if that write fails. */
export interface CollectionActions<CreateInput, Changes> {
  create(input: CreateInput): Promise<void>;
  /** Queues a create and an upload in one write, so that neither is stored without the other. */
  createWithFile(input: CreateInput, subresource: string, file: FileContent): Promise<void>;
  update(id: string, changes: Changes): Promise<void>;
  remove(id: string): Promise<void>;
  put(id: string, subresource: string, input: object): Promise<void>;
  upload(id: string, subresource: string, file: FileContent): Promise<void>;
  clear(id: string, subresource: string): Promise<void>;
}

interface ActionOptions {
  collectionPath: string;
  localFields?: string[];
  subresources?: Record<string, string[]>;
  getRecordName(state: OfflineState, edit: Edit): string | undefined;
}

export function createCollectionActions(
  dispatch: OfflineDispatch,
  { collectionPath, localFields, subresources = {}, getRecordName }: ActionOptions,
): CollectionActions<StoredRecord, object> {
  function buildEdit(recordId: string, change: Change): Edit {
    const queuedAt = new Date().toISOString();
    const edit: Edit = { ...change, id: generateUuid(), queuedAt, collectionPath, recordId };
    const recordName = dispatch((_dispatch, getState) => getRecordName(getState(), edit));
    return { ...edit, recordName };
  }

  function enqueueChange(recordId: string, change: Change, file?: FileContent): Promise<void> {
    const edit = buildEdit(recordId, change);
    const attachment = file && { editId: edit.id, file };
    return dispatch(updateQueue((queue) => appendEdit(queue, edit), attachment));
  }

  function getSubresource(name: string): Subresource {
    const fields = subresources[name];
    if (!fields) throw new Error(`Collection ${collectionPath} has no subresource "${name}".`);
    return { name, fields };
  }

  function createWithFile(input: StoredRecord, name: string, file: FileContent): Promise<void> {
    const create = buildEdit(input.id, { kind: 'create', input, localFields });
    const upload = buildEdit(input.id, { kind: 'upload', subresource: getSubresource(name) });
    const edits = [create, { ...upload, recordName: create.recordName }];
    const attachment = { editId: upload.id, file };
    return dispatch(updateQueue((queue) => edits.reduce(appendEdit, queue), attachment));
  }

  return {
    createWithFile,
    create: (input) => enqueueChange(input.id, { kind: 'create', input, localFields }),
    update: (id, input) => enqueueChange(id, { kind: 'update', input }),
    remove: (id) => enqueueChange(id, { kind: 'remove' }),
    put: (id, name, input) =>
      enqueueChange(id, { kind: 'put', subresource: getSubresource(name), input }),
    upload: (id, name, file) =>
      enqueueChange(id, { kind: 'upload', subresource: getSubresource(name) }, file),
    clear: (id, name) => enqueueChange(id, { kind: 'clear', subresource: getSubresource(name) }),
  };
}
