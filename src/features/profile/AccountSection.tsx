import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useGetAccountQuery } from '@/api';
import { ModerationRow } from '@/features/moderation';
import { PassportRow } from '@/features/passport';
import { Notice, RetryNotice, RowGroup, RowGroupSkeleton, Skeleton, SkeletonGroup } from '@/ui';

import { AccountCard } from './AccountCard';
import { IdentifiersGroup } from './IdentifiersGroup';

/** The parts of the profile that depend on `GET /me`. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const { data: user, error, isFetching, refetch } = useGetAccountQuery();

  if (user) {
    return (
      <>
        <AccountCard displayName={user.displayName} />
        {user.suspendedAt ? (
          <Notice
            tone="warning"
            title={t('suspension.title')}
            message={t('suspension.message')}
            action={{
              label: t('suspension.action'),
              onPress: () => router.navigate('/alerts'),
            }}
          />
        ) : null}
        <RowGroup>
          <PassportRow />
          {user.role === 'moderator' && !user.suspendedAt && <ModerationRow />}
        </RowGroup>
        <IdentifiersGroup user={user} />
      </>
    );
  }
  if (error && !isFetching) {
    return (
      <RetryNotice
        title={t('account.loadFailed')}
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton shape="card" className="h-24" />
      <RowGroupSkeleton rowCount={1} />
      <RowGroupSkeleton hasTitle rowCount={2} />
    </SkeletonGroup>
  );
}
