import { router } from 'expo-router';
import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, type Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { Button, MetricTile, SectionHeading } from '@/ui';

import { HomeCarousel } from './HomeCarousel';
import { HomeFacts } from './HomeFacts';
import { HomeMetrics } from './HomeMetrics';
import { HomeSectionTabs } from './HomeSectionTabs';
import { NextStepCard } from './NextStepCard';
import type { SectionId } from './sections';

function SelectedHome({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEurosPerSquareMetre } = useFormatter();

  function openSection(sectionId: SectionId): void {
    router.navigate(getHomeHref(home.id, sectionId));
  }

  return (
    <>
      <HomeSectionTabs home={home} value="home" onChange={openSection} />
      <NextStepCard home={home} onOpenSection={openSection} />
      <HomeMetrics home={home} onOpenSection={openSection}>
        <MetricTile
          label={t('zone.price')}
          value={formatEurosPerSquareMetre(home.zone?.medianEurM2)}
        />
      </HomeMetrics>
      <HomeFacts home={home} />
    </>
  );
}

/** The cards of `homes`, followed by the selected home. */
export function HomeBrowser({ homes }: { homes: readonly Home[] }): ReactElement {
  const { t } = useTranslation(['homes', 'common']);
  const [snapIndex, setSnapIndex] = useState(0);
  const [previousHomeCount, setPreviousHomeCount] = useState(homes.length);
  if (homes.length !== previousHomeCount) {
    setPreviousHomeCount(homes.length);
    // `homes` is oldest first, so this selects the added home.
    if (homes.length > previousHomeCount) setSnapIndex(homes.length - 1);
  }
  const selectedIndex = clamp(snapIndex, 0, homes.length - 1);
  const selectedHome = homes[selectedIndex];

  return (
    <>
      <SectionHeading
        title={t('list.title')}
        className="-my-1.5"
        trailing={
          <Button
            variant="tinted"
            size="small"
            icon="add"
            label={t('common:add')}
            aria-label={t('list.add')}
            onPress={() => router.navigate('/homes/new')}
          />
        }
      />
      <HomeCarousel homes={homes} selectedIndex={selectedIndex} onSelect={setSnapIndex} />
      {selectedHome && <SelectedHome home={selectedHome} />}
    </>
  );
}
