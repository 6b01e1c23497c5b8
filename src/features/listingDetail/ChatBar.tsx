import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '@/api';
import { getNewChatHref, getPassportHref } from '@/features/passport';
import { ActionBar, Button } from '@/ui';

export function ChatBar({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('listing');
  const status = useGetAccountQuery().data?.passportStatus;
  const href = status === 'verified' ? getNewChatHref(listingId) : getPassportHref(listingId);
  return (
    <ActionBar caption={t(`chat.requirement.${status ?? 'unknown'}`)}>
      <Button
        className="flex-1"
        icon="chatbubble"
        label={t('chat.open')}
        onPress={() => router.navigate(href)}
      />
    </ActionBar>
  );
}
