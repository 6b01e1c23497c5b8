export { ENTRY_CATEGORY_STYLES, isIncomeEntryCategory } from './categories';
export { entryCollection, useEntries, type Entry } from './collection';
export { EditEntryScreen } from './EditEntryScreen';
export { EntriesScreen } from './EntriesScreen';
export { EntryForm } from './EntryForm';
export { getEntriesHref, getEntryHref, getNewEntryHref } from './hrefs';
export { listOccurrences } from './recurrence';
