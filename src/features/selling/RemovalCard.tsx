import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SellerListing } from '@/api';
import { ACTION_STYLES, ReasonPanel } from '@/features/moderation';
import { useOnlineAction } from '@/offline';
import { Button, Card, IconDisc, SectionHeading, Text } from '@/ui';

import { useListingActions } from './useListingActions';

/** Explains why a moderator removed `listing`, and resubmits it for review. */
export function RemovalCard({ listing }: { listing: SellerListing }): ReactElement {
  const { t } = useTranslation('selling');
  const { publishListing } = useListingActions();
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc {...ACTION_STYLES.remove_listing} />
        <SectionHeading title={t('removal.title')} className="flex-1" />
      </View>
      <ReasonPanel reason={listing.removalReason} note={listing.removalNote} />
      <Text variant="label" color="secondary">
        {t('removal.message')}
      </Text>
      <Button
        label={t('removal.resubmit')}
        variant="tinted"
        size="medium"
        loading={isRunning}
        onPress={() => runAction(() => publishListing(listing.id))}
      />
    </Card>
  );
}
