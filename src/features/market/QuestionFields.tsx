import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationPicker } from '@/features/searchFilters';
import { Notice, RowGroup } from '@/ui';
import { ChoiceField } from '@/ui/form';

import { FeatureFields } from './FeatureFields';
import type { FilterFieldsProps } from './filterForm';
import { FlagField } from './FlagField';
import { PriceFields } from './PriceFields';
import { FILTER_NAMES_BY_QUESTION, type Question } from './questions';

const GROSS_YIELD_PERCENTAGES = [4, 5, 6, 7];

function LocationFields({ control }: FilterFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'location' });
  return <LocationPicker value={field.value} onChange={field.onChange} />;
}

function TrustFields({ control }: FilterFieldsProps): ReactElement {
  return (
    <RowGroup variant="plain">
      {FILTER_NAMES_BY_QUESTION.trust.map((name) => (
        <FlagField key={name} control={control} name={name} />
      ))}
    </RowGroup>
  );
}

function InvestmentFields({ control }: FilterFieldsProps): ReactElement {
  const { t } = useTranslation('market');
  const options = GROSS_YIELD_PERCENTAGES.map((value) => ({
    value,
    label: t('filters.atLeast', { min: `${value}%` }),
  }));
  return (
    <View>
      <ChoiceField
        control={control}
        name="minGrossYieldPct"
        label={t('filters.grossYield')}
        options={[{ value: null, label: t('filters.any') }, ...options]}
      />
      <Notice
        tone="accent"
        title={t('filters.grossYieldTitle')}
        message={t('filters.grossYieldExplanation')}
      />
    </View>
  );
}

const FIELDS_BY_QUESTION = {
  location: LocationFields,
  price: PriceFields,
  features: FeatureFields,
  trust: TrustFields,
  investment: InvestmentFields,
};

export function QuestionFields({
  control,
  question,
}: FilterFieldsProps & { question: Question }): ReactElement {
  const Fields = FIELDS_BY_QUESTION[question];
  return <Fields control={control} />;
}
