import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/ui';

import { useEntryActions, type Entry } from './collection';

interface DeleteEntryButtonProps {
  homeId: string;
  entry: Entry;
  onCloseForm: () => void;
}

export function DeleteEntryButton({
  homeId,
  entry,
  onCloseForm,
}: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation('statement');
  const { remove } = useEntryActions(homeId);
  const texts = t('delete', { returnObjects: true });

  return (
    <DeleteButton
      texts={entry.recurrence ? { ...texts, message: texts.recurringMessage } : texts}
      onBeforeDelete={onCloseForm}
      onDelete={() => remove(entry.id)}
    />
  );
}
