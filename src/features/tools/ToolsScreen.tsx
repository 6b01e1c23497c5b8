import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinPill } from '@/features/coins';
import { useHomes } from '@/features/homes';
import { BottomSheet, Page } from '@/ui';

import { Catalogue } from './Catalogue';
import { HomeChoices } from './HomeChoices';
import type { Tool } from './tools';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation('tools');
  const { records: homes } = useHomes();
  // The tool outlives `isChoosingHome`, so that the sheet keeps its content while it closes.
  const [selectedTool, setSelectedTool] = useState<Tool>();
  const [isChoosingHome, setIsChoosingHome] = useState(false);
  const onlyHome = homes?.length === 1 ? homes[0] : undefined;

  function openTool(tool: Tool): void {
    if (onlyHome) {
      router.push(tool.getHref(onlyHome.id));
      return;
    }
    setSelectedTool(tool);
    setIsChoosingHome(true);
  }

  function closeAndNavigate(href: Href): void {
    setIsChoosingHome(false);
    router.push(href);
  }

  return (
    <Page title={t('title')} trailing={<CoinPill />}>
      <Catalogue onSelectTool={openTool} />
      {selectedTool && (
        <BottomSheet
          visible={isChoosingHome}
          title={t('chooseHome')}
          subtitle={t(`items.${selectedTool.id}.title`)}
          onClose={() => setIsChoosingHome(false)}
        >
          <HomeChoices tool={selectedTool} onNavigate={closeAndNavigate} />
        </BottomSheet>
      )}
    </Page>
  );
}
