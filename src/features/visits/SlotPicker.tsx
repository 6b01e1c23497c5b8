import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Chip, Text } from '@/ui';

import { DayStrip } from './DayStrip';
import { convertToRomeClock } from './romeTime';
import { getFirstDate, listDates, listSlots, type Period } from './slots';

interface SlotPickerProps {
  /** UTC timestamps, earliest first. */
  value: string[];
  onChange: (value: string[]) => void;
}

export function SlotPicker({ value, onChange }: SlotPickerProps): ReactElement {
  const { t } = useTranslation('visits');
  const { formatMonth } = useFormatter();
  const [nowMs] = useState(Date.now);
  const [date, setDate] = useState(() => getFirstDate(nowMs));
  const dates = useMemo(() => listDates(nowMs), [nowMs]);
  const slots = useMemo(() => listSlots(date, nowMs), [date, nowMs]);

  function renderPeriod(period: Period): ReactElement | null {
    const periodSlots = slots.filter((slot) => slot.period === period);
    if (periodSlots.length === 0) return null;
    return (
      <View className="gap-1.5">
        <Text role="heading" variant="footnote" weight="medium" color="secondary">
          {t(`sheet.${period}`)}
        </Text>
        <View className="-mx-1 flex-row flex-wrap gap-y-2 py-1">
          {periodSlots.map(({ time, startsAt }) => {
            const isSelected = value.includes(startsAt);
            return (
              <Chip
                key={startsAt}
                role="checkbox"
                label={time}
                selected={isSelected}
                className="min-w-[25%] px-1"
                onPress={() => onChange(xor(value, [startsAt]).sort())}
              />
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <>
      <View className="flex-row items-baseline justify-between gap-2">
        <Text variant="callout" weight="semibold">
          {upperFirst(formatMonth(date))}
        </Text>
        <Text variant="caption" color="muted">
          {t('romeTime')}
        </Text>
      </View>
      <DayStrip
        dates={dates}
        selectedDate={date}
        markedDates={value.map((startsAt) => convertToRomeClock(startsAt).date)}
        onSelect={setDate}
      />
      {renderPeriod('morning')}
      {renderPeriod('afternoon')}
    </>
  );
}
