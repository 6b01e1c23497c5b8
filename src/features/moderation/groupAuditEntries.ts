import type { AuditEntryResponse, ImageKind } from '@/api';

/** Opening a case downloads its images within this time. */
const MAX_VIEW_INTERVAL_MS = 60_000;

export interface AuditGroup extends AuditEntryResponse {
  imageKinds: ImageKind[];
}

function isSameViewing(group: AuditGroup, entry: AuditEntryResponse): boolean {
  return (
    group.imageKind !== null &&
    entry.imageKind !== null &&
    !group.imageKinds.includes(entry.imageKind) &&
    group.moderator?.id === entry.moderator?.id &&
    group.subject?.id === entry.subject?.id &&
    Math.abs(Date.parse(group.createdAt) - Date.parse(entry.createdAt)) <= MAX_VIEW_INTERVAL_MS
  );
}

/** Merges adjacent views of one user's different images. A repeated view starts a new group. */
export function groupAuditEntries(entries: AuditEntryResponse[]): AuditGroup[] {
  const groups: AuditGroup[] = [];
  for (const entry of entries) {
    const imageKinds = entry.imageKind ? [entry.imageKind] : [];
    const lastGroup = groups.at(-1);
    if (lastGroup && isSameViewing(lastGroup, entry)) lastGroup.imageKinds.push(...imageKinds);
    else groups.push({ ...entry, imageKinds });
  }
  return groups;
}
