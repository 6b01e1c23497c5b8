import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { ActionBar, Button } from '@/ui';

import { getNewDocumentHref } from './hrefs';
import { useOpenVaultRoute } from './useOpenVaultRoute';

export function AddDocumentBar({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('documents');
  const openVaultRoute = useOpenVaultRoute();

  return (
    <ActionBar>
      <Button
        className="flex-1"
        variant="secondary"
        label={t('import')}
        onPress={() => openVaultRoute(getNewDocumentHref(home.id))}
      />
      <Button
        className="flex-1"
        icon="scan"
        label={t('scan')}
        onPress={() => openVaultRoute(getNewDocumentHref(home.id, { source: 'camera' }))}
      />
    </ActionBar>
  );
}
