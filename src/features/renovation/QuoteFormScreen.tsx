import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Home } from '@/features/homes';
import { getJobHref, PaidActionBar, usePaidAction } from '@/features/jobs';
import { Card, Notice, Page, SectionHeading, useDiscardGuard, useShowToast } from '@/ui';
import { ChoiceField, NumberField, StepperField } from '@/ui/form';

import { FinishField } from './FinishField';
import { getQuotesHref } from './hrefs';
import { getPresetSpaces, MAX_BATHROOMS, MAX_ROOMS, PRESET_WORKS, type Preset } from './plan';
import { useManualAlternative } from './useManualAlternative';
import { usePlanForm } from './usePlanForm';
import { WorksField } from './WorksField';

export function QuoteFormScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('renovation');
  const showToast = useShowToast();
  const { control, formState, getValues, handleSubmit, reset, setValue } = usePlanForm(home);
  const { sheet: discardSheet } = useDiscardGuard(formState.isDirty);
  const action = usePaidAction({
    kind: 'renovation',
    homeId: home.id,
    alternative: useManualAlternative(home.id),
    onStarted: (job) => {
      // The form stays in the stack with its values, for a retry or a variant.
      reset(getValues());
      router.push(getJobHref(job));
    },
  });
  const submitPlan = handleSubmit(
    (plan) => action.open({ body: plan }),
    ({ works }) => works?.message && showToast({ message: works.message, tone: 'danger' }),
  );

  function applyPreset(preset: Preset): void {
    const { rooms, bathrooms, includesKitchen } = getPresetSpaces(home, preset);
    setValue('rooms', rooms);
    setValue('bathrooms', bathrooms);
    setValue('includesKitchen', includesKitchen);
    setValue('works', PRESET_WORKS[preset], { shouldValidate: true });
  }

  return (
    <Page
      title={t('form.title')}
      subtitle={home.address}
      parentHref={getQuotesHref(home.id)}
      footer={<PaidActionBar action={action} label={t('form.submit')} onPress={submitPlan} />}
    >
      <Card className="gap-3 pb-1">
        <SectionHeading title={t('form.worksTitle')} />
        <WorksField control={control} onSelectPreset={applyPreset} />
      </Card>
      <Card className="pb-3">
        <SectionHeading title={t('form.spacesTitle')} className="mb-3" />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <StepperField
              control={control}
              name="rooms"
              label={t('form.rooms')}
              min={0}
              max={MAX_ROOMS}
            />
          </View>
          <View className="flex-1">
            <StepperField
              control={control}
              name="bathrooms"
              label={t('form.bathrooms')}
              min={0}
              max={MAX_BATHROOMS}
            />
          </View>
        </View>
        <ChoiceField
          control={control}
          name="includesKitchen"
          label={t('form.kitchen')}
          options={[
            { value: true, label: t('form.kitchenIncluded') },
            { value: false, label: t('form.kitchenExcluded') },
          ]}
        />
        <NumberField
          control={control}
          name="areaM2"
          kind="amount"
          unit="m²"
          label={t('form.area')}
          hint={t('form.areaHint')}
        />
      </Card>
      <Card className="gap-1 pb-1">
        <SectionHeading title={t('form.finishTitle')} />
        <FinishField control={control} />
      </Card>
      <Notice message={t('form.source')} />
      {discardSheet}
    </Page>
  );
}
