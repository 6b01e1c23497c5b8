import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Home } from '@/features/homes';
import { getToday } from '@/format';
import { Card, SectionHeading, Text } from '@/ui';
import { ChoiceField, DateField, NumberField } from '@/ui/form';

import { GainSummary } from './GainSummary';
import { ImuSummary } from './ImuSummary';
import { CADASTRAL_CATEGORIES, ownershipSchema, type OwnershipControl } from './schema';

const RESULT_CLASS = 'rounded-control bg-inset p-3';

const gainInputSchema = ownershipSchema.pick({ purchasePriceEur: true, purchaseDate: true });
const imuInputSchema = ownershipSchema.omit({ purchasePriceEur: true });

interface FieldsProps {
  control: OwnershipControl;
  home: Home;
}

function InvalidInputNote(): ReactElement {
  const { t } = useTranslation('finances');
  return (
    <Text variant="footnote" color="secondary">
      {t('ownership.invalidInput')}
    </Text>
  );
}

function LiveGain({ control, home }: FieldsProps): ReactElement {
  const { data: input } = gainInputSchema.safeParse(useWatch({ control }));
  return (
    <View className={RESULT_CLASS}>
      {input ? <GainSummary home={{ ...home, ...input }} /> : <InvalidInputNote />}
    </View>
  );
}

function LiveImu({ control, home }: FieldsProps): ReactElement {
  const { data: input } = imuInputSchema.safeParse(useWatch({ control }));
  return (
    <View className={RESULT_CLASS}>
      {input ? <ImuSummary withSources home={{ ...home, ...input }} /> : <InvalidInputNote />}
    </View>
  );
}

export function PurchaseFields({ control, home }: FieldsProps): ReactElement {
  const { t } = useTranslation('finances');
  return (
    <Card className="gap-2">
      <SectionHeading title={t('ownership.purchase')} className="pb-1" />
      <NumberField
        control={control}
        name="purchasePriceEur"
        kind="amount"
        unit="€"
        label={t('ownership.price')}
        hint={t('ownership.priceHint')}
      />
      <DateField
        clearable
        control={control}
        name="purchaseDate"
        min="1900-01-01"
        max={getToday()}
        label={t('ownership.date')}
      />
      <LiveGain control={control} home={home} />
    </Card>
  );
}

export function ImuFields({ control, home }: FieldsProps): ReactElement {
  const { t } = useTranslation(['finances', 'common']);
  return (
    <Card className="gap-2">
      <SectionHeading
        title={t('ownership.tax')}
        subtitle={t('ownership.taxHint')}
        className="pb-1"
      />
      <ChoiceField
        control={control}
        name="isMainResidence"
        label={t('ownership.mainResidence')}
        hint={t('ownership.mainResidenceHint')}
        options={[
          { value: true, label: t('common:yes') },
          { value: false, label: t('common:no') },
        ]}
      />
      <ChoiceField
        clearable
        control={control}
        name="cadastralCategory"
        label={t('ownership.category')}
        options={CADASTRAL_CATEGORIES.map((category) => ({ value: category, label: category }))}
      />
      <View className="flex-row gap-3">
        <View className="flex-[3]">
          <NumberField
            control={control}
            name="cadastralIncomeEur"
            kind="amount"
            unit="€"
            label={t('ownership.income')}
            hint={t('ownership.incomeHint')}
          />
        </View>
        <View className="flex-[2]">
          <NumberField
            control={control}
            name="ownershipSharePct"
            kind="rate"
            unit="%"
            placeholder="100"
            label={t('ownership.share')}
          />
        </View>
      </View>
      <LiveImu control={control} home={home} />
    </Card>
  );
}
