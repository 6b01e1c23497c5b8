import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, type Home } from '@/features/homes';
import { useDocuments, type VaultDocument } from '@/features/vault';
import { EmptyView, Page } from '@/ui';

import { DocumentsFallback } from './DocumentsFallback';

export interface DocumentScreenProps {
  home: Home;
  document: VaultDocument;
}

interface DocumentRouteProps {
  home: Home;
  Screen: ComponentType<DocumentScreenProps>;
}

/** Renders `Screen` for the `[documentId]` route parameter, or shows why the document is missing. */
export function DocumentRoute({ home, Screen }: DocumentRouteProps): ReactElement {
  const { t } = useTranslation('documents');
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const query = useDocuments(home.id);
  const document = query.records?.find(({ id }) => id === documentId);
  const parentHref = getHomeHref(home.id, 'documents');

  if (document) return <Screen key={document.id} home={home} document={document} />;
  return (
    <Page title={t('document.title')} subtitle={home.address} parentHref={parentHref}>
      {query.error || query.isFetching || !query.isComplete ? (
        <DocumentsFallback query={query} />
      ) : (
        <EmptyView
          scene="documents"
          title={t('document.notFoundTitle')}
          message={t('document.notFoundMessage')}
          action={{
            label: t('document.notFoundAction'),
            onPress: () => router.dismissTo(parentHref),
          }}
        />
      )}
    </Page>
  );
}
