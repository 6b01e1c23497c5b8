import type { PropsWithChildren, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CONDITIONS, PROPERTY_TYPES } from '@/features/homeAttributes';
import { EnergyClassField } from '@/features/homes';
import { Card, IconDisc, SectionHeading, Text, type IconName } from '@/ui';
import { ChoiceField, NumberField, StepperField, YesNoField } from '@/ui/form';

import { AmenitiesField } from './AmenitiesField';
import type { HomeControlProps } from './schema';

const CONDITIONS_WORST_FIRST = [...CONDITIONS].reverse();

function GroupCard({
  title,
  icon,
  children,
}: PropsWithChildren<{ title: string; icon: IconName }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="mb-4 flex-row items-center gap-2.5">
        <IconDisc icon={icon} size={34} />
        <SectionHeading title={title} className="flex-1" />
        <Text variant="footnote" color="muted">
          {t('optional')}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function LayoutGroup({ control }: HomeControlProps): ReactElement {
  const { t } = useTranslation(['homeForm', 'homes']);
  return (
    <GroupCard title={t('group.layout')} icon="home-outline">
      <ChoiceField
        clearable
        control={control}
        name="propertyType"
        label={t('homes:fact.propertyType')}
        options={PROPERTY_TYPES.map((value) => ({
          value,
          label: t(`homes:propertyType.${value}`),
        }))}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <StepperField
            control={control}
            name="rooms"
            label={t('homes:fact.rooms')}
            min={1}
            max={50}
          />
        </View>
        <View className="flex-1">
          <StepperField
            control={control}
            name="bathrooms"
            label={t('homes:fact.bathrooms')}
            min={1}
            max={20}
          />
        </View>
      </View>
      <ChoiceField
        clearable
        control={control}
        name="condition"
        label={t('homes:fact.condition')}
        options={CONDITIONS_WORST_FIRST.map((value) => ({
          value,
          label: t(`homes:condition.${value}`),
        }))}
      />
      <AmenitiesField control={control} />
    </GroupCard>
  );
}

export function BuildingGroup({ control }: HomeControlProps): ReactElement {
  const { t } = useTranslation(['homeForm', 'homes']);
  const propertyType = useWatch({ control, name: 'propertyType' });

  function formatFloor(floor: number): string {
    if (floor > 0) return t('homes:floor.numbered', { count: floor, ordinal: true });
    if (floor === 0) return t('homes:floor.ground');
    return t('homes:floor.basement');
  }

  return (
    <GroupCard title={t('group.building')} icon="business-outline">
      {propertyType !== 'house' && (
        <>
          <StepperField
            control={control}
            name="floor"
            label={t('homes:fact.floor')}
            min={-1}
            max={60}
            formatValue={formatFloor}
          />
          <YesNoField control={control} name="lift" label={t('homes:fact.lift')} />
        </>
      )}
      <NumberField
        control={control}
        name="year"
        kind="integer"
        label={t('homes:fact.year')}
        hint={t('yearHint')}
      />
    </GroupCard>
  );
}

export function EnergyGroup({ control }: HomeControlProps): ReactElement {
  const { t } = useTranslation(['homeForm', 'homes']);
  return (
    <GroupCard title={t('group.energy')} icon="leaf-outline">
      <EnergyClassField control={control} name="energyClass" />
      <NumberField
        control={control}
        name="energyPerformanceIndex"
        kind="rate"
        unit={t('energy.indexUnit')}
        label={t('homes:fact.energyPerformanceIndex')}
        hint={t('energy.indexHint')}
        className="mt-4"
      />
    </GroupCard>
  );
}
