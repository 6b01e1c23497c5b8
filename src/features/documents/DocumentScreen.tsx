import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref } from '@/features/homes';
import { useDocumentFile } from '@/features/vault';
import { IconButton } from '@/ui';

import type { DocumentScreenProps } from './DocumentRoute';
import { DocumentViewerPage } from './DocumentViewerPage';
import { getEditDocumentHref } from './hrefs';

export function DocumentScreen({ home, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation('documents');
  const content = useDocumentFile(document);

  return (
    <DocumentViewerPage
      document={document}
      content={content}
      parentHref={getHomeHref(home.id, 'documents')}
      trailing={
        <IconButton
          icon="create-outline"
          variant="card"
          label={t('form.editTitle')}
          onPress={() => router.navigate(getEditDocumentHref(home.id, document.id))}
        />
      }
    />
  );
}
