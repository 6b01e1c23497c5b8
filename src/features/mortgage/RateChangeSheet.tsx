import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getToday, useFormatter } from '@/format';
import { DateField, NumberField } from '@/ui/form';

import { EffectPreview } from './EffectPreview';
import { EventSheet, type EventEditorProps } from './EventSheet';
import { createRateChangeSchema } from './schemas';
import { useRejectedEvent } from './useRejectedEvent';

export function RateChangeSheet(props: EventEditorProps): ReactElement {
  const { mortgage, eventId } = props;
  const { t } = useTranslation('mortgage');
  const { formatInput } = useFormatter();
  const rejectedEvent = useRejectedEvent('rateChanges');
  const event = mortgage.rateChanges.find(({ id }) => id === eventId) ?? rejectedEvent?.fields;
  const baseline = useMemo(
    () => ({ ...mortgage, rateChanges: mortgage.rateChanges.filter(({ id }) => id !== eventId) }),
    [mortgage, eventId],
  );
  const schema = useMemo(() => createRateChangeSchema(baseline), [baseline]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      annualRatePct: formatInput(event?.annualRatePct, 'rate'),
      date: event?.date ?? getToday(),
    },
    mode: 'onTouched',
  });
  const { control } = form;
  const draft = schema.safeParse(useWatch({ control })).data;

  return (
    <EventSheet {...props} kind="rateChanges" form={form}>
      <NumberField
        control={control}
        name="annualRatePct"
        kind="rate"
        unit="%"
        label={t('rateChanges.rate')}
      />
      <DateField
        control={control}
        name="date"
        label={t('rateChanges.date')}
        hint={t('rateChanges.dateHint')}
        min={mortgage.startDate}
      />
      <EffectPreview
        baseline={baseline}
        changes={draft && { rateChanges: [...baseline.rateChanges, { ...draft, id: eventId }] }}
        date={draft?.date ?? getToday()}
      />
    </EventSheet>
  );
}
