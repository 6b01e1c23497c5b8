import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AmenityCategoryReport, AmenityTopic, NeighbourhoodReport } from '@/api';
import { MISSING_VALUE } from '@/format';
import { Card, Chip, Row, RowGroup, SectionHeading } from '@/ui';

import { NearbyMap } from './NearbyMap';
import { listPlaceEntries, type PlaceEntry } from './nearbyPlaces';
import { CATEGORY_ICONS, TOPIC_ICONS } from './topics';
import { useReportText } from './useReportText';

export type DistanceOrigin = 'address' | 'approximate' | 'zone';

interface NearbyCardProps {
  report: NeighbourhoodReport;
  origin: DistanceOrigin;
}

export function NearbyCard({ report, origin }: NearbyCardProps): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { formatDistance, getCityName } = useReportText();
  const [selection, setSelection] = useState<{ topic?: AmenityTopic; entryId?: string }>({});
  const topic = report.topics.find((item) =>
    selection.topic ? item.topic === selection.topic : item.nearbyCount !== null,
  );
  const entries = topic ? listPlaceEntries(topic) : [];
  const radius = formatDistance(report.walkingRadiusM);

  function renderPlace({ id, category, place }: PlaceEntry, count: number): ReactElement {
    const categoryName = t(`categories.${category}`);
    const isSelected = id === selection.entryId;
    const label = place.name || categoryName;
    const isCategoryNamed = [label, place.detail].some((text) =>
      text.toLowerCase().startsWith(categoryName.toLowerCase()),
    );
    const hasCount = count > 0 && topic?.categories.length !== 1;
    const description = compact([!isCategoryNamed && categoryName, place.detail]).join(' · ');
    return (
      <Row
        key={id}
        icon={CATEGORY_ICONS[category]}
        tone={isSelected ? 'warning' : 'accent'}
        label={label}
        detail={compact([
          description,
          hasCount && t('nearby.count', { total: count, radius }),
        ]).join('\n')}
        value={formatDistance(place.distanceM)}
        trailing={false}
        onPress={() => setSelection({ ...selection, entryId: isSelected ? undefined : id })}
      />
    );
  }

  function renderCategory({ category, nearbyCount }: AmenityCategoryReport): ReactElement[] {
    if (nearbyCount !== null) {
      return entries
        .filter((entry) => entry.isListed && entry.category === category)
        .map((entry) => renderPlace(entry, nearbyCount));
    }
    return [
      <Row
        key={category}
        icon={CATEGORY_ICONS[category]}
        tone="neutral"
        label={t(`categories.${category}`)}
        detail={t('noData', { city: getCityName(report.city) })}
        value={MISSING_VALUE}
      />,
    ];
  }

  return (
    <Card className="gap-3 pb-2">
      <SectionHeading title={t('nearby.title')} subtitle={t(`nearby.origin.${origin}`)} />
      <View role="radiogroup" aria-label={t('nearby.title')} className="flex-row flex-wrap gap-2">
        {report.topics.map((item) => (
          <Chip
            key={item.topic}
            role="radio"
            icon={TOPIC_ICONS[item.topic]}
            label={t(`topics.${item.topic}`)}
            selected={item === topic}
            onPress={() => setSelection({ topic: item.topic })}
          />
        ))}
      </View>
      <NearbyMap
        report={report}
        entries={entries}
        selectedEntry={entries.find(({ id }) => id === selection.entryId)}
        isExact={origin === 'address'}
      />
      <RowGroup variant="plain">{topic?.categories.flatMap(renderCategory)}</RowGroup>
    </Card>
  );
}
