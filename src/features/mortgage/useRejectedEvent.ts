import type { UpdateHomeRequest } from '@/api';
import { useEditToCorrect } from '@/offline';

export type EventKind = 'rateChanges' | 'prepayments';

type EventFields<Kind extends EventKind> = NonNullable<UpdateHomeRequest[Kind]>[string];

/** Returns the event of `kind` in the rejected edit that the route names, if there is one. */
export function useRejectedEvent<Kind extends EventKind>(
  kind: Kind,
): { editId: string; fields: EventFields<Kind> | undefined } | undefined {
  const edit = useEditToCorrect();
  if (!edit || !(kind in edit.input)) return undefined;
  const input = edit.input as Record<Kind, Record<string, EventFields<Kind>>>;
  return { editId: edit.id, fields: Object.values<EventFields<Kind>>(input[kind])[0] };
}
