import type { ReactElement } from 'react';

import { GradientPanel, Icon, Text, type IconName } from '@/ui';

export function SummaryPanel({ icon, summary }: { icon: IconName; summary: string }): ReactElement {
  return (
    <GradientPanel className="gap-3 rounded-card p-5">
      <Icon name={icon} size={28} color="brandAmber" />
      <Text variant="heading" color="white">
        {summary}
      </Text>
    </GradientPanel>
  );
}
