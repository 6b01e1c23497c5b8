import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow, RowGroup } from '@/ui';

import { FINISH_LEVELS, type PlanControl } from './plan';

export function FinishField({ control }: { control: PlanControl }): ReactElement {
  const { t } = useTranslation('renovation');
  const { field } = useController({ control, name: 'finish' });

  return (
    <View role="radiogroup" aria-label={t('form.finishTitle')}>
      <RowGroup variant="plain">
        {FINISH_LEVELS.map((finish) => (
          <OptionRow
            key={finish}
            label={t(`finishes.${finish}.label`)}
            detail={t(`finishes.${finish}.detail`)}
            selected={finish === field.value}
            onPress={() => field.onChange(finish)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
