import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useErrorMessage } from '@/api';
import { PRICE_RULES } from '@/features/homeAttributes';
import { useFormatter } from '@/format';
import { useIsOnline } from '@/offline';
import { BottomSheet, Button, Notice, useShowToast } from '@/ui';
import { NumberField, requiredNumber } from '@/ui/form';

const priceSchema = z.object({ priceEur: requiredNumber(PRICE_RULES) });

interface PriceSheetProps {
  purpose: 'changePrice' | 'markSold';
  visible: boolean;
  initialPriceEur: number;
  onSave: (priceEur: number) => Promise<unknown>;
  onClose: () => void;
  renderGuide: (priceText: string) => ReactNode;
}

export function PriceSheet({
  purpose,
  visible,
  initialPriceEur,
  onSave,
  onClose,
  renderGuide,
}: PriceSheetProps): ReactElement {
  const { t } = useTranslation('selling');
  const { formatInput } = useFormatter();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: zodResolver(priceSchema),
    values: { priceEur: formatInput(initialPriceEur, PRICE_RULES.kind) },
  });
  const priceText = useWatch({ control, name: 'priceEur' });

  async function savePrice({ priceEur }: z.output<typeof priceSchema>): Promise<void> {
    try {
      await onSave(priceEur);
      onClose();
      showToast({ message: t(`${purpose}.done`) });
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t(`${purpose}.action`)}
      subtitle={t(`${purpose}.subtitle`)}
      footer={
        <>
          {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('offline')} />}
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button
            label={t(`${purpose}.confirm`)}
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={handleSubmit(savePrice)}
          />
        </>
      }
    >
      <NumberField
        control={control}
        name="priceEur"
        kind={PRICE_RULES.kind}
        unit="€"
        label={t(`${purpose}.label`)}
        className="-mb-2"
      />
      {renderGuide(priceText)}
    </BottomSheet>
  );
}
