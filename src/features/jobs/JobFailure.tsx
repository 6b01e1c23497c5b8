import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/offline';
import { Badge, Button, EmptyView, Notice, useAnnouncement, type Action } from '@/ui';

import type { Job } from './job';

interface JobFailureProps {
  job: Job;
  alternative?: Action;
  onRetry: () => void;
}

export function JobFailure({ job, alternative, onRetry }: JobFailureProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common', 'errors']);
  const isOnline = useIsOnline();
  const title = t(`kind.${job.kind}.failed`);
  useAnnouncement(`${title}. ${t('notCharged')}`);

  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="warning"
      title={title}
      message={t(`errors:${job.errorCode}`, { defaultValue: t('errors:internal_server_error') })}
    >
      <View>
        <Badge tone="success" icon="checkmark-circle" label={t('notCharged')} />
      </View>
      <View className="w-full max-w-[326px] gap-2.5 pt-2">
        <Button icon="refresh" label={t('common:retry')} disabled={!isOnline} onPress={onRetry} />
        {alternative && <Button variant="tinted" {...alternative} />}
        {!isOnline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      </View>
    </EmptyView>
  );
}
