import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import {
  useCreateOfferMutation,
  useErrorMessage,
  type ChatResponse,
  type OfferResponse,
} from '@/api';
import { PRICE_RULES } from '@/features/homeAttributes';
import { useFormatter } from '@/format';
import { useIsOnline } from '@/offline';
import { Button, FormSheet, Notice, RowGroup, SwitchRow } from '@/ui';
import { ChoiceField, NumberField, requiredNumber } from '@/ui/form';

import { getAskingPrice } from './offerRules';
import { PriceComparison } from './PriceComparison';
import { useCacheNegotiation } from './useNegotiation';

const VALIDITY_DAYS = [1, 3, 7, 14];
const DEFAULT_VALIDITY_DAYS = 3;

const offerSchema = z.object({
  amountEur: requiredNumber(PRICE_RULES),
  hasMortgageCondition: z.boolean(),
  validityDays: z.number(),
});

type OfferTerms = z.output<typeof offerSchema>;

interface OfferSheetProps {
  chat: ChatResponse;
  /** The open offer that the new one replaces. */
  counteredOffer?: OfferResponse;
  visible: boolean;
  onClose: () => void;
}

export function OfferSheet({
  chat,
  counteredOffer,
  visible,
  onClose,
}: OfferSheetProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatEuros } = useFormatter();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const cacheNegotiation = useCacheNegotiation();
  const [createOffer] = useCreateOfferMutation();
  const [lastAttempt, setLastAttempt] = useState<{ id: string; terms: OfferTerms }>();
  const {
    control,
    handleSubmit,
    reset,
    setError,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(offerSchema),
    defaultValues: {
      amountEur: '',
      hasMortgageCondition: counteredOffer?.hasMortgageCondition ?? false,
      validityDays: DEFAULT_VALIDITY_DAYS,
    },
  });
  const amountText = useWatch({ control, name: 'amountEur' });
  const askingPriceEur = getAskingPrice(chat);

  function closeSheet(): void {
    reset();
    setLastAttempt(undefined);
    onClose();
  }

  async function sendOffer(terms: OfferTerms): Promise<void> {
    // The server ignores a repeated id, so only a retry of the same terms may reuse it.
    const id = lastAttempt && isEqual(lastAttempt.terms, terms) ? lastAttempt.id : generateUuid();
    setLastAttempt({ id, terms });
    const createOfferRequest = { ...terms, id, counteredOfferId: counteredOffer?.id };
    try {
      await cacheNegotiation(createOffer({ threadId: chat.id, createOfferRequest }));
      closeSheet();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <FormSheet
      visible={visible}
      isDirty={isDirty}
      onClose={closeSheet}
      title={t(counteredOffer ? 'form.counterTitle' : 'form.title')}
      subtitle={
        counteredOffer && t('form.replaces', { amount: formatEuros(counteredOffer.amountEur) })
      }
      footer={
        <>
          {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('offline')} />}
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button
            label={t(counteredOffer ? 'form.sendCounter' : 'form.send')}
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={handleSubmit(sendOffer)}
          />
        </>
      }
    >
      <NumberField
        control={control}
        name="amountEur"
        kind="amount"
        unit="€"
        label={t('form.amount')}
        className="-mb-2"
      />
      {askingPriceEur !== null && (
        <PriceComparison
          amountEur={offerSchema.shape.amountEur.safeParse(amountText).data}
          askingPriceEur={askingPriceEur}
        />
      )}
      <RowGroup variant="plain">
        <Controller
          control={control}
          name="hasMortgageCondition"
          render={({ field }) => (
            <SwitchRow
              label={t('mortgageCondition')}
              detail={t('form.mortgageDetail')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <ChoiceField
        control={control}
        name="validityDays"
        label={t('form.validity')}
        options={VALIDITY_DAYS.map((count) => ({ value: count, label: t('form.days', { count }) }))}
      />
      <Notice icon="shield-checkmark-outline" message={t('disclaimer')} className="-mt-3" />
    </FormSheet>
  );
}
