import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AMENITIES } from '@/features/homeAttributes';
import { getEditHomeHref, useFloorName, type Home } from '@/features/homes';
import { MISSING_VALUE, useFormatter } from '@/format';
import { Badge, Button, Card, Icon, SectionHeading, Text, type IconName } from '@/ui';

const FACTS = [
  { name: 'area', icon: 'resize-outline' },
  { name: 'propertyType', icon: 'business-outline' },
  { name: 'rooms', icon: 'grid-outline' },
  { name: 'bathrooms', icon: 'water-outline' },
  { name: 'floor', icon: 'layers-outline' },
  { name: 'lift', icon: 'swap-vertical-outline' },
  { name: 'condition', icon: 'construct-outline' },
  { name: 'year', icon: 'calendar-outline' },
  { name: 'energyClass', icon: 'leaf-outline' },
  { name: 'energyPerformanceIndex', icon: 'flash-outline' },
] as const satisfies { name: string; icon: IconName }[];

type FactName = (typeof FACTS)[number]['name'];

function useFactValues(home: Home): Record<FactName, string | null> {
  const { t } = useTranslation(['homes', 'common']);
  const { formatArea, formatNumber } = useFormatter();
  const getFloorName = useFloorName();

  return {
    area: formatArea(home.areaM2),
    propertyType: home.propertyType && t(`propertyType.${home.propertyType}`),
    rooms: formatNumber(home.rooms),
    bathrooms: formatNumber(home.bathrooms),
    floor: home.floor === null ? null : getFloorName(home.floor),
    lift: home.lift === null ? null : t(home.lift ? 'common:yes' : 'common:no'),
    condition: home.condition && t(`condition.${home.condition}`),
    year: home.year === null ? null : String(home.year),
    energyClass: home.energyClass,
    energyPerformanceIndex:
      home.energyPerformanceIndex === null
        ? null
        : t('facts.energyIndex', { value: formatNumber(home.energyPerformanceIndex) }),
  };
}

export function HomeFacts({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation(['homes', 'common']);
  const factValues = useFactValues(home);
  const amenities = AMENITIES.filter((amenity) => home[amenity]);

  return (
    <Card className="gap-4">
      <SectionHeading
        title={t('facts.title')}
        className="-my-2 -mr-3"
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('common:edit')}
            onPress={() => router.navigate(getEditHomeHref(home.id))}
          />
        }
      />
      <View className="flex-row flex-wrap gap-y-3.5">
        {FACTS.map(({ name, icon }) => (
          <View
            key={name}
            accessible
            testID={`fact-${name}`}
            className="w-1/2 flex-row items-center gap-2 pr-1"
          >
            <Icon name={icon} size={19} color="accent" />
            <View className="flex-1">
              <Text variant="caption" color="muted">
                {t(`fact.${name}`)}
              </Text>
              <Text variant="callout" weight="semibold">
                {factValues[name] ?? MISSING_VALUE}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {amenities.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {amenities.map((amenity) => (
            <Badge key={amenity} icon="checkmark" label={t(`amenity.${amenity}`)} />
          ))}
        </View>
      )}
    </Card>
  );
}
