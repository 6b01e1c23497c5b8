import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AmenityTopicReport, NeighbourhoodReport } from '@/api';
import { useFormatter } from '@/format';
import { Card, IconDisc, ProgressBar, SectionHeading, Text } from '@/ui';

import { TOPIC_ICONS } from './topics';
import { useReportText } from './useReportText';

function TopicRow({ topic, city }: { topic: AmenityTopicReport; city: string }): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { formatNumber } = useFormatter();
  const { nearbyCount, zonesWithFewerPct: percent, cityMedianCount: median } = topic;
  const name = t(`topics.${topic.topic}`);

  const isPartial =
    nearbyCount !== null && topic.categories.some((item) => item.nearbyCount === null);

  function describeComparison(): string {
    if (nearbyCount === null || percent === null) return t('noData', { city });
    if (nearbyCount === 0) return t('comparison.none', { median });
    return t('comparison.share', { percent, median });
  }

  return (
    <View accessible className="flex-row items-center gap-3">
      <IconDisc
        icon={TOPIC_ICONS[topic.topic]}
        size={40}
        tone={nearbyCount ? 'accent' : 'neutral'}
      />
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-3">
          <Text variant="callout" weight="semibold" className="shrink">
            {name}
            {isPartial && (
              <Text variant="footnote" color="muted">{` · ${t('comparison.partial')}`}</Text>
            )}
          </Text>
          <Text variant="callout" weight="semibold" tabular>
            {formatNumber(nearbyCount)}
          </Text>
        </View>
        {percent !== null && <ProgressBar progress={percent / 100} label={name} />}
        <Text variant="footnote" color="muted">
          {describeComparison()}
        </Text>
      </View>
    </View>
  );
}

export function CityComparisonCard({ report }: { report: NeighbourhoodReport }): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { formatDistance, getCityName } = useReportText();
  const city = getCityName(report.city);
  return (
    <Card className="gap-4">
      <SectionHeading
        title={t('comparison.title')}
        subtitle={t('comparison.subtitle', { city, radius: formatDistance(report.walkingRadiusM) })}
      />
      {report.topics.map((topic) => (
        <TopicRow key={topic.topic} topic={topic} city={city} />
      ))}
    </Card>
  );
}
