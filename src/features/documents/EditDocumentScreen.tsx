import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref } from '@/features/homes';
import { useDocumentActions } from '@/features/vault';
import { pickChangedFields } from '@/offline';
import { DeleteButton } from '@/ui';

import { DocumentForm } from './DocumentForm';
import type { DocumentScreenProps } from './DocumentRoute';

export function EditDocumentScreen({ home, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation('documents');
  const { updateDocument, removeDocument } = useDocumentActions(home.id);
  const [initialFields] = useState({ type: document.type, title: document.title });
  // A default title is edited as blank, so that it follows a change of type.
  const hasDefaultTitle = initialFields.title === t(`types.${initialFields.type}`);

  return (
    <DocumentForm
      pageTitle={t('form.editTitle')}
      home={home}
      initialFields={hasDefaultTitle ? { type: initialFields.type } : initialFields}
      contentStatus="saved"
      onSave={(fields) => updateDocument(document.id, pickChangedFields(initialFields, fields))}
      renderActions={(allowLeave) => (
        <DeleteButton
          texts={t('delete', { returnObjects: true, title: document.title })}
          onBeforeDelete={() => {
            allowLeave();
            router.dismissTo(getHomeHref(home.id, 'documents'));
          }}
          onDelete={() => removeDocument(document.id)}
        />
      )}
    />
  );
}
