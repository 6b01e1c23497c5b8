import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/ui';
import { DateField } from '@/ui/form';

import { MAX_DATE, MIN_DATE, type BillFieldProps } from './schema';
import { getPeriodEnd } from '../periods';

const USUAL_MONTH_COUNTS = [1, 2, 3, 12];

export function PeriodFields({
  form: { control, setValue, getFieldState, trigger },
}: BillFieldProps): ReactElement {
  const { t } = useTranslation('bills');
  const [periodStart, periodEnd] = useWatch({ control, name: ['periodStart', 'periodEnd'] });

  // An error of the whole period shows at `periodEnd`, but a new `periodStart` can resolve it too.
  useEffect(() => {
    if (getFieldState('periodEnd').invalid) void trigger('periodEnd');
  }, [periodStart, getFieldState, trigger]);

  return (
    <>
      <View className="flex-row gap-2.5">
        {(['periodStart', 'periodEnd'] as const).map((name) => (
          <View key={name} className="flex-1">
            <DateField
              control={control}
              name={name}
              label={t(`form.${name}`)}
              min={MIN_DATE}
              max={MAX_DATE}
            />
          </View>
        ))}
      </View>
      {periodStart ? (
        <SegmentedControl
          className="mb-5"
          label={t('form.duration')}
          options={USUAL_MONTH_COUNTS.map((count) => ({
            value: count,
            label: t('form.monthCount', { count }),
          }))}
          value={USUAL_MONTH_COUNTS.find((count) => getPeriodEnd(periodStart, count) === periodEnd)}
          onChange={(count) =>
            setValue('periodEnd', getPeriodEnd(periodStart, count), {
              shouldDirty: true,
              shouldTouch: true,
              shouldValidate: true,
            })
          }
        />
      ) : null}
    </>
  );
}
