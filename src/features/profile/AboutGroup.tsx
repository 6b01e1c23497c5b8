import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/ui';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation(['profile', 'legal']);
  return (
    <RowGroup title={t('about')}>
      <Row
        icon="library-outline"
        label={t('legal:sources.title')}
        onPress={() => router.navigate('/sources')}
      />
      <Row
        icon="document-text-outline"
        label={t('legal:terms.title')}
        onPress={() => router.navigate('/legal/terms')}
      />
      <Row
        icon="shield-checkmark-outline"
        label={t('legal:privacy.title')}
        onPress={() => router.navigate('/legal/privacy')}
      />
    </RowGroup>
  );
}
