import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseUser } from '@/api';
import { useFormatter } from '@/format';
import { Row } from '@/ui';

import { useUserName } from './useUserName';

const STATUS_STYLES = {
  suspended: { icon: 'ban-outline', tone: 'danger' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
  unverified: { icon: 'person-outline', tone: 'neutral' },
} as const;

export function UserRow({ user }: { user: CaseUser }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatDate } = useFormatter();
  const getUserName = useUserName();
  const identityStatus = user.isVerified ? 'verified' : 'unverified';
  const status = user.suspendedAt ? 'suspended' : identityStatus;
  return (
    <Row
      {...STATUS_STYLES[status]}
      label={getUserName(user)}
      detail={`${t(`user.${status}`)} · ${t('user.joined', { date: formatDate(user.createdAt) })}`}
    />
  );
}
