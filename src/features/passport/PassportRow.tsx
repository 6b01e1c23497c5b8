import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '@/api';
import { Row } from '@/ui';

import { getPassportHref } from './hrefs';
import { STATUS_STYLES } from './PassportCard';

export function PassportRow(): ReactElement {
  const { t } = useTranslation('passport');
  const status = useGetAccountQuery().data?.passportStatus;
  return (
    <Row
      {...STATUS_STYLES[status ?? 'none']}
      label={t('title')}
      detail={status && t(`row.${status}`)}
      onPress={() => router.navigate(getPassportHref())}
    />
  );
}
