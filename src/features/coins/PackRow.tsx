import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/ui';

import { CoinIcon } from './CoinIcon';
import type { CoinOffer } from './offers';

const MAX_ICON_COUNT = 3;

interface PackRowProps {
  offer: CoinOffer;
  /** The position among the packs, smallest first. */
  index: number;
  appraisalCost: number | undefined;
  loading: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export function PackRow({
  offer,
  index,
  appraisalCost,
  loading,
  disabled,
  onBuy,
}: PackRowProps): ReactElement {
  const { t } = useTranslation('coins');
  const { coinCount, displayPrice } = offer;
  const appraisalCount = appraisalCost ? Math.floor(coinCount / appraisalCost) : 0;

  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <View className="w-12 flex-row justify-center">
        {times(Math.min(index + 1, MAX_ICON_COUNT), (iconIndex) => (
          <View key={iconIndex} className="-mx-[9px]">
            <CoinIcon size={28} />
          </View>
        ))}
      </View>
      <View accessible className="flex-1">
        <Text weight="semibold">{t('coinCount', { count: coinCount })}</Text>
        {appraisalCount > 0 && (
          <Text variant="footnote" color="muted">
            {t('topUp.appraisalCount', { count: appraisalCount })}
          </Text>
        )}
      </View>
      <Button
        size="small"
        className="min-w-20"
        label={displayPrice}
        aria-label={t('topUp.buy', { coinCount, displayPrice })}
        loading={loading}
        disabled={disabled}
        onPress={onBuy}
      />
    </View>
  );
}
