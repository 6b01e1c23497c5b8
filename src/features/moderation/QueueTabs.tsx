import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueueCounts } from '@/api';
import { useFormatter } from '@/format';
import { Icon, Text, Touchable } from '@/ui';

import { QUEUE_ICONS, QUEUE_NAMES, type QueueName } from './queues';

interface QueueTabsProps {
  counts: QueueCounts;
  value: QueueName;
  onChange: (queueName: QueueName) => void;
}

export function QueueTabs({ counts, value, onChange }: QueueTabsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatNumber } = useFormatter();
  return (
    <View role="tablist" className="flex-row gap-2">
      {QUEUE_NAMES.map((queueName) => {
        const isSelected = queueName === value;
        const label = t(`queues.${queueName}.label`);
        const countText = formatNumber(counts[queueName]);
        return (
          <Touchable
            key={queueName}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${label}, ${countText}`}
            onPress={() => onChange(queueName)}
            className={`flex-1 gap-1 rounded-card border p-3 ${isSelected ? 'border-accent-graphic bg-accent-tint' : 'border-card bg-card'}`}
          >
            <View className="flex-row flex-wrap items-center justify-between">
              <Text variant="figure" color={isSelected ? 'accent' : 'foreground'}>
                {countText}
              </Text>
              <Icon
                name={QUEUE_ICONS[queueName]}
                size={20}
                color={isSelected ? 'accent' : 'muted'}
              />
            </View>
            <Text
              adjustsFontSizeToFit
              numberOfLines={1}
              variant="footnote"
              weight="medium"
              color={isSelected ? 'accent' : 'secondary'}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
