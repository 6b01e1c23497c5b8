import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBills } from '@/features/bills';
import { findMissingSaleTypes } from '@/features/documents';
import { useDocuments } from '@/features/vault';
import { Card, IconDisc, Text } from '@/ui';

import { AddCoverSheet } from './AddCoverSheet';
import { findNextStep } from './nextStep';
import type { SectionProps } from './sections';

export function NextStepCard({ home, onOpenSection }: SectionProps): ReactElement | null {
  const { t } = useTranslation('homes');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { records: bills } = useBills(home.id);
  const { records: documents } = useDocuments(home.id);
  // Records that have not loaded count as present, so that an owner is not asked for them twice.
  const nextStep = findNextStep(home, {
    hasBills: bills?.length !== 0,
    hasSaleDocuments: !documents || findMissingSaleTypes(documents).length === 0,
  });
  if (!nextStep) return null;
  const { step, progress } = nextStep;

  function openTarget(): void {
    if (step.target === 'coverSheet') setIsSheetVisible(true);
    else if (typeof step.target === 'function') router.navigate(step.target(home.id));
    else onOpenSection(step.target);
  }

  return (
    <>
      <Card onPress={openTarget} className="flex-row items-center gap-3">
        <IconDisc solid icon={step.icon} />
        <View className="flex-1">
          <Text variant="overline" color="accent">
            {progress ? t('nextStep.progress', progress) : t('nextStep.complete')}
          </Text>
          <Text weight="semibold">{t(`nextStep.${step.id}.title`)}</Text>
          <Text variant="footnote" color="muted">
            {t(`nextStep.${step.id}.detail`)}
          </Text>
        </View>
        <IconDisc solid icon="arrow-forward" size={26} />
      </Card>
      <AddCoverSheet
        home={home}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
