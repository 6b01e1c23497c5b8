import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, useGetListingMatchQuery, useGetMatchProfileQuery } from '@/api';
import {
  BottomSheet,
  Button,
  Notice,
  RetryNotice,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/ui';
import { Ring } from '@/ui/charts';

import { getMatchProfileHref } from './hrefs';
import { MatchCriteria, type ScoredListing } from './MatchCriteria';

interface MatchSheetProps {
  listing: ScoredListing;
  visible: boolean;
  onClose: () => void;
}

function MatchExplanation({ listing }: { listing: ScoredListing }): ReactElement {
  const { t } = useTranslation('market');
  const getErrorMessage = useErrorMessage();
  const matchQuery = useGetListingMatchQuery({ listingId: listing.id });
  const profileQuery = useGetMatchProfileQuery();
  const match = matchQuery.currentData?.match;
  const profile = profileQuery.data?.profile;
  const error = matchQuery.error ?? profileQuery.error;
  const score = match?.score ?? listing.matchScore;

  function refetchQueries(): void {
    void matchQuery.refetch();
    void profileQuery.refetch();
  }

  function renderCriteria(): ReactElement {
    if (match && profile)
      return <MatchCriteria listing={listing} match={match} profile={profile} />;
    if (error) {
      return <RetryNotice message={getErrorMessage(error)} onRetry={refetchQueries} />;
    }
    return (
      <SkeletonGroup className="gap-3">
        <Skeleton className="h-14" />
        <Skeleton className="h-14" />
        <Skeleton className="h-14" />
      </SkeletonGroup>
    );
  }

  if (score === null || match === null || profile === null)
    return <Notice message={t('match.noProfile')} />;
  return (
    <>
      <View className="flex-row items-center gap-4 rounded-card bg-inset p-3">
        <Ring fraction={score / 100} size={64} label={t('match.score', { score })}>
          <Text variant="heading" allowFontScaling={false}>
            {score}
          </Text>
        </Ring>
        <SectionHeading
          title={t('match.score', { score })}
          subtitle={t(score === 100 ? 'match.complete' : 'match.partial')}
          className="flex-1"
        />
      </View>
      {renderCriteria()}
      <Notice message={t('match.method')} />
    </>
  );
}

/** Explains the match score of `listing`, criterion by criterion. */
export function MatchSheet({ listing, visible, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation('market');

  function editProfile(): void {
    onClose();
    router.push(getMatchProfileHref());
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('match.title')}
      onClose={onClose}
      footer={<Button variant="tinted" label={t('match.edit')} onPress={editProfile} />}
    >
      <MatchExplanation listing={listing} />
    </BottomSheet>
  );
}
