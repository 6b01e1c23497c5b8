import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { useDocumentActions, VaultNotice } from '@/features/vault';

import { DocumentForm, type DocumentFields } from './DocumentForm';
import { DOCUMENT_TYPES } from './documentTypes';
import { buildContent } from './draft';
import { DraftContent } from './DraftContent';
import { PickErrorNotice } from './PickErrorNotice';
import { useDraft } from './useDraft';

export function AddDocumentScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('documents');
  const params = useLocalSearchParams<{ type?: string; source?: string }>();
  const { addDocument } = useDocumentActions(home.id);
  const draft = useDraft();
  const openCamera = useEffectEvent(() => draft.pickContent('camera'));

  useEffect(() => {
    if (params.source === 'camera') void openCamera();
  }, [params.source]);

  async function saveDraft(fields: DocumentFields): Promise<void> {
    const content = draft.importedPdf ?? (await buildContent(draft.pages));
    await addDocument({ ...fields, ...content });
  }

  return (
    <DocumentForm
      pageTitle={t('form.newTitle')}
      home={home}
      initialFields={{ type: DOCUMENT_TYPES.find((type) => type === params.type) }}
      contentStatus={draft.importedPdf || draft.pages.length > 0 ? 'unsaved' : 'missing'}
      header={
        <>
          <VaultNotice />
          {draft.pickError && <PickErrorNotice error={draft.pickError} />}
          <DraftContent draft={draft} />
        </>
      }
      onSave={saveDraft}
    />
  );
}
