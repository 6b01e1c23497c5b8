import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useGetAccountQuery } from '@/api';
import { ModerationRow } from '@/features/moderation';
import { PassportRow } from '@/features/passport';
import { Notice, RowGroup, Skeleton, SkeletonGroup } from '@/ui';

import { AccountCard } from './AccountCard';
import { IdentifiersGroup } from './IdentifiersGroup';

/** The parts of the profile that depend on `GET /me`. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation(['common', 'profile']);
  const getErrorMessage = useErrorMessage();
  const { data: user, error, isFetching, refetch } = useGetAccountQuery();

  if (user) {
    return (
      <>
        <AccountCard displayName={user.displayName} />
        {user.suspendedAt ? (
          <Notice
            tone="warning"
            title={t('profile:suspension.title')}
            message={t('profile:suspension.message')}
            action={{
              label: t('profile:suspension.action'),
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
    const retryAction = { label: t('retry'), onPress: refetch };
    return <Notice tone="warning" message={getErrorMessage(error)} action={retryAction} />;
  }
  return (
    <SkeletonGroup className="gap-12">
      <Skeleton shape="card" className="h-24" />
      <Skeleton shape="card" className="h-32" />
    </SkeletonGroup>
  );
}
