import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JobProgress, type Job } from '@/features/jobs';
import { Icon } from '@/ui';

interface ScanProgressProps {
  job: Job;
  photoUri: string | null;
}

export function ScanProgress({ job, photoUri }: ScanProgressProps): ReactElement {
  const { t } = useTranslation('billScan');

  return (
    <JobProgress
      progress={job.progress}
      caption={t(job.status === 'queued' ? 'progress.queued' : 'progress.running')}
      steps={[
        { key: 'upload', label: t('progress.upload'), state: 'done' },
        { key: 'read', label: t('progress.read'), state: 'active' },
        { key: 'confirm', label: t('progress.confirm'), state: 'waiting' },
      ]}
    >
      <View className="h-36 w-28 items-center justify-center overflow-hidden rounded-control bg-white/15">
        {photoUri ? (
          <Image
            source={{ uri: photoUri }}
            accessibilityLabel={t('progress.photo')}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="document-text-outline" size={56} color="white" />
        )}
      </View>
    </JobProgress>
  );
}
