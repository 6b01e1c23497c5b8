import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { Button, Card, IconDisc, Notice, Text } from '@/ui';

import { AskingRange } from './AskingRange';
import { useShareReport } from './useShareReport';

/** Renders nothing unless the home's current valuation is a paid appraisal. */
export function AskingPriceCard({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('appraisal');
  const { formatEuros } = useFormatter();
  const { shareReport, isSharing } = useShareReport(home);
  if (!home.valuation) return null;
  const { id, value, appraisal, askingPrice, askingPriceLow, askingPriceHigh } = home.valuation;
  if (!appraisal || !askingPrice || !askingPriceLow || !askingPriceHigh) return null;

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text role="heading" variant="footnote" color="secondary">
            {t('askingPrice.title')}
          </Text>
          <Text variant="figure">{formatEuros(askingPrice)}</Text>
          <Text variant="footnote" color="secondary">
            {t('askingPrice.margin', { amount: formatEuros(askingPrice - value) })}
          </Text>
        </View>
        <IconDisc icon="pricetag-outline" />
      </View>
      <AskingRange low={askingPriceLow} price={askingPrice} high={askingPriceHigh} />
      {!appraisal.isInFittedArea && <Notice tone="warning" message={t('outsideFittedArea')} />}
      <Button
        variant="tinted"
        size="medium"
        icon="share-outline"
        label={t('report.share')}
        loading={isSharing}
        onPress={() => shareReport(id)}
      />
    </Card>
  );
}
