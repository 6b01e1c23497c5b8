import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

interface StepBarProps {
  stepCount: number;
  completedCount: number;
  /** One caption per step; that of the last completed step is highlighted. */
  labels?: readonly string[];
}

export function StepBar({ stepCount, completedCount, labels }: StepBarProps): ReactElement {
  const { t } = useTranslation();
  const currentIndex = completedCount - 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', { completedCount, stepCount })}
      aria-valuetext={labels?.[currentIndex]}
      className="flex-row gap-1"
    >
      {range(stepCount).map((index) => (
        <View key={index} className="flex-1 gap-1">
          <View
            className={`h-1.5 rounded-full ${index < completedCount ? 'bg-accent-graphic' : 'bg-track'}`}
          />
          {labels && (
            <Text
              variant="caption"
              numberOfLines={1}
              weight={index === currentIndex ? 'semibold' : 'regular'}
              color={index === currentIndex ? 'accent' : 'muted'}
            >
              {labels[index]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
