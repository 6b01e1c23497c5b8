import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFormatter } from '@/format';
import { Text, Touchable } from '@/ui';

interface DayStripProps {
  dates: string[];
  selectedDate: string;
  /** The dates that have a chosen time. */
  markedDates: string[];
  onSelect: (date: string) => void;
}

export function DayStrip({
  dates,
  selectedDate,
  markedDates,
  onSelect,
}: DayStripProps): ReactElement {
  const { t } = useTranslation('visits');
  const { formatWeekday, formatWeekdayAndDate } = useFormatter();

  function renderDay(date: string): ReactElement {
    const isSelected = date === selectedDate;
    const markClass = isSelected ? 'bg-white' : 'bg-accent-graphic';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatWeekdayAndDate(date)}
        className={`min-w-[54px] items-center rounded-control px-2 pb-1.5 pt-2 ${isSelected ? 'bg-accent-fill' : 'bg-inset'}`}
        onPress={() => onSelect(date)}
      >
        <Text variant="caption" weight="medium" color={isSelected ? 'white' : 'secondary'}>
          {upperFirst(formatWeekday(date))}
        </Text>
        <Text variant="heading" color={isSelected ? 'white' : 'foreground'}>
          {Number(date.slice(-2))}
        </Text>
        <View
          className={`h-1.5 w-1.5 rounded-full ${markedDates.includes(date) ? markClass : ''}`}
        />
      </Touchable>
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
    >
      <View role="radiogroup" aria-label={t('sheet.day')} className="flex-row gap-2 px-4">
        {dates.map(renderDay)}
      </View>
    </ScrollView>
  );
}
