import { router, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarketListingDetail } from '@/api';
import { CashToCloseTile } from '@/features/closingCosts';
import { FavouriteButton, FavouriteNote } from '@/features/favourites';
import { ListingContent, ListingGallery, useListingText, type Listing } from '@/features/listings';
import { MatchSheet } from '@/features/matchProfile';
import { ReportListingButton } from '@/features/reports';
import { getSimulatorHref } from '@/features/simulator';
import { useFormatter } from '@/format';
import { ActionBar, Button, Notice } from '@/ui';

import { ChatBar } from './ChatBar';
import { HeroLayout } from './HeroLayout';
import { ShareButton } from './ShareButton';
import { UnderOfferNotice } from './UnderOfferNotice';

interface ListingViewProps {
  listing: Listing;
  detail: MarketListingDetail | undefined;
  detailFallback: ReactNode;
  parentHref: Href;
  onRefresh: () => unknown;
}

function StatusNotice({ listing, isOwn }: { listing: Listing; isOwn: boolean }): ReactNode {
  const { t } = useTranslation('listing');
  const { formatDate } = useFormatter();

  if (listing.status === 'sold') {
    return (
      <Notice
        tone="warning"
        icon="key"
        title={t('badge.sold')}
        message={t('screen.sold', { date: formatDate(listing.soldAt) })}
      />
    );
  }
  if (listing.status === 'under_offer') {
    if (!isOwn) return <UnderOfferNotice listingId={listing.id} />;
    return <Notice tone="warning" icon="ribbon" message={t('screen.ownUnderOffer')} />;
  }
  if (!isOwn) return null;
  return listing.status === 'active' ? (
    <Notice tone="accent" icon="eye" message={t('screen.own')} />
  ) : (
    <Notice tone="warning" icon="eye-off" message={t('screen.ownHidden')} />
  );
}

export function ListingView({
  listing,
  detail,
  detailFallback,
  parentHref,
  onRefresh,
}: ListingViewProps): ReactElement {
  const { t } = useTranslation('listing');
  const { formatEuros } = useFormatter();
  const { getTitle } = useListingText();
  const [isMatchSheetOpen, setIsMatchSheetOpen] = useState(false);
  const isOwn = detail?.isOwn ?? false;
  const isAvailableToBuy = !isOwn && listing.status === 'active';
  const price = formatEuros(listing.priceEur);
  const subtitle = `${getTitle(listing)} · ${listing.zoneName}`;

  return (
    <HeroLayout
      parentHref={parentHref}
      title={price}
      subtitle={subtitle}
      hero={<ListingGallery listing={listing} />}
      renderTrailing={(variant) => (
        <>
          {listing.status === 'active' && (
            <ShareButton
              listingId={listing.id}
              summary={`${subtitle} · ${price}`}
              variant={variant}
            />
          )}
          {!isOwn && <FavouriteButton listing={listing} variant={variant} />}
        </>
      )}
      onRefresh={onRefresh}
      footer={
        isOwn ? (
          <ActionBar>
            <Button
              label={t('screen.manage')}
              className="flex-1"
              onPress={() => router.dismissTo('/market?mode=sell')}
            />
          </ActionBar>
        ) : (
          isAvailableToBuy && <ChatBar listingId={listing.id} />
        )
      }
    >
      <StatusNotice listing={listing} isOwn={isOwn} />
      <ListingContent
        listing={listing}
        detail={detail}
        detailFallback={detailFallback}
        note={!isOwn && <FavouriteNote listing={listing} />}
        calculatorLinks={{
          onPressPayment: () => router.push(getSimulatorHref({ listingId: listing.id })),
          cashToCloseTile: <CashToCloseTile listing={listing} />,
        }}
        onPressMatch={isAvailableToBuy ? () => setIsMatchSheetOpen(true) : undefined}
      />
      {detail && !isOwn && <ReportListingButton listingId={listing.id} />}
      <MatchSheet
        listing={{ matchScore: null, ...listing }}
        visible={isMatchSheetOpen}
        onClose={() => setIsMatchSheetOpen(false)}
      />
    </HeroLayout>
  );
}
