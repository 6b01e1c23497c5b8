import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientPanel, Text } from '@/ui';

import { Avatar } from './Avatar';

export function NamePreview({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <GradientPanel className="mb-1 items-center gap-1 rounded-card p-5">
      <Avatar displayName={displayName} />
      <Text variant="heading" color="white" numberOfLines={1} className="mt-1">
        {displayName.trim() || t('name.unnamed')}
      </Text>
      <Text variant="footnote" color="onBrandMuted" className="text-center">
        {t('name.audience')}
      </Text>
    </GradientPanel>
  );
}
