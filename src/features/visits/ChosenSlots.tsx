import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Icon, Text, Touchable } from '@/ui';

import { convertToRomeClock } from './romeTime';
import { MAX_SLOT_COUNT } from './slots';
import { useSlotText } from './useSlotText';

const BOX_CLASS = 'min-h-[54px] flex-1 justify-center rounded-control border px-2.5 py-1';

interface ChosenSlotsProps {
  times: string[];
  onRemove: (startsAt: string) => void;
}

/** Always draws `MAX_SLOT_COUNT` boxes, so that a choice does not move the sheet's content. */
export function ChosenSlots({ times, onRemove }: ChosenSlotsProps): ReactElement {
  const { t } = useTranslation('visits');
  const { formatWeekdayAndDate } = useFormatter();
  const formatSlot = useSlotText();

  function renderBox(index: number): ReactElement {
    const startsAt = times[index];
    if (!startsAt) {
      return (
        <View key={index} aria-hidden className={`${BOX_CLASS} border-dashed border-border-strong`}>
          <Text variant="caption" color="muted" className="text-center">
            {t(index === 0 ? 'sheet.firstSlot' : 'sheet.optionalSlot')}
          </Text>
        </View>
      );
    }
    const { date, time } = convertToRomeClock(startsAt);
    return (
      <Touchable
        key={startsAt}
        aria-label={t('sheet.removeSlot', { slot: formatSlot(startsAt) })}
        className={`${BOX_CLASS} border-accent-tint bg-accent-tint`}
        onPress={() => onRemove(startsAt)}
      >
        <Text variant="caption" color="accent">
          {upperFirst(formatWeekdayAndDate(date))}
        </Text>
        <View className="flex-row items-center justify-between">
          <Text weight="semibold" color="accent">
            {time}
          </Text>
          <Icon name="close-circle" size={16} color="accent" />
        </View>
      </Touchable>
    );
  }

  return <View className="flex-row gap-2">{range(MAX_SLOT_COUNT).map(renderBox)}</View>;
}
