import partition from 'lodash/partition';

import type { ApiError } from '@/api';

import { getRecordPath, isGoneError, type Edit, type Queue, type Rejection } from './edits';

/** Reports whether `edit` targets the record of `other` or one of that record's children. */
function isWithinRecord(edit: Edit, other: Edit): boolean {
  return `${getRecordPath(edit)}/`.startsWith(`${getRecordPath(other)}/`);
}

function isUpdateOfRecord(edit: Edit, recordId: string): boolean {
  return edit.kind === 'update' && edit.recordId === recordId;
}

/** Returns the input to correct: that of the rejected edit, with its record's later updates. */
export function getRejectedInput({ edit, dependents }: Rejection): object {
  const updates = dependents.filter((dependent) => isUpdateOfRecord(dependent, edit.recordId));
  return Object.assign({}, ...[edit, ...updates].map((each) => 'input' in each && each.input));
}

/**
 * Appends `edit`. A create that corrects a rejected create replaces it and queues its dependents
 * again, except for the updates that `getRejectedInput` has already merged into the input. A remove
 * drops the rejections of its record.
 */
export function appendEdit({ waiting, rejections }: Queue, edit: Edit): Queue {
  if (edit.kind === 'remove') {
    const remaining = rejections.filter((rejection) => !isWithinRecord(rejection.edit, edit));
    return { waiting: [...waiting, edit], rejections: remaining };
  }
  const [corrected, remaining] = partition(
    rejections,
    (rejection) => edit.kind === 'create' && rejection.edit.recordId === edit.recordId,
  );
  const dependents = corrected
    .flatMap((rejection) => rejection.dependents)
    .filter((dependent) => !isUpdateOfRecord(dependent, edit.recordId));
  return { waiting: [...waiting, edit, ...dependents], rejections: remaining };
}

export function removeEdit(queue: Queue, editId: string): Queue {
  return { ...queue, waiting: queue.waiting.filter((edit) => edit.id !== editId) };
}

/** Moves `edit` to the rejections, with the edits that need a record that does not exist. */
export function rejectEdit(queue: Queue, edit: Edit, error: ApiError): Queue {
  const isRecordMissing = edit.kind === 'create' || isGoneError(error);
  const [dependents, waiting] = partition(
    removeEdit(queue, edit.id).waiting,
    (laterEdit) => isRecordMissing && isWithinRecord(laterEdit, edit),
  );
  const isRemovedByUser = dependents.some(
    ({ kind, recordId }) => kind === 'remove' && recordId === edit.recordId,
  );
  if (isRemovedByUser) return { ...queue, waiting };
  return { waiting, rejections: [...queue.rejections, { edit, error, dependents }] };
}

export function removeRejection(queue: Queue, editId: string): Queue {
  return { ...queue, rejections: queue.rejections.filter(({ edit }) => edit.id !== editId) };
}
