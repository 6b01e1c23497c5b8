import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PriceLevel, PriceVerdict } from '@/api';
import { useFormatter } from '@/format';
import { useTheme, type ColorName } from '@/theme';
import { Card, Icon, IconDisc, Text, useAnnouncement, type IconName, type Tone } from '@/ui';

import { computeScalePosition } from './scalePosition';

const LEVEL_STYLES: Record<PriceLevel, { tone: Tone; fill: ColorName; icon: IconName }> = {
  suspicious: { tone: 'danger', fill: 'dangerFill', icon: 'warning' },
  bargain: { tone: 'success', fill: 'successFill', icon: 'pricetag' },
  fair: { tone: 'accent', fill: 'accentGraphic', icon: 'checkmark' },
  high: { tone: 'warning', fill: 'warningFill', icon: 'trending-up' },
  very_high: { tone: 'danger', fill: 'dangerFill', icon: 'trending-up' },
};

function PriceScale({ verdict }: { verdict: PriceVerdict }): ReactElement {
  const { t } = useTranslation('priceCheck');
  const { colors } = useTheme();
  const { formatEuros, formatNumber } = useFormatter();
  const { bands } = verdict;
  const description = bands
    .map(({ level, maxPriceEur }) =>
      t(maxPriceEur === null ? 'scale.lastBand' : 'scale.band', {
        level: t(`level.${level}.title`),
        price: formatEuros(maxPriceEur),
      }),
    )
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} className="gap-1.5 pt-4">
      <View
        className="absolute -top-0.5 -ml-2.5"
        style={{ left: `${100 * computeScalePosition(verdict)}%` }}
      >
        <Icon name="caret-down" size={20} color="foreground" />
      </View>
      <View className="flex-row gap-1">
        {bands.map(({ level }) => (
          <View
            key={level}
            className={`h-3 flex-1 rounded-full ${level === verdict.level ? '' : 'opacity-50'}`}
            style={{ backgroundColor: colors[LEVEL_STYLES[level].fill] }}
          />
        ))}
      </View>
      {/* Half a band of padding centres each label under the limit that it names. */}
      <View className="flex-row" style={{ paddingHorizontal: `${50 / bands.length}%` }}>
        {bands.slice(0, -1).map(({ level, maxPriceEur }) => (
          <Text
            key={level}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {formatNumber(maxPriceEur && Math.round(maxPriceEur / 1000))}
          </Text>
        ))}
      </View>
      <Text variant="caption" color="muted" className="-mt-1 text-center">
        {t('scale.unit')}
      </Text>
    </View>
  );
}

export function VerdictCard({ verdict }: { verdict: PriceVerdict }): ReactElement {
  const { t } = useTranslation('priceCheck');
  const { formatEuros } = useFormatter();
  const { tone, icon } = LEVEL_STYLES[verdict.level];
  const title = t(`level.${verdict.level}.title`);
  useAnnouncement(title);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} tone={tone} size={44} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="footnote" color="secondary">
            {t('asking', { price: formatEuros(verdict.askingPriceEur) })}
          </Text>
        </View>
      </View>
      <PriceScale verdict={verdict} />
      <Text variant="label" color="secondary">
        {t(`level.${verdict.level}.message`)}
      </Text>
    </Card>
  );
}
