import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, useHomes } from '@/features/homes';
import { Button } from '@/ui';

import type { SaleProps } from './saleRules';

/** Offers the buyer of a completed sale the prefilled form once, and then links to the home. */
export function BuyerHomeButton({
  chat,
  sale: { buyerHome, isBuyerHomeAdded },
  variant,
}: SaleProps & { variant: 'primary' | 'onBrand' }): ReactElement | null {
  const { t } = useTranslation('sale');
  const { records: homes } = useHomes();
  if (!buyerHome) return null;

  if (homes?.some(({ id }) => id === buyerHome.id)) {
    return (
      <Button
        variant={variant}
        icon="home"
        label={t('completed.openHome')}
        onPress={() => router.navigate(getHomeHref(buyerHome.id))}
      />
    );
  }
  if (isBuyerHomeAdded) return null;
  return (
    <Button
      variant={variant}
      icon="add"
      label={t('completed.addHome')}
      onPress={() => router.push(`/chats/${chat.id}/new-home`)}
    />
  );
}
