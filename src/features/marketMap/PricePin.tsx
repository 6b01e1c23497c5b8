import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingPin } from '@/api';
import { useFormatter } from '@/format';
import { shadows } from '@/theme';
import { Text } from '@/ui';

interface PricePinProps {
  pin: ListingPin;
  isSelected: boolean;
}

/** The price of one listing, or the count of a cluster. */
export function PricePin({ pin: { count, priceEur }, isSelected }: PricePinProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatEuros, formatNumber } = useFormatter();
  const isCluster = count > 1;
  const shapeClass = isCluster ? 'min-h-8 min-w-8 border-2 border-white px-1.5' : 'px-2.5 py-1';
  const fillClass = isCluster ? 'bg-brand-navy' : 'bg-white';

  return (
    <View
      accessible
      role="button"
      aria-label={t('pin', { count, price: formatEuros(priceEur) })}
      accessibilityState={{ selected: isSelected }}
      className="min-h-11 min-w-11 items-center justify-center px-1"
    >
      <View
        className={`items-center justify-center rounded-full ${shapeClass} ${isSelected ? 'bg-accent-fill' : fillClass}`}
        style={{ boxShadow: shadows.raised }}
      >
        <Text
          variant="caption"
          weight="bold"
          color={isCluster || isSelected ? 'white' : 'brandNavy'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
        >
          {isCluster ? formatNumber(count) : formatEuros(priceEur, { compact: true })}
        </Text>
      </View>
    </View>
  );
}
