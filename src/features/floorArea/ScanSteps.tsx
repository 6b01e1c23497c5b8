import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc, Text } from '@/ui';
import { SceneIllustration } from '@/ui/illustrations';

const STEPS = [
  { step: 'prepare', icon: 'bulb-outline' },
  { step: 'scan', icon: 'scan-outline' },
  { step: 'repeat', icon: 'grid-outline' },
] as const;

export function ScanSteps(): ReactElement {
  const { t } = useTranslation('floorArea');
  return (
    <>
      <View className="items-center pb-1">
        <SceneIllustration scene="floorPlan" />
      </View>
      {STEPS.map(({ step, icon }) => (
        <View key={step} className="flex-row items-center gap-3">
          <IconDisc icon={icon} size={40} />
          <Text variant="callout" color="secondary" className="flex-1">
            {t(`steps.${step}`)}
          </Text>
        </View>
      ))}
    </>
  );
}
