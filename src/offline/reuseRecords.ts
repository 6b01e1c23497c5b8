import isEqual from 'lodash/isEqual';
import { shallowEqual } from 'react-redux';

import type { StoredRecord } from './edits';

/** Returns the content of `records`, with the objects of `previousRecords` wherever it is equal. */
export function reuseRecords<Item extends StoredRecord>(
  previousRecords: Item[],
  records: Item[],
): Item[] {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  const reusedRecords = records.map((record) => {
    const previousRecord = previousById.get(record.id);
    return previousRecord && isEqual(previousRecord, record) ? previousRecord : record;
  });
  return shallowEqual(reusedRecords, previousRecords) ? previousRecords : reusedRecords;
}
