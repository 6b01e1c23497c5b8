import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EnergyClassField, type Home } from '@/features/homes';
import { Card, OptionRow, RowGroup, SwitchRow } from '@/ui';
import { NumberField } from '@/ui/form';

import type { ListingControl } from './schema';

export function DetailsStep({
  home,
  control,
}: {
  home: Home;
  control: ListingControl;
}): ReactElement {
  const { t } = useTranslation(['selling', 'homes', 'homeForm']);
  const indexProps = { control, kind: 'rate', unit: t('homeForm:energy.indexUnit') } as const;
  return (
    <>
      <Card className="gap-3 pb-1">
        <EnergyClassField control={control} name="energyClass" />
        <NumberField
          {...indexProps}
          name="energyPerformanceIndex"
          label={t('homes:fact.energyPerformanceIndex')}
          hint={t('energy.indexHint')}
        />
        <NumberField
          {...indexProps}
          name="envelopePerformanceIndex"
          label={t('energy.envelope')}
          hint={t('energy.envelopeHint')}
        />
        <RowGroup variant="plain">
          <Controller
            control={control}
            name="isEnergyExempt"
            rules={{ deps: ['energyClass', 'energyPerformanceIndex'] }}
            render={({ field }) => (
              <SwitchRow
                label={t('energy.exempt')}
                detail={t('energy.exemptDetail')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      </Card>
      <Controller
        control={control}
        name="showsExactLocation"
        render={({ field }) => (
          <RowGroup title={t('location.title')}>
            <OptionRow
              icon="shield-checkmark-outline"
              label={t('location.approximate')}
              detail={t('location.approximateDetail')}
              selected={!field.value}
              onPress={() => field.onChange(false)}
            />
            <OptionRow
              icon="location-outline"
              label={t('location.exact')}
              detail={t('location.exactDetail', { address: home.address })}
              selected={field.value}
              onPress={() => field.onChange(true)}
            />
          </RowGroup>
        )}
      />
    </>
  );
}
