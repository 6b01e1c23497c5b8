import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, useGetPassportQuery, type PassportResponse } from '@/api';
import { ActionBar, Button, RowGroupSkeleton, Skeleton, SkeletonGroup } from '@/ui';

import { CaptureFlow } from './CaptureFlow';
import { getNewChatHref, type ChatIntent } from './hrefs';
import { PassportCard } from './PassportCard';
import { Heading, PassportPage } from './PassportPage';
import { StatusDetails } from './StatusDetails';

interface PassportViewProps {
  passport: PassportResponse;
  requestedListingId: string | undefined;
  onRefresh: () => unknown;
}

function PassportView({
  passport,
  requestedListingId,
  onRefresh,
}: PassportViewProps): ReactElement {
  const { t } = useTranslation('passport');
  const [isCapturing, setIsCapturing] = useState(false);
  const { status } = passport;

  function renderFooter(): ReactElement {
    if (status === 'none' || status === 'rejected') {
      return (
        <ActionBar caption={t('actions.requirements')}>
          <Button
            className="flex-1"
            label={t(status === 'none' ? 'actions.start' : 'actions.resubmit')}
            onPress={() => setIsCapturing(true)}
          />
        </ActionBar>
      );
    }
    return (
      <ActionBar>
        {status === 'verified' && requestedListingId ? (
          <Button
            className="flex-1"
            icon="chatbubble"
            label={t('actions.openChat')}
            onPress={() => router.replace(getNewChatHref(requestedListingId))}
          />
        ) : (
          <Button
            className="flex-1"
            variant="tinted"
            label={t('actions.browse')}
            onPress={() => router.dismissTo('/market')}
          />
        )}
      </ActionBar>
    );
  }

  if (isCapturing) {
    return (
      <CaptureFlow requestedListingId={requestedListingId} onCancel={() => setIsCapturing(false)} />
    );
  }
  return (
    <PassportPage footer={renderFooter()} onRefresh={onRefresh}>
      <PassportCard status={status} />
      <Heading title={t(`summary.${status}.title`)} message={t(`summary.${status}.message`)} />
      <StatusDetails {...passport} />
    </PassportPage>
  );
}

interface PassportScreenProps {
  listingId?: string;
  intent?: ChatIntent;
}

/** With `listingId`, the screen is replaced by that listing's chat once the user is verified. */
export function PassportScreen({ listingId, intent }: PassportScreenProps): ReactElement {
  const { t } = useTranslation('passport');
  const { data: passport, ...query } = useGetPassportQuery();

  if (passport?.status === 'verified' && listingId)
    return <Redirect href={getNewChatHref(listingId, intent)} />;
  if (passport) {
    return (
      <PassportView
        // A status change ends the capture.
        key={passport.status}
        passport={passport}
        requestedListingId={listingId ?? passport.submission?.requestedListingId ?? undefined}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <PassportPage>
      <QueryFallback query={query} errorTitle={t('loadFailed')}>
        <SkeletonGroup className="gap-3">
          <Skeleton shape="card" className="h-40" />
          <Skeleton className="h-6 w-56" />
          <Skeleton className="h-4 w-4/5" />
          <RowGroupSkeleton rowCount={4} />
        </SkeletonGroup>
      </QueryFallback>
    </PassportPage>
  );
}
