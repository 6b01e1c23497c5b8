import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWalletQuery, type ApiError } from '@/api';
import { PAID_ACTION_ICONS, TopUpSheet, type PaidActionKind } from '@/features/coins';
import { useIsOnline } from '@/offline';
import { BottomSheet, Button, Notice, type Action } from '@/ui';

import { CostSummary } from './CostSummary';
import { RunningJobNotice } from './RunningJobNotice';
import { StartErrorNotice } from './StartErrorNotice';
import { isOutcomeUnknown } from './useStartJob';

interface CostSheetProps {
  visible: boolean;
  kind: PaidActionKind;
  homeId: string;
  note?: string;
  alternative?: Action;
  isStarting: boolean;
  startError?: ApiError;
  renderInputPicker?: (cost: number) => ReactNode;
  onConfirm: (cost: number) => void;
  onClose: () => void;
}

export function CostSheet({
  visible,
  kind,
  homeId,
  note,
  alternative,
  isStarting,
  startError,
  renderInputPicker,
  onConfirm,
  onClose,
}: CostSheetProps): ReactElement {
  const { t } = useTranslation(['jobs', 'coins', 'common']);
  const isOnline = useIsOnline();
  const { data: wallet } = useGetWalletQuery();
  const [isTopUpVisible, setIsTopUpVisible] = useState(false);

  const cost = wallet?.costs[kind];
  // An unanswered request may itself have reserved the coins, so it never asks for a top-up.
  const isUnanswered = isStarting || isOutcomeUnknown(startError);
  const missingCount = wallet && !isUnanswered ? wallet.costs[kind] - wallet.available : 0;
  const needsTopUp = missingCount > 0;

  function renderStatus(): ReactElement | null {
    if (!isOnline) return <Notice tone="warning" icon="cloud-offline" message={t('offline')} />;
    if (needsTopUp) {
      const purpose = t(`kind.${kind}.purpose`);
      return (
        <Notice tone="warning" message={t('sheet.missing', { count: missingCount, purpose })} />
      );
    }
    return startError ? null : <Notice message={t('sheet.guarantee')} />;
  }

  function renderMainButton(): ReactElement | null {
    if (needsTopUp) {
      return (
        <Button
          label={t('coins:topUp.title')}
          disabled={!isOnline}
          onPress={() => setIsTopUpVisible(true)}
        />
      );
    }
    if (cost === undefined || renderInputPicker) return null;
    return (
      <Button
        label={
          isOutcomeUnknown(startError) ? t('sheet.checkAgain') : t('sheet.confirm', { count: cost })
        }
        loading={isStarting}
        disabled={!isOnline}
        onPress={() => onConfirm(cost)}
      />
    );
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={() => {
        if (!isStarting) onClose();
      }}
      icon={PAID_ACTION_ICONS[kind]}
      title={t(`kind.${kind}.title`)}
      subtitle={t(`coins:actionDetail.${kind}`)}
      footer={
        <>
          {renderMainButton()}
          <Button
            variant="secondary"
            label={alternative?.label ?? t('common:cancel')}
            disabled={isStarting}
            onPress={() => {
              onClose();
              alternative?.onPress();
            }}
          />
        </>
      }
    >
      <CostSummary kind={kind} />
      {visible && !isStarting && <RunningJobNotice kind={kind} homeId={homeId} onOpen={onClose} />}
      {note ? <Notice tone="accent" message={note} /> : null}
      {startError && <StartErrorNotice error={startError} />}
      {renderStatus()}
      {cost !== undefined && isOnline && !needsTopUp && renderInputPicker?.(cost)}
      <TopUpSheet visible={isTopUpVisible} onClose={() => setIsTopUpVisible(false)} />
    </BottomSheet>
  );
}
