import type { ReactElement } from 'react';

import { CoverPicker, useHomeActions } from '@/features/homes';
import { useImageUri } from '@/offline';

import { HomeFacts } from './HomeFacts';
import { HomeMetrics } from './HomeMetrics';
import { NextStepCard } from './NextStepCard';
import type { SectionProps } from './sections';
import { ZoneCard } from './ZoneCard';

export function OverviewSection({ home, onOpenSection }: SectionProps): ReactElement {
  const { setCover, removeCover } = useHomeActions();
  const coverUri = useImageUri(home.coverPhotoUrl);
  return (
    <>
      <CoverPicker
        seed={home.id}
        uri={coverUri}
        hasPhoto={home.coverPhotoUrl !== null}
        onPick={(photo) => setCover(home.id, photo)}
        onRemove={() => removeCover(home.id)}
      />
      <NextStepCard home={home} onOpenSection={onOpenSection} />
      <HomeMetrics home={home} onOpenSection={onOpenSection} />
      <HomeFacts home={home} />
      {home.zone && <ZoneCard zone={home.zone} />}
    </>
  );
}
