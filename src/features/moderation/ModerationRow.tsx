import { router } from 'expo-router';
import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetModerationQueuesQuery } from '@/api';
import { Row } from '@/ui';

export function ModerationRow(): ReactElement {
  const { t } = useTranslation('moderation');
  const { data: queues } = useGetModerationQueuesQuery();
  return (
    <Row
      icon="shield-half-outline"
      label={t('title')}
      detail={queues && t('waiting', { count: sum(Object.values(queues.counts)) })}
      onPress={() => router.push('/moderation')}
    />
  );
}
