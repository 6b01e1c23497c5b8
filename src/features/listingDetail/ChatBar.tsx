import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '@/api';
import { getNewChatHref, getPassportHref } from '@/features/passport';
import { ActionBar, Button } from '@/ui';

export function ChatBar({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('listing');
  const status = useGetAccountQuery().data?.passportStatus;
  const getHref = status === 'verified' ? getNewChatHref : getPassportHref;
  return (
    <ActionBar caption={t(`chat.requirement.${status ?? 'unknown'}`)}>
      <Button
        className="shrink"
        variant="secondary"
        label={t('chat.bookVisit')}
        onPress={() => router.navigate(getHref(listingId, 'visit'))}
      />
      <Button
        className="grow"
        icon="chatbubble"
        label={t('chat.open')}
        onPress={() => router.navigate(getHref(listingId))}
      />
    </ActionBar>
  );
}
