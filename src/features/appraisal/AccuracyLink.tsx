import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/ui';

export function AccuracyLink(): ReactElement {
  const { t } = useTranslation('appraisal');
  return (
    <RowGroup>
      <Row
        icon="analytics-outline"
        label={t('accuracy.link')}
        detail={t('accuracy.linkDetail')}
        onPress={() => router.navigate('/appraisal-accuracy')}
      />
    </RowGroup>
  );
}
