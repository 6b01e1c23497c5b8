import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { pickChangedFields, useEditToCorrect, useRejectedEdits } from '@/offline';

import { useEntryActions, type Entry, type EntryFields } from './collection';

interface EntryDraft {
  /** The stored fields, overridden by the input of a rejected edit under correction. */
  initialFields: Partial<EntryFields>;
  /** Queues a create, or a patch of the changed fields. Rejects only if storage fails. */
  saveFields: (fields: EntryFields) => Promise<void>;
}

export function useEntryDraft(homeId: string, entry: Entry | undefined): EntryDraft {
  const { create, update } = useEntryActions(homeId);
  const { discardRejectedEdit } = useRejectedEdits();
  const rejectedEdit = useEditToCorrect();
  // A diff against the live `entry` would revert edits that arrive from another device.
  const [originalEntry] = useState(entry);
  const [entryId] = useState(() => entry?.id ?? rejectedEdit?.recordId ?? generateUuid());

  async function saveFields(fields: EntryFields): Promise<void> {
    if (originalEntry) {
      const changes = pickChangedFields(originalEntry, fields);
      if (!isEmpty(changes)) await update(entryId, changes);
    } else {
      await create({ id: entryId, ...fields });
    }
    if (rejectedEdit) await discardRejectedEdit(rejectedEdit.id);
  }

  return { initialFields: { ...originalEntry, ...rejectedEdit?.input }, saveFields };
}
