import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  lineLimit,
  monospacedDigit,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveActivityContent } from '@/platform';

export interface JobActivityProps {
  content: LiveActivityContent;
  /** For a dark background: the brand's navy on the lock screen, black in the Dynamic Island. */
  colors: Record<'background' | 'title' | 'detail' | LiveActivityContent['status'], string>;
}

/** Evaluated in the widget extension, under the constraints of `MarketPulseLayout`. */
export function JobActivityLayout(
  props: JobActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const SYMBOLS = {
    running: 'sparkles',
    succeeded: 'checkmark.circle.fill',
    failed: 'exclamationmark.circle.fill',
  } as const;
  const content = props.content;
  const colors = props.colors;
  const statusColor = colors[content.status];
  const isStale = content.status === 'running' && environment.isStale === true;
  const hasProgress = content.status === 'running' && !isStale;

  const symbol = (
    <Image
      systemName={SYMBOLS[content.status]}
      size={18}
      color={statusColor}
      modifiers={[accessibilityLabel(content.title)]}
    />
  );
  const summary = (
    <VStack alignment="leading" spacing={8}>
      <HStack spacing={10}>
        {symbol}
        <Text
          modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.title), lineLimit(2)]}
        >
          {content.title}
        </Text>
        <Spacer />
      </HStack>
      {hasProgress && <ProgressView value={content.progress} modifiers={[tint(statusColor)]} />}
      <Text modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(colors.detail)]}>
        {isStale ? content.staleDetail : content.detail}
      </Text>
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        {summary}
      </VStack>
    ),
    compactLeading: symbol,
    compactTrailing: hasProgress ? (
      <Text modifiers={[font({ size: 14 }), monospacedDigit(), foregroundStyle(colors.title)]}>
        {content.detail}
      </Text>
    ) : (
      <Image systemName="arrow.up.forward" size={14} color={colors.detail} />
    ),
    minimal: symbol,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{summary}</VStack>,
  };
}
