import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormSheet, Notice } from '@/ui';
import { FormTextField, optionalText } from '@/ui/form';

const schema = z.object({ note: optionalText({ maxLength: 2000 }) });

interface NoteSheetProps {
  visible: boolean;
  note: string;
  onSave: (note: string | null) => Promise<void>;
  onClose: () => void;
}

export function NoteSheet({ visible, note, onSave, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation('buyer');
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(schema),
    values: { note },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting } = formState;

  function closeSheet(): void {
    reset(undefined, { keepDirtyValues: false });
    onClose();
  }

  const submitNote = handleSubmit(async (values) => {
    try {
      if (isDirty) await onSave(values.note);
      closeSheet();
    } catch {
      setError('root', { message: t('saveFailed') });
    }
  });

  return (
    <FormSheet
      visible={visible}
      isDirty={isDirty}
      icon="lock-closed-outline"
      title={t('note.title')}
      subtitle={t('note.privacy')}
      onClose={closeSheet}
      footer={<Button label={t('note.save')} loading={isSubmitting} onPress={submitNote} />}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="note"
        label={t('note.label')}
        placeholder={t('note.placeholder')}
      />
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
    </FormSheet>
  );
}
