import { router } from 'expo-router';
import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getHomeHref, type Home } from '@/features/homes';
import { getToday, useFormatter } from '@/format';
import { Icon, RowGroup, Text, Touchable } from '@/ui';
import { Ring } from '@/ui/charts';

import { findKnownDebt } from './portfolio';

interface HomeShareRowProps {
  home: Home;
  totalValue: number | null;
}

function HomeShareRow({ home, totalValue }: HomeShareRowProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const { formatEuros, formatPercent } = useFormatter();
  const share = home.valuation && totalValue ? home.valuation.value / totalValue : null;
  const percent = formatPercent(share, { fractionDigits: 0 });
  const debt = findKnownDebt(home, getToday());

  function describeDebt(): string {
    if (debt === null) return t('shares.unknownDebt');
    return debt === 0 ? t('shares.noDebt') : t('shares.debt', { amount: formatEuros(debt) });
  }

  return (
    <Touchable
      feedback="row"
      onPress={() => router.navigate(getHomeHref(home.id, 'finances'))}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <Ring size={60} fraction={share} label={t('shares.label', { percent })}>
        <Text variant="caption" weight="semibold" allowFontScaling={false}>
          {percent}
        </Text>
      </Ring>
      <View className="flex-1">
        <Text variant="label" color="secondary" numberOfLines={2}>
          {home.address}
        </Text>
        <Text variant="heading">{formatEuros(home.valuation?.value)}</Text>
        <Text variant="footnote" color={debt === null ? 'accent' : 'muted'}>
          {describeDebt()}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

interface HomeSharesProps {
  homes: readonly Home[];
  totalValue: number | null;
}

export function HomeShares({ homes, totalValue }: HomeSharesProps): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <RowGroup title={t('shares.title')}>
      {orderBy(homes, (home) => home.valuation?.value ?? 0, 'desc').map((home) => (
        <HomeShareRow key={home.id} home={home} totalValue={totalValue} />
      ))}
    </RowGroup>
  );
}
