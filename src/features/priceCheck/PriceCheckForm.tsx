import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressPicker } from '@/features/addresses';
import { CONDITIONS } from '@/features/homeAttributes';
import { EnergyClassField, useFloorName } from '@/features/homes';
import { Card, Icon, Row, RowGroup } from '@/ui';
import { ChoiceField, NumberField, StepperField, YesNoField } from '@/ui/form';

import type { PriceCheckFormState } from './schema';

function DetailFields({ form: { control } }: { form: PriceCheckFormState }): ReactElement {
  const { t } = useTranslation('homes');
  const getFloorName = useFloorName();
  return (
    <View className="px-4 pt-4">
      <StepperField
        control={control}
        name="floor"
        label={t('fact.floor')}
        min={-1}
        max={60}
        formatValue={getFloorName}
      />
      <YesNoField control={control} name="lift" label={t('fact.lift')} />
      <ChoiceField
        clearable
        control={control}
        name="condition"
        label={t('fact.condition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`condition.${value}`) }))}
      />
      <EnergyClassField control={control} name="energyClass" />
    </View>
  );
}

interface PriceCheckFormProps {
  form: PriceCheckFormState;
  /** The server's reason for rejecting the typed address. */
  addressError?: string;
  onAddressChange: () => void;
}

export function PriceCheckForm({
  form,
  addressError,
  onAddressChange,
}: PriceCheckFormProps): ReactElement {
  const { t } = useTranslation('priceCheck');
  const { control, getValues } = form;
  const { field, fieldState } = useController({ control, name: 'location' });
  const [isExpanded, setIsExpanded] = useState(() =>
    getValues(['floor', 'lift', 'condition', 'energyClass']).some((value) => value !== null),
  );

  function updateLocation(changes: Partial<typeof field.value>): void {
    field.onChange({ ...getValues('location'), ...changes });
    onAddressChange();
  }

  return (
    <>
      <Card>
        <AddressPicker
          allowFreeText={false}
          initialQuery={field.value.text}
          value={field.value.picked}
          error={fieldState.error?.message ?? addressError}
          onChange={(picked) => updateLocation({ picked })}
          onQueryChange={(text) => updateLocation({ text })}
        />
        <NumberField
          control={control}
          name="areaM2"
          kind="measure"
          unit="m²"
          label={t('form.area')}
          hint={t('form.areaHint')}
        />
        <NumberField
          control={control}
          name="askingPriceEur"
          kind="amount"
          unit="€"
          label={t('askingPrice')}
          hint={t('form.askingPriceHint')}
          className="mt-2"
        />
      </Card>
      <RowGroup>
        <Row
          icon="options"
          label={t('form.details')}
          detail={t('form.detailsHint')}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && <DetailFields form={form} />}
      </RowGroup>
    </>
  );
}
