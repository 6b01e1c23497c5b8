import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { BuyerHomePrefill } from '@/api';
import { getHomeHref, useHomeActions } from '@/features/homes';
import { useEditToCorrect } from '@/offline';
import { useServices } from '@/platform';

import { HomeForm } from './HomeForm';
import type { HomeSubmission } from './schema';

/** `purchase` prefills the form, and supplies the home's id, purchase price and purchase date. */
export function AddHomeScreen({ purchase }: { purchase?: BuyerHomePrefill }): ReactElement {
  const { t } = useTranslation('homeForm');
  const { haptics } = useServices();
  const { createHome, setCover } = useHomeActions();
  const rejectedEdit = useEditToCorrect();
  const [homeId] = useState(() => rejectedEdit?.recordId ?? purchase?.id ?? generateUuid());

  async function saveHome({ fields, cover }: HomeSubmission): Promise<void> {
    await createHome({ ...purchase, id: homeId, ...fields });
    if (typeof cover === 'object') await setCover(homeId, cover);
  }

  function openEstimate(): void {
    haptics.playSuccess();
    router.replace(getHomeHref(homeId, 'value'));
  }

  return (
    <HomeForm
      mode="add"
      homeId={homeId}
      subtitle={t(purchase ? 'purchase.subtitle' : 'add.subtitle')}
      parentHref="/"
      initialHome={rejectedEdit?.input ?? purchase ?? {}}
      coverThumbnailUrl={null}
      onSave={saveHome}
      onSaved={openEstimate}
    />
  );
}
