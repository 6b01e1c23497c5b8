import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, useHomeActions } from '@/features/homes';
import { DeleteButton, useGoBack } from '@/ui';

export function RemoveMortgageButton({ homeId }: { homeId: string }): ReactElement {
  const { t } = useTranslation('mortgage');
  const { removeMortgage } = useHomeActions();
  const goBack = useGoBack(getHomeHref(homeId, 'finances'));

  return (
    <DeleteButton
      texts={{ ...t('remove', { returnObjects: true }), failed: t('saveFailed') }}
      onBeforeDelete={goBack}
      onDelete={() => removeMortgage(homeId)}
    />
  );
}
