import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleStepResponse } from '@/api';
import { useOnlineAction } from '@/offline';
import { ActionBar, Button, ConfirmSheet, Notice } from '@/ui';

import { countDueItems, hasConfirmed, type SaleProps } from './saleRules';
import { STEP_ICONS } from './TimelineEntry';
import { useSaleActions } from './useSaleActions';

/** Confirms the current `step`, or retracts the user's confirmation. */
export function ConfirmationBar({
  chat,
  sale,
  step,
}: SaleProps & { step: SaleStepResponse }): ReactElement {
  const { t } = useTranslation('sale');
  const { setConfirmation } = useSaleActions({ chat, sale });
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  // The sheet keeps its step if the other side changes the timeline while it is open.
  const [sheetKind, setSheetKind] = useState(step.kind);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const dueCount = countDueItems(sale, chat.role);

  function openSheet(): void {
    setSheetKind(step.kind);
    setIsSheetVisible(true);
  }

  async function confirmStep(): Promise<void> {
    await runAction(() => setConfirmation(sheetKind, true));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ActionBar>
        {hasConfirmed(step, chat.role) ? (
          <Button
            className="flex-1"
            variant="secondary"
            label={t('confirmation.retract')}
            loading={isRunning}
            onPress={() => runAction(() => setConfirmation(step.kind, false))}
          />
        ) : (
          <Button className="flex-1" label={t(`steps.${step.kind}.action`)} onPress={openSheet} />
        )}
      </ActionBar>
      <ConfirmSheet
        visible={isSheetVisible}
        icon={STEP_ICONS[sheetKind]}
        title={t(`steps.${sheetKind}.question`)}
        message={t(sheetKind === 'deed' ? 'confirmation.deedMessage' : 'confirmation.message')}
        confirmLabel={t('confirmation.confirm')}
        cancelLabel={t('confirmation.notYet')}
        loading={isRunning}
        onConfirm={confirmStep}
        onCancel={() => setIsSheetVisible(false)}
      >
        {dueCount > 0 && (
          <Notice tone="warning" message={t('confirmation.dueItems', { count: dueCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
