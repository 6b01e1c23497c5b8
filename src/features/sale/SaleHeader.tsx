import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useFormatter } from '@/format';
import { GradientPanel, Icon, Notice, Text } from '@/ui';

import { BuyerHomeButton } from './BuyerHomeButton';
import { findCurrentStep, type SaleProps } from './saleRules';
import { useNextStepText } from './useNextStepText';

function CompletedPanel({ chat, sale }: SaleProps): ReactElement {
  const { t } = useTranslation('sale');
  const { formatDate, formatEuros } = useFormatter();
  return (
    <GradientPanel className="gap-4 rounded-card p-5">
      <View className="items-center gap-1.5">
        <View className="mb-1 flex-row items-center gap-4">
          <Icon name="sparkles" size={20} color="onBrandMuted" />
          <Animated.View entering={ZoomIn}>
            <View className="rounded-full bg-white/15 p-2.5">
              <View className="h-16 w-16 items-center justify-center rounded-full bg-white">
                <Icon name="key" size={32} color="brandNavy" />
              </View>
            </View>
          </Animated.View>
          <Icon name="sparkles" size={20} color="onBrandMuted" />
        </View>
        <Text role="heading" variant="figure" color="white" className="text-center">
          {t(`completed.${chat.role}.title`)}
        </Text>
        <Text weight="semibold" color="white" className="text-center">
          {formatEuros(sale.priceEur)} · {formatDate(sale.soldOn)}
        </Text>
        <Text variant="label" color="onBrandMuted" className="text-center">
          {t(`completed.${chat.role}.message`)}
        </Text>
      </View>
      <BuyerHomeButton chat={chat} sale={sale} variant="onBrand" />
    </GradientPanel>
  );
}

/** The agreed price and the next step, or how the sale ended. */
export function SaleHeader({ chat, sale }: SaleProps): ReactElement {
  const { t } = useTranslation(['sale', 'offers']);
  const { formatDate, formatEuros } = useFormatter();
  const getNextStepText = useNextStepText({ chat, sale });
  const step = findCurrentStep(sale);

  if (sale.status === 'completed') return <CompletedPanel chat={chat} sale={sale} />;
  if (!step) {
    const actor = sale.cancelledBy === chat.role ? 'you' : (sale.cancelledBy ?? 'system');
    return (
      <Notice
        tone="warning"
        title={t(`cancelledBy.${actor}`, { date: formatDate(sale.endedAt) })}
        message={t(`reasons.${sale.cancellationReason ?? 'other'}`)}
      />
    );
  }
  return (
    <GradientPanel className="gap-3 rounded-card p-4">
      <View accessible>
        <Text variant="label" color="onBrandMuted">
          {t('agreedPrice')}
        </Text>
        <Text variant="display" color="white">
          {formatEuros(sale.priceEur)}
        </Text>
        {sale.hasMortgageCondition && (
          <Text variant="label" color="onBrandMuted">
            {t('offers:mortgageCondition')}
          </Text>
        )}
      </View>
      <View accessible className="gap-0.5 rounded-control bg-white/15 p-3">
        <Text variant="overline" color="white">
          {t('next.title')}
        </Text>
        <Text variant="callout" weight="semibold" color="white">
          {getNextStepText(step)}
        </Text>
      </View>
    </GradientPanel>
  );
}
