import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { MarketSnapshot } from '@/platform';

import type { palettes } from '../palette';

export interface MarketPulseProps {
  snapshot: MarketSnapshot;
  palettes: typeof palettes;
  url: string;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use its
 * arguments and `@expo/ui`, and nothing else of this module. `props` is empty in a placeholder.
 */
export function MarketPulseLayout(
  props: MarketPulseProps | { snapshot?: undefined },
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const CHART_HEIGHT = 72;
  if (!props.snapshot) {
    return <Image systemName="house.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const snapshot = props.snapshot;
  const figures = snapshot.figures;
  const palette = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];

  const renderText = (
    text: string,
    size: number,
    weight: 'regular' | 'semibold' | 'bold',
    color: string,
    lineCount: number,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.75),
      ]}
    >
      {text}
    </Text>
  );

  const messageColor = snapshot.isMessageHighlighted ? palette.accent : palette.muted;
  const messageWeight = snapshot.isMessageHighlighted ? 'semibold' : 'regular';

  return (
    <HStack
      spacing={0}
      modifiers={[
        padding({ all: 16 }),
        containerBackground(palette.card, 'widget'),
        widgetURL(props.url),
        accessibilityElement('ignore'),
        accessibilityLabel(snapshot.accessibilityLabel),
      ]}
    >
      <VStack alignment="leading" spacing={2}>
        <HStack spacing={5}>
          <Image systemName="house.fill" size={12} color={palette.accent} />
          {renderText(snapshot.title, 13, 'semibold', palette.foreground, 1)}
        </HStack>
        <Spacer minLength={0} />
        {figures && renderText(figures.price, 26, 'bold', palette.foreground, 1)}
        {figures && renderText(figures.trend, 13, 'semibold', palette[figures.trendDirection], 1)}
        {figures && renderText(figures.source, 11, 'regular', palette.muted, 1)}
        {figures && <Spacer minLength={0} />}
        {figures
          ? renderText(snapshot.message, 13, messageWeight, messageColor, 1)
          : renderText(snapshot.message, 16, 'semibold', palette.foreground, 4)}
      </VStack>
      <Spacer minLength={0} />
      {figures && environment.widgetFamily === 'systemMedium' && (
        <HStack alignment="bottom" spacing={4} modifiers={[padding({ leading: 12 })]}>
          {figures.barHeights.map((barHeight, index) => (
            <RoundedRectangle
              key={index}
              cornerRadius={4}
              modifiers={[
                foregroundStyle(
                  index === figures.barHeights.length - 1 ? palette.latestBar : palette.bar,
                ),
                frame({ width: 11, height: barHeight * CHART_HEIGHT }),
              ]}
            />
          ))}
        </HStack>
      )}
    </HStack>
  );
}
