import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinPill } from '@/features/coins';
import { getEditHomeHref, useHomeSummary, type Home } from '@/features/homes';
import { IconButton, Page } from '@/ui';

import { HomeSectionTabs } from './HomeSectionTabs';
import { listSections, type SectionId } from './sections';

function openSection(sectionId: SectionId): void {
  router.setParams({ section: sectionId });
}

interface HomeScreenProps {
  home: Home;
  onRefresh: () => unknown;
}

export function HomeScreen({ home, onRefresh }: HomeScreenProps): ReactElement {
  const { t } = useTranslation('homes');
  const summary = useHomeSummary(home);
  const { section: requestedId } = useLocalSearchParams<{ section?: string }>();
  const sections = listSections(home);
  const { id, Content, Footer } =
    sections.find((section) => section.id === requestedId) ?? sections[0];

  return (
    <Page
      // Remounting resets the scroll position for each section.
      key={id}
      title={home.address}
      subtitle={summary}
      parentHref="/"
      trailing={
        // A second control would wrap the address. The Home section has no paid action.
        id === 'home' ? (
          <IconButton
            icon="create-outline"
            variant="card"
            label={t('edit')}
            onPress={() => router.navigate(getEditHomeHref(home.id))}
          />
        ) : (
          <CoinPill />
        )
      }
      pinned={<HomeSectionTabs home={home} value={id} onChange={openSection} />}
      footer={Footer && <Footer home={home} onOpenSection={openSection} />}
      onRefresh={onRefresh}
    >
      <Content home={home} onOpenSection={openSection} />
    </Page>
  );
}
