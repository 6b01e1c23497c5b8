import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverPicker, useHomeActions } from '@/features/homes';
import { OwnListingEntry } from '@/features/selling';
import { useFormatter } from '@/format';
import { useImageUri } from '@/offline';
import { MetricTile } from '@/ui';

import { HomeFacts } from './HomeFacts';
import { HomeMetrics } from './HomeMetrics';
import { NextStepCard } from './NextStepCard';
import type { SectionProps } from './sections';
import { ZoneCard } from './ZoneCard';

export function OverviewSection({ home, onOpenSection }: SectionProps): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEuros } = useFormatter();
  const { setCover, removeCover } = useHomeActions();
  const thumbnailUri = useImageUri(home.coverThumbnailUrl);
  const coverUri = useImageUri(home.coverPhotoUrl) ?? thumbnailUri;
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
      <HomeMetrics home={home} onOpenSection={onOpenSection}>
        <MetricTile
          label={t('estimate.title')}
          value={formatEuros(home.valuation?.value)}
          onPress={() => onOpenSection('value')}
        />
      </HomeMetrics>
      <OwnListingEntry home={home} />
      <HomeFacts home={home} />
      {home.zone && <ZoneCard homeId={home.id} zone={home.zone} />}
    </>
  );
}
