import { getChangedFields, type Edit, type StoredRecord } from './edits';

/** `isWaiting` is true while the queue holds an edit of the record. */
export type WithSyncStatus<Item> = Item & { isWaiting: boolean };

export interface OverlayRules<Item, CreateInput, Changes> {
  /** Builds the record that is shown until the server answers. `queuedAt` is an ISO instant. */
  buildRecord(input: CreateInput, queuedAt: string): Item;
  /** Replaces the default merge of an update, for example to clear a derived field. */
  applyChanges?(record: Item, changes: Changes): Item;
  /** By subresource name, replaces the default of a put, which assigns its input to the fields. */
  applyPut?: Record<string, (record: Item, input: never) => Item>;
}

/** Returns `records` as they will be once the server has accepted `edits`. New records are last. */
export function applyEdits<Item extends StoredRecord, CreateInput, Changes>(
  records: Item[],
  edits: Edit[],
  rules: OverlayRules<Item, CreateInput, Changes>,
): WithSyncStatus<Item>[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const edit of edits) {
    const record = applyEdit(recordsById.get(edit.recordId), edit, rules);
    if (record) recordsById.set(edit.recordId, record);
    else recordsById.delete(edit.recordId);
  }
  const waitingIds = new Set(edits.map((edit) => edit.recordId));
  return [...recordsById.values()].map((record) => ({
    ...record,
    isWaiting: waitingIds.has(record.id),
  }));
}

function applyEdit<Item, CreateInput, Changes>(
  record: Item | undefined,
  edit: Edit,
  { buildRecord, applyChanges, applyPut }: OverlayRules<Item, CreateInput, Changes>,
): Item | undefined {
  // A created record is already cached if the response was lost and a list has returned it since.
  if (edit.kind === 'create')
    return record ?? buildRecord(edit.input as CreateInput, edit.queuedAt);
  if (edit.kind === 'remove' || !record) return undefined;
  if (edit.kind === 'update' && applyChanges) return applyChanges(record, edit.input as Changes);
  if (edit.kind === 'put') {
    const applyInput = applyPut?.[edit.subresource.name];
    // Each rule declares its own input type, which the stored edit does not carry.
    if (applyInput) return applyInput(record, edit.input as never);
  }
  return { ...record, ...getChangedFields(edit) };
}
