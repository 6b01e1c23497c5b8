import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useErrorMessage, type DecisionReason } from '@/api';
import { useIsOnline } from '@/offline';
import { Button, FormSheet, Notice, Text, useShowToast, type IconName, type Tone } from '@/ui';
import { ChoiceField, FormTextField, optionalText } from '@/ui/form';

const MAX_NOTE_LENGTH = 500;

interface ReasonSheetProps<Reason> {
  visible: boolean;
  icon: IconName;
  tone: Tone;
  texts: Record<'title' | 'message' | 'noteLabel' | 'confirm' | 'done', string>;
  /** One is required, unless the list is empty. `other` also requires a note. */
  reasons: readonly Reason[];
  /** A rejection is shown in the sheet, which keeps its input. */
  onSubmit: (values: { reason: Reason | null; note: string | null }) => Promise<unknown>;
  onClose: () => void;
}

/** The form of a report and of a moderator's decision: a preset reason and a free note. */
export function ReasonSheet<Reason extends DecisionReason>({
  texts,
  reasons,
  onSubmit,
  onClose,
  ...sheetProps
}: ReasonSheetProps<Reason>): ReactElement {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const schema = z
    .object({ reason: z.string().nullable(), note: optionalText({ maxLength: MAX_NOTE_LENGTH }) })
    .refine(({ reason }) => reason !== null || reasons.length === 0, {
      path: ['reason'],
      error: t('form.reasonRequired'),
    })
    .refine(({ reason, note }) => reason !== 'other' || note !== null, {
      path: ['note'],
      error: t('form.noteRequired'),
    });
  const {
    control,
    handleSubmit,
    reset,
    setError,
    formState: { dirtyFields, errors, isSubmitting },
  } = useForm({ resolver: zodResolver(schema), defaultValues: { reason: null, note: '' } });

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function submitForm({ reason, note }: z.output<typeof schema>): Promise<void> {
    try {
      await onSubmit({ reason: reasons.find((option) => option === reason) ?? null, note });
      closeSheet();
      showToast({ message: texts.done });
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <FormSheet
      {...sheetProps}
      title={texts.title}
      isDirty={dirtyFields.note === true}
      onClose={closeSheet}
      footer={
        <>
          {!isOnline && (
            <Notice tone="warning" icon="cloud-offline-outline" message={t('form.offline')} />
          )}
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button
            label={texts.confirm}
            variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={handleSubmit(submitForm)}
          />
        </>
      }
    >
      <Text variant="callout" color="secondary">
        {texts.message}
      </Text>
      {reasons.length > 0 && (
        <ChoiceField
          control={control}
          name="reason"
          label={t('form.reason')}
          options={reasons.map((value: DecisionReason) => ({
            value,
            label: t(`reasons.${value}`),
          }))}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={texts.noteLabel}
        placeholder={t('form.notePlaceholder')}
      />
    </FormSheet>
  );
}
