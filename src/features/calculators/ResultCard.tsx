import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientPanel, Text, useChangeAnnouncement } from '@/ui';

/** Bounds the card's height, so that a field fits between it and the keyboard. */
const MAX_FONT_SCALE = 1.2;

const LINE_PROPS = {
  adjustsFontSizeToFit: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
};

interface ResultCardProps {
  label: string;
  /** Formatted text; the formatters return "—" for undefined. */
  value: string;
  /** One line under `value`. */
  caption?: string;
  /** Up to two secondary figures, beside `value`. */
  figures?: readonly { label: string; value: string }[];
}

export function ResultCard({ label, value, caption, figures = [] }: ResultCardProps): ReactElement {
  useChangeAnnouncement(`${label}: ${value}`);
  return (
    <GradientPanel testID="result-card" className="gap-1 rounded-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="footnote" color="onBrandMuted" {...LINE_PROPS}>
            {label}
          </Text>
          <Text variant={figures.length > 0 ? 'figure' : 'display'} color="white" {...LINE_PROPS}>
            {value}
          </Text>
        </View>
        {figures.length > 0 && (
          <View className="w-[38%] gap-1 border-l border-white/20 pl-3">
            {figures.map((figure) => (
              <View key={figure.label} accessible>
                <Text variant="caption" color="onBrandMuted" {...LINE_PROPS}>
                  {figure.label}
                </Text>
                <Text variant="label" weight="semibold" color="white" {...LINE_PROPS}>
                  {figure.value}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      {caption ? (
        <Text variant="footnote" color="onBrandMuted" {...LINE_PROPS}>
          {caption}
        </Text>
      ) : null}
    </GradientPanel>
  );
}
