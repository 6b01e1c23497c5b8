import omit from 'lodash/omit';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { MortgageResponse } from '@/api';
import { useHomeActions } from '@/features/homes';
import { useRejectedEdits } from '@/offline';
import { BottomSheet, Button, ConfirmSheet, Notice, useShowToast } from '@/ui';

import { useRejectedEvent, type EventKind } from './useRejectedEvent';
import { useSaveEdit } from './useSaveEdit';

export interface EventEditorProps {
  homeId: string;
  mortgage: MortgageResponse;
  /** The id of an event of `mortgage`, or a new id to add one. */
  eventId: string;
  visible: boolean;
  onClose: () => void;
}

interface EventSheetProps<Values extends FieldValues, Fields>
  extends EventEditorProps, PropsWithChildren {
  kind: EventKind;
  form: UseFormReturn<Values, unknown, Fields>;
}

/** Saves, deletes or discards the event whose fields are `children`. */
export function EventSheet<Values extends FieldValues, Fields extends object>({
  homeId,
  mortgage,
  eventId,
  visible,
  onClose,
  kind,
  form,
  children,
}: EventSheetProps<Values, Fields>): ReactElement {
  const { t } = useTranslation(['mortgage', 'common']);
  const { updateHome } = useHomeActions();
  const { discardRejectedEdit } = useRejectedEdits();
  const rejectedEvent = useRejectedEvent(kind);
  const saveEdit = useSaveEdit();
  const showToast = useShowToast();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [originalEvent] = useState(mortgage[kind].find(({ id }) => id === eventId));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function writeEvent(id: string, fields: object | null): Promise<void> {
    return updateHome(homeId, { [kind]: { [id]: fields } });
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  function restoreEvent(): Promise<void> {
    // The server never accepts a deleted id again.
    return saveEdit(writeEvent(generateUuid(), omit(originalEvent, 'id')));
  }

  async function submitEvent(fields: Fields | null): Promise<void> {
    try {
      await writeEvent(eventId, fields);
      if (rejectedEvent && !originalEvent) await discardRejectedEdit(rejectedEvent.editId);
    } catch {
      setHasFailed(true);
      return;
    }
    onClose();
    showToast(
      fields
        ? { message: t(`${kind}.saved`), tone: 'success' }
        : {
            message: t(`${kind}.deleted`),
            action: { label: t('event.undo'), onPress: restoreEvent },
          },
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(originalEvent ? `${kind}.edit` : `${kind}.add`)}
      onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
      footer={
        <>
          {hasFailed && <Notice tone="danger" message={t('saveFailed')} />}
          <View className="flex-row gap-2.5">
            {originalEvent && (
              <Button
                variant="dangerText"
                icon="trash-outline"
                label={t('common:delete')}
                onPress={() => submitEvent(null)}
              />
            )}
            <Button
              className="flex-1"
              label={t('common:save')}
              loading={isSubmitting}
              onPress={form.handleSubmit(submitEvent)}
            />
          </View>
        </>
      }
    >
      {children}
      <ConfirmSheet
        destructive
        visible={isConfirmingDiscard}
        title={t('common:discard.title')}
        message={t('common:discard.message')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
