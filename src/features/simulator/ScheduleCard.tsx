import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildScheduleRows, type ScheduleEntry } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { chartPalette } from '@/theme';
import { Button, Card, SectionHeading, Text } from '@/ui';
import { BarChart } from '@/ui/charts';

const MAX_AXIS_LABEL_COUNT = 6;
const SERIES = [
  { column: 'principal', color: chartPalette[0] },
  { column: 'interest', color: chartPalette[1] },
] as const;

interface ScheduleCardProps {
  schedule: ScheduleEntry[];
  tableHref: Href;
}

export function ScheduleCard({ schedule, tableHref }: ScheduleCardProps): ReactElement {
  const { t } = useTranslation(['simulator', 'mortgage']);
  const { formatEuros } = useFormatter();
  const [pressedIndex, setPressedIndex] = useState(0);
  const years = buildScheduleRows(schedule, []);
  const selectedIndex = Math.min(pressedIndex, years.length - 1);
  const selectedYear = years[selectedIndex];
  const labelStep = Math.ceil(years.length / MAX_AXIS_LABEL_COUNT);

  return (
    <Card className="gap-3">
      <SectionHeading
        title={t('mortgage:schedule.title')}
        subtitle={t('schedule.balance', {
          year: selectedYear?.key,
          balance: formatEuros(selectedYear?.balance),
        })}
      />
      <BarChart
        label={t('schedule.chart')}
        bars={years.map((year, index) => ({
          label: year.key,
          axisLabel: index % labelStep === 0 ? year.key : '',
          segments: SERIES.map(({ column, color }) => ({ value: year[column], color })),
        }))}
        selectedIndex={selectedIndex}
        onSelect={setPressedIndex}
        formatValue={formatEuros}
        formatAxisValue={(value) => formatEuros(value, { compact: true })}
      />
      <View className="flex-row gap-3">
        {SERIES.map(({ column, color }) => (
          <View key={column} accessible className="flex-1">
            <View className="flex-row items-center gap-1.5">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
              <Text variant="footnote" color="muted" className="shrink">
                {t(`schedule.${column}`, { year: selectedYear?.key })}
              </Text>
            </View>
            <Text variant="heading">{formatEuros(selectedYear?.[column])}</Text>
          </View>
        ))}
      </View>
      <Button
        size="medium"
        variant="tinted"
        icon="calendar-outline"
        label={t('schedule.open')}
        onPress={() => router.navigate(tableHref)}
      />
    </Card>
  );
}
