import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/ui';

const YEAR_COUNTS = [1, 5, 10];

interface PeriodChipsProps {
  yearCount: number;
  onChange: (yearCount: number) => void;
}

export function PeriodChips({ yearCount, onChange }: PeriodChipsProps): ReactElement {
  const { t } = useTranslation('value');
  return (
    <View role="radiogroup" aria-label={t('history.period')} className="flex-row gap-2">
      {YEAR_COUNTS.map((count) => (
        <Chip
          key={count}
          role="radio"
          label={t('history.years', { count })}
          selected={count === yearCount}
          onPress={() => onChange(count)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
