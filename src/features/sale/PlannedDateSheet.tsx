import moment from 'moment';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, type SaleStepResponse } from '@/api';
import { useIsOnline } from '@/offline';
import { BottomSheet, Button, Notice } from '@/ui';
import { DateField } from '@/ui/form';

import { hasAnyConfirmation, type SaleProps } from './saleRules';
import { useSaleActions } from './useSaleActions';

/** Mirrors the server's limit. */
const MAX_PLANNING_DAYS = 3 * 365;

interface PlannedDateSheetProps extends SaleProps {
  step: SaleStepResponse;
  visible: boolean;
  onClose: () => void;
}

export function PlannedDateSheet({
  chat,
  sale,
  step,
  visible,
  onClose,
}: PlannedDateSheetProps): ReactElement {
  const { t } = useTranslation('sale');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { updateStep } = useSaleActions({ chat, sale });
  const {
    control,
    handleSubmit,
    reset,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({ values: { plannedOn: step.plannedOn } });

  function discardDate(): void {
    reset();
    onClose();
  }

  async function saveDate({ plannedOn }: { plannedOn: string | null }): Promise<void> {
    try {
      await updateStep({ kind: step.kind, plannedOn });
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={discardDate}
      title={t(`steps.${step.kind}.title`)}
      subtitle={t('date.subtitle')}
      footer={
        <>
          {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('offline')} />}
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button
            label={t('date.save')}
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={handleSubmit(saveDate)}
          />
        </>
      }
    >
      <DateField
        clearable
        control={control}
        name="plannedOn"
        label={t('date.label')}
        hint={hasAnyConfirmation(step) ? t('date.clearsConfirmation') : undefined}
        min={moment(sale.createdAt).format('YYYY-MM-DD')}
        max={moment().add(MAX_PLANNING_DAYS, 'days').format('YYYY-MM-DD')}
      />
    </BottomSheet>
  );
}
