import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme';
import { GradientPanel, Icon, ProgressBar, RowGroup, Text } from '@/ui';

export interface JobStep {
  key: string;
  label: string;
  detail?: string;
  value?: string;
  state: 'done' | 'active' | 'waiting';
}

function StepRow({ step: { label, detail, value, state } }: { step: JobStep }): ReactElement {
  const { t } = useTranslation('jobs');
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={[label, detail, value ?? t(`stepState.${state}`)].filter(Boolean).join(', ')}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2.5"
    >
      <View className="w-6 items-center">
        {state === 'done' && <Icon name="checkmark-circle" size={24} color="successFill" />}
        {state === 'active' && <ActivityIndicator aria-hidden color={colors.accentGraphic} />}
        {state === 'waiting' && <Icon name="ellipse-outline" size={24} color="outline" />}
      </View>
      <View className="flex-1">
        <Text variant="callout" color={state === 'waiting' ? 'muted' : 'foreground'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="footnote" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tabular variant="callout" weight="semibold">
          {value}
        </Text>
      ) : null}
    </View>
  );
}

interface JobProgressProps extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  caption: string;
  steps: JobStep[];
}

/** `children` appear on the brand gradient, above the progress bar. */
export function JobProgress({
  progress,
  caption,
  steps,
  children,
}: JobProgressProps): ReactElement {
  return (
    <>
      <GradientPanel className="items-center gap-3 rounded-card px-5 py-6">
        <Icon name="sparkles" size={36} color="onBrandWarning" />
        {children ? <View className="items-center pb-2">{children}</View> : null}
        <ProgressBar onBrand progress={progress} label={caption} />
        <Text variant="label" color="onBrandMuted" className="text-center">
          {caption}
        </Text>
      </GradientPanel>
      {steps.length > 0 && (
        <RowGroup>
          {steps.map((step) => (
            <StepRow key={step.key} step={step} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
