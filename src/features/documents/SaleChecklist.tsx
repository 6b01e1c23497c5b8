import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VaultDocument } from '@/features/vault';
import { Card, Chip, Notice, SectionHeading, StepBar, Text } from '@/ui';

import { findMissingSaleTypes, SALE_TYPES, type DocumentType } from './documentTypes';

interface SaleChecklistProps {
  documents: readonly VaultDocument[];
  onAdd: (type: DocumentType) => void;
}

export function SaleChecklist({ documents, onAdd }: SaleChecklistProps): ReactElement {
  const { t } = useTranslation('documents');
  const missingTypes = findMissingSaleTypes(documents);
  const totalCount = SALE_TYPES.length;
  const completedCount = totalCount - missingTypes.length;

  return (
    <Card className="gap-3">
      <SectionHeading
        title={t('checklist.title')}
        trailing={
          <Text variant="label" weight="semibold" color="accent">
            {t('checklist.progress', { completedCount, totalCount })}
          </Text>
        }
      />
      <StepBar stepCount={totalCount} completedCount={completedCount} />
      {missingTypes.length === 0 ? (
        <Notice tone="success" message={t('checklist.complete')} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {missingTypes.map((type) => (
            <Chip
              key={type}
              icon="add"
              label={t(`types.${type}`)}
              aria-label={t('checklist.add', { type: t(`types.${type}`) })}
              onPress={() => onAdd(type)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
