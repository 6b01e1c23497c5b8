import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import partition from 'lodash/partition';

import type { ApiError } from '@/api';

import { getRecordPath, isGoneError, type Edit, type Queue, type Rejection } from './edits';

/** No edit must follow one of another lane, so a large upload need not delay a chat message. */
export const LANES = ['records', 'messages'] as const;
export type Lane = (typeof LANES)[number];

export function getLane({ collectionPath }: Pick<Edit, 'collectionPath'>): Lane {
  return collectionPath.startsWith('/chats/') ? 'messages' : 'records';
}

/** Reports whether `edit` targets the record of `other` or one of that record's children. */
function isWithinRecord(edit: Edit, other: Edit): boolean {
  return `${getRecordPath(edit)}/`.startsWith(`${getRecordPath(other)}/`);
}

function isUpdateOfRecord(edit: Edit, recordId: string): edit is Edit & { kind: 'update' } {
  return edit.kind === 'update' && edit.recordId === recordId;
}

function isWaiting({ waiting }: Queue, edit: Edit): boolean {
  return waiting.some(({ id }) => id === edit.id);
}

/** Reports whether the result could differ if `edit` were sent before `earlierEdit`. */
function mustFollow(edit: Edit, earlierEdit: Edit): boolean {
  return (
    getRecordPath(edit) === getRecordPath(earlierEdit) ||
    (earlierEdit.kind === 'create' && isWithinRecord(edit, earlierEdit)) ||
    (edit.kind === 'remove' && isWithinRecord(earlierEdit, edit))
  );
}

/** Returns the first edit that is not in `skippedIds` and need not follow an earlier one. */
export function findNextEdit(waiting: Edit[], skippedIds: Set<string>): Edit | undefined {
  return waiting.find(
    (edit, index) =>
      !skippedIds.has(edit.id) &&
      !waiting.slice(0, index).some((earlierEdit) => mustFollow(edit, earlierEdit)),
  );
}

/** Returns the edits that lack their record if `edit` is cancelled, or is refused with `error`. */
export function getDependents(waiting: Edit[], edit: Edit, error?: ApiError): Edit[] {
  const isRecordMissing = edit.kind === 'create' || (error !== undefined && isGoneError(error));
  if (!isRecordMissing) return [];
  return waiting.filter((other) => other.id !== edit.id && isWithinRecord(other, edit));
}

/** Returns the input to correct: that of the rejected edit, with its record's later updates. */
export function getRejectedInput({ edit, dependents }: Rejection): object {
  const updates = dependents.filter((dependent) => isUpdateOfRecord(dependent, edit.recordId));
  return Object.assign({}, ...[edit, ...updates].map((each) => 'input' in each && each.input));
}

/**
 * Appends `edit`. A create that corrects a rejected create replaces it and queues its dependents
 * again, without the updated fields that the correction sets. A remove drops the rejections of its
 * record.
 */
export function appendEdit(queue: Queue, edit: Edit): Queue {
  const waiting = [...queue.waiting, edit];
  if (edit.kind === 'remove') {
    const rejections = queue.rejections.filter(
      (rejection) => !isWithinRecord(rejection.edit, edit),
    );
    return { ...queue, waiting, rejections };
  }
  if (edit.kind !== 'create') return { ...queue, waiting };

  const [corrected, rejections] = partition(
    queue.rejections,
    (rejection) => rejection.edit.recordId === edit.recordId,
  );
  const dependents = corrected
    .flatMap((rejection) => rejection.dependents)
    .flatMap((dependent): Edit[] => {
      if (!isUpdateOfRecord(dependent, edit.recordId)) return [dependent];
      const input = omit(dependent.input, Object.keys(edit.input));
      return isEmpty(input) ? [] : [{ ...dependent, input }];
    });
  return { ...queue, waiting: [...waiting, ...dependents], rejections };
}

export function removeEdit(queue: Queue, editId: string): Queue {
  return { ...queue, waiting: queue.waiting.filter((edit) => edit.id !== editId) };
}

/** Drops `edit` and its dependents, unless the server has answered it in the meantime. */
export function cancelEdit(queue: Queue, edit: Edit): Queue {
  if (!isWaiting(queue, edit)) return queue;
  const { waiting } = removeEdit(queue, edit.id);
  return { ...queue, waiting: difference(waiting, getDependents(waiting, edit)) };
}

/** Moves `edit` and its dependents to the rejections, unless it was cancelled in the meantime. */
export function rejectEdit(queue: Queue, edit: Edit, error: ApiError): Queue {
  if (!isWaiting(queue, edit)) return queue;
  const dependents = getDependents(queue.waiting, edit, error);
  const waiting = difference(removeEdit(queue, edit.id).waiting, dependents);
  const isRemovedByUser = dependents.some(
    ({ kind, recordId }) => kind === 'remove' && recordId === edit.recordId,
  );
  if (isRemovedByUser) return { ...queue, waiting };
  return { ...queue, waiting, rejections: [...queue.rejections, { edit, error, dependents }] };
}

/** Queues a rejected edit and its dependents again, unchanged. */
export function retryRejection(queue: Queue, editId: string): Queue {
  const edits = queue.rejections
    .filter(({ edit }) => edit.id === editId)
    .flatMap(({ edit, dependents }) => [edit, ...dependents]);
  return { ...removeRejection(queue, editId), waiting: [...queue.waiting, ...edits] };
}

export function removeRejection(queue: Queue, editId: string): Queue {
  return { ...queue, rejections: queue.rejections.filter(({ edit }) => edit.id !== editId) };
}
