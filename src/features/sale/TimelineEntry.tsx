import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SaleStepKind, SaleStepStatus } from '@/api';
import { IconDisc, Text, type IconName } from '@/ui';

export const STEP_ICONS: Record<SaleStepKind, IconName> = {
  proposal: 'create',
  preliminary_contract: 'document-text',
  deed: 'key',
};

const DISC_STYLES = {
  upcoming: { tone: 'neutral' },
  current: { tone: 'accent', solid: true },
  done: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'remove' },
} as const;

interface TimelineEntryProps extends PropsWithChildren {
  kind: SaleStepKind;
  status: SaleStepStatus;
  /** Replaces the explanation of the step. */
  summary?: string;
}

export function TimelineEntry({
  kind,
  status,
  summary,
  children,
}: TimelineEntryProps): ReactElement {
  const { t } = useTranslation('sale');
  const isLast = kind === 'deed';
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconDisc size={32} icon={STEP_ICONS[kind]} {...DISC_STYLES[status]} />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-track" />}
      </View>
      <View className={`flex-1 gap-1 pt-1 ${isLast ? '' : 'pb-4'}`}>
        <Text role="heading" weight="semibold">
          {t(`steps.${kind}.title`)}
        </Text>
        <Text variant="footnote" color="secondary">
          {summary ?? t(`steps.${kind}.explanation`)}
        </Text>
        {children}
      </View>
    </View>
  );
}
