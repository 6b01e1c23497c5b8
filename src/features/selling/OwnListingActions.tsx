import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getListingHref } from '@/features/listings';
import { useOnlineAction } from '@/offline';
import { Notice, Row, RowGroup } from '@/ui';

import type { OwnListingProps } from './OwnListingCard';
import { PriceGuide } from './PriceGuide';
import { PriceSheet } from './PriceSheet';
import { useListingActions } from './useListingActions';

/** The actions of an active, held or paused listing. */
export function OwnListingActions({ home, listing }: OwnListingProps): ReactElement {
  const { t } = useTranslation('selling');
  const { updateListing, publishListing, pauseListing, markSold } = useListingActions();
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  const [openSheet, setOpenSheet] = useState<'changePrice' | 'markSold' | null>(null);
  const sheetProps = { initialPriceEur: listing.priceEur, onClose: () => setOpenSheet(null) };

  return (
    <>
      <RowGroup>
        <Row
          icon="pricetag-outline"
          label={t('changePrice.action')}
          onPress={() => setOpenSheet('changePrice')}
        />
        {listing.status === 'paused' ? (
          <Row
            icon="play"
            label={t('manage.resume')}
            detail={t('manage.resumeDetail')}
            disabled={isRunning}
            onPress={() => runAction(() => publishListing(listing.id))}
          />
        ) : (
          <Row
            icon="pause"
            label={t('manage.pause')}
            detail={t('manage.pauseDetail')}
            disabled={isRunning}
            onPress={() => runAction(() => pauseListing(listing.id))}
          />
        )}
        {listing.publishedAt !== null && !listing.removalReason && (
          <Row
            icon="key-outline"
            label={t('markSold.action')}
            onPress={() => setOpenSheet('markSold')}
          />
        )}
        {listing.status === 'active' && (
          <Row
            icon="eye-outline"
            label={t('manage.view')}
            onPress={() => router.push(getListingHref(listing.id))}
          />
        )}
      </RowGroup>
      <PriceSheet
        {...sheetProps}
        purpose="changePrice"
        visible={openSheet === 'changePrice'}
        onSave={(priceEur) => updateListing(listing.id, { priceEur })}
        renderGuide={(priceText) => <PriceGuide home={home} priceText={priceText} />}
      />
      <PriceSheet
        {...sheetProps}
        purpose="markSold"
        visible={openSheet === 'markSold'}
        onSave={(priceEur) => markSold(listing.id, priceEur)}
        renderGuide={() => <Notice message={t('markSold.note')} />}
      />
    </>
  );
}
