import max from 'lodash/max';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SaleStepResponse } from '@/api';
import { useFormatter } from '@/format';
import { useOnlineAction } from '@/offline';
import { Badge, Button } from '@/ui';

import { PlannedDateSheet } from './PlannedDateSheet';
import { canToggleSkip, getOtherSide, hasConfirmed, type SaleProps } from './saleRules';
import { TimelineEntry } from './TimelineEntry';
import { useSaleActions } from './useSaleActions';

interface SaleStepProps extends SaleProps {
  step: SaleStepResponse;
  isEditable: boolean;
}

export function SaleStep({ chat, sale, step, isEditable }: SaleStepProps): ReactElement {
  const { t } = useTranslation('sale');
  const { formatDate } = useFormatter();
  const { updateStep } = useSaleActions({ chat, sale });
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  const [isPlanning, setIsPlanning] = useState(false);
  const { kind, status, plannedOn } = step;
  const isSkipped = status === 'skipped';
  const dateLabel = plannedOn ? t('date.planned', { date: formatDate(plannedOn) }) : t('date.set');

  if (status === 'done') {
    const date = formatDate(max([step.buyerConfirmedAt, step.sellerConfirmedAt]));
    return <TimelineEntry kind={kind} status={status} summary={t('step.done', { date })} />;
  }
  return (
    <TimelineEntry kind={kind} status={status} summary={isSkipped ? t('step.skipped') : undefined}>
      {status === 'current' && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {[chat.role, getOtherSide(chat.role)].map((side) => {
            const isConfirmed = hasConfirmed(step, side);
            const party = side === chat.role ? 'you' : side;
            return (
              <Badge
                key={side}
                tone={isConfirmed ? 'success' : 'neutral'}
                icon={isConfirmed ? 'checkmark-circle' : 'ellipse-outline'}
                label={t(`step.${isConfirmed ? 'confirmed' : 'pending'}.${party}`)}
              />
            );
          })}
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-1">
        {!isSkipped && (isEditable || plannedOn !== null) && (
          <Button
            variant="tinted"
            size="small"
            icon="calendar-outline"
            label={dateLabel}
            aria-label={`${t(`steps.${kind}.title`)}: ${dateLabel}`}
            disabled={!isEditable}
            onPress={() => setIsPlanning(true)}
          />
        )}
        {isEditable && canToggleSkip(sale, step) && (
          <Button
            variant={isSkipped ? 'tinted' : 'text'}
            size="small"
            label={t(isSkipped ? 'step.restore' : 'step.skip')}
            loading={isRunning}
            onPress={() => runAction(() => updateStep({ kind, isSkipped: !isSkipped }))}
          />
        )}
      </View>
      <PlannedDateSheet
        chat={chat}
        sale={sale}
        step={step}
        visible={isPlanning}
        onClose={() => setIsPlanning(false)}
      />
    </TimelineEntry>
  );
}
