import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useErrorMessage } from '@/api';
import { getHomeHref, type Home } from '@/features/homes';
import { MAX_DOCUMENT_TITLE_LENGTH } from '@/features/vault';
import { i18n } from '@/i18n';
import { ActionBar, Button, Card, Page, useDiscardGuard, useGoBack, useShowToast } from '@/ui';
import { ChoiceField, FormTextField, optionalText } from '@/ui/form';

import { DOCUMENT_TYPES, type DocumentType } from './documentTypes';

const formSchema = z.object({
  type: z.enum(DOCUMENT_TYPES, { error: () => i18n.t('documents:form.typeRequired') }),
  title: optionalText({ maxLength: MAX_DOCUMENT_TITLE_LENGTH }),
});

export interface DocumentFields {
  type: DocumentType;
  title: string;
}

interface DocumentFormProps {
  pageTitle: string;
  home: Home;
  /** Read on mount only. */
  initialFields: Partial<DocumentFields>;
  /** `missing` disables saving; `unsaved` enables the discard guard. */
  contentStatus: 'missing' | 'unsaved' | 'saved';
  /** Renders above the fields. */
  header?: ReactNode;
  /** A blank title arrives as the name of the type. */
  onSave: (fields: DocumentFields) => Promise<unknown>;
  /** Renders below the fields. `allowLeave` disables the discard guard. */
  renderActions?: (allowLeave: () => void) => ReactNode;
}

export function DocumentForm({
  pageTitle,
  home,
  initialFields,
  contentStatus,
  header,
  onSave,
  renderActions,
}: DocumentFormProps): ReactElement {
  const { t } = useTranslation('documents');
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const parentHref = getHomeHref(home.id, 'documents');
  const goBack = useGoBack(parentHref);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting, errors },
  } = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { title: '', ...initialFields },
  });
  const selectedType: DocumentType | undefined = useWatch({ control, name: 'type' });
  const { sheet: discardSheet, allowLeave } = useDiscardGuard(
    isDirty || contentStatus === 'unsaved',
  );

  async function saveDocument({ type, title }: z.output<typeof formSchema>): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSave({ type, title: title ?? t(`types.${type}`) });
    } catch (error) {
      showToast({
        message: t('form.saveFailed', { reason: getErrorMessage(error) }),
        tone: 'danger',
      });
      return;
    }
    showToast({ message: t('form.saved'), tone: 'success' });
    allowLeave();
    goBack();
  }

  return (
    <Page
      title={pageTitle}
      subtitle={home.address}
      parentHref={parentHref}
      footer={
        <ActionBar caption={errors.type?.message ?? errors.title?.message}>
          <Button
            className="flex-1"
            label={t('form.submit')}
            disabled={contentStatus === 'missing'}
            loading={isSubmitting}
            onPress={handleSubmit(saveDocument)}
          />
        </ActionBar>
      }
    >
      {header}
      <Card padded={false} className="px-4 pb-2 pt-4">
        <ChoiceField
          control={control}
          name="type"
          label={t('form.type')}
          options={DOCUMENT_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
        />
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          hint={t('form.titleHint')}
          placeholder={selectedType && t(`types.${selectedType}`)}
          returnKeyType="done"
        />
      </Card>
      {renderActions?.(allowLeave)}
      {discardSheet}
    </Page>
  );
}
