import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getToday, useFormatter } from '@/format';
import { ChoiceField, DateField, NumberField } from '@/ui/form';

import { EffectPreview } from './EffectPreview';
import { EventSheet, type EventEditorProps } from './EventSheet';
import { createPrepaymentSchema } from './schemas';
import { useRejectedEvent } from './useRejectedEvent';

export function PrepaymentSheet(props: EventEditorProps): ReactElement {
  const { mortgage, eventId } = props;
  const { t } = useTranslation('mortgage');
  const formatter = useFormatter();
  const rejectedEvent = useRejectedEvent('prepayments');
  const event = mortgage.prepayments.find(({ id }) => id === eventId) ?? rejectedEvent?.fields;
  const baseline = useMemo(
    () => ({ ...mortgage, prepayments: mortgage.prepayments.filter(({ id }) => id !== eventId) }),
    [mortgage, eventId],
  );
  const schema = useMemo(() => createPrepaymentSchema(baseline, formatter), [baseline, formatter]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: formatter.formatInput(event?.amount, 'amount'),
      date: event?.date ?? getToday(),
      keeps: event?.keeps ?? 'term',
    },
    mode: 'onTouched',
  });
  const { control } = form;
  const draft = schema.safeParse(useWatch({ control })).data;

  return (
    <EventSheet {...props} kind="prepayments" form={form}>
      <NumberField
        control={control}
        name="amount"
        kind="amount"
        unit="€"
        label={t('prepayments.amount')}
      />
      <DateField
        control={control}
        name="date"
        label={t('prepayments.date')}
        min={mortgage.startDate}
      />
      <ChoiceField
        control={control}
        name="keeps"
        label={t('prepayments.effect')}
        options={[
          { value: 'term', label: t('prepayments.keeps.term') },
          { value: 'payment', label: t('prepayments.keeps.payment') },
        ]}
      />
      <EffectPreview
        baseline={baseline}
        changes={draft && { prepayments: [...baseline.prepayments, { ...draft, id: eventId }] }}
        date={draft?.date ?? getToday()}
      />
    </EventSheet>
  );
}
