import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOwnedHomes } from '@/features/homes';
import { BottomSheet } from '@/ui';

import { HomeChoices } from './HomeChoices';
import { BuyingGroup, OwnerGroup, UpcomingGroup } from './ToolGroups';
import { OWNING_TOOLS, SELLING_TOOLS, type OwnerTool } from './tools';

/** With `homeId`, the tools open for that home and the owner's groups come first. */
export function Catalogue({ homeId }: { homeId?: string }): ReactElement {
  const { t } = useTranslation('tools');
  const { records: homes } = useOwnedHomes();
  // The tool outlives `isChoosingHome`, so that the sheet keeps its content while it closes.
  const [selectedTool, setSelectedTool] = useState<OwnerTool>();
  const [isChoosingHome, setIsChoosingHome] = useState(false);
  const defaultHomeId = homeId ?? (homes?.length === 1 ? homes[0]?.id : undefined);

  function openTool(tool: OwnerTool): void {
    if (defaultHomeId) {
      router.push(tool.getHref(defaultHomeId));
    } else if (tool.standaloneHref && !homes?.length) {
      router.push(tool.standaloneHref);
    } else {
      setSelectedTool(tool);
      setIsChoosingHome(true);
    }
  }

  function closeAndNavigate(href: Href): void {
    setIsChoosingHome(false);
    router.push(href);
  }

  const groups = [
    <BuyingGroup key="buying" homeId={homeId} />,
    <OwnerGroup key="selling" title={t('group.selling')} tools={SELLING_TOOLS} onOpen={openTool} />,
    <OwnerGroup key="owning" title={t('group.owning')} tools={OWNING_TOOLS} onOpen={openTool} />,
  ];

  return (
    <View className="gap-5">
      {homeId ? groups.reverse() : groups}
      <UpcomingGroup homeId={homeId} />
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
    </View>
  );
}
