import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Listing, ListingDetail } from './listing';
import { DescriptionCard } from './sections/DescriptionCard';
import { EnergyCard } from './sections/EnergyCard';
import { FeaturesCard } from './sections/FeaturesCard';
import { Headline } from './sections/Headline';
import { KeyFacts } from './sections/KeyFacts';
import { LocationCard } from './sections/LocationCard';
import { PaymentCard, type CalculatorLinks } from './sections/PaymentCard';
import { PriceHistoryCard } from './sections/PriceHistoryCard';
import { ZoneComparisonCard } from './sections/ZoneComparisonCard';

interface ListingContentProps {
  listing: Listing;
  /** Undefined while only the card's data is known. */
  detail: ListingDetail | undefined;
  /** Stands in for the sections that need `detail`. */
  detailFallback?: ReactNode;
  /** The viewer's private note. */
  note?: ReactNode;
  calculatorLinks?: CalculatorLinks;
  onPressMatch?: () => void;
}

/** Everything that buyers read under a listing's photos. */
export function ListingContent({
  listing,
  detail,
  detailFallback,
  note,
  calculatorLinks,
  onPressMatch,
}: ListingContentProps): ReactElement {
  return (
    <View className="gap-3">
      <Headline listing={listing} onPressMatch={onPressMatch} />
      <KeyFacts listing={listing} />
      {detail ? <ZoneComparisonCard listing={detail} /> : detailFallback}
      {listing.status !== 'sold' && (
        <PaymentCard priceEur={listing.priceEur} links={calculatorLinks} />
      )}
      {note}
      {detail?.text ? <DescriptionCard text={detail.text} /> : null}
      <FeaturesCard listing={listing} />
      <EnergyCard listing={listing} />
      {detail && <PriceHistoryCard history={detail.priceHistory} />}
      {detail && <LocationCard listing={detail} />}
    </View>
  );
}
