import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getHomeHref } from '@/features/homes';
import { useIsOnline, useOnlineAction } from '@/offline';
import {
  ActionBar,
  Button,
  Page,
  SectionHeading,
  StepBar,
  useDiscardGuard,
  useGoBack,
  useShowToast,
  useSystemBack,
} from '@/ui';

import { getOwnListingHref } from '../hrefs';
import type { OwnListingProps } from '../OwnListingCard';
import { useListingActions } from '../useListingActions';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PreviewStep } from './PreviewStep';
import { PriceStep } from './PriceStep';
import type { ListingFields, ListingValues } from './schema';
import { listMissingFields, STEP_FIELDS, STEPS, type Step } from './steps';
import { TextStep } from './TextStep';
import { useListingForm } from './useListingForm';
import { useTextDraft } from './useTextDraft';
import { useUploads } from './useUploads';

/** A draft goes through the steps in order. After its preview, each step returns to the preview. */
export function Editor({ home, listing }: OwnListingProps): ReactElement {
  const { t } = useTranslation('selling');
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const goBack = useGoBack(getHomeHref(home.id));
  const { publishListing } = useListingActions();
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  const { form, saveFields } = useListingForm({ home, listing });
  const uploads = useUploads(listing.id);
  const textDraft = useTextDraft(home.id);
  const isDraft = listing.status === 'draft';
  const firstStep = isDraft ? 'photos' : 'preview';
  const [step, setStep] = useState<Step>(textDraft.jobId ? 'text' : firstStep);
  const [isReviewing, setIsReviewing] = useState(!isDraft);
  const {
    control,
    formState: { isDirty },
  } = form;
  const hasUploads = uploads.items.length > 0;
  const { sheet: discardSheet, allowLeave } = useDiscardGuard(isDirty || hasUploads);
  const stepIndex = STEPS.indexOf(step);
  const previousStep = isReviewing ? undefined : STEPS[stepIndex - 1];
  const nextStep = isReviewing ? 'preview' : (STEPS[stepIndex + 1] ?? 'preview');
  useSystemBack(previousStep !== undefined, () => {
    if (previousStep && !isRunning) setStep(previousStep);
  });

  function showInvalidStep(errors: FieldErrors<ListingValues>): void {
    setStep(STEPS.find((other) => STEP_FIELDS[other].some((name) => errors[name])) ?? step);
  }

  /** Opens `checkedStep` with its errors if a required field is missing. */
  function validateStep(checkedStep: Step, fields: ListingFields): boolean {
    const missingFields = listMissingFields(checkedStep, fields);
    missingFields.forEach((name, index) =>
      form.setError(name, { message: t(`required.${name}`) }, { shouldFocus: index === 0 }),
    );
    if (missingFields.length > 0) setStep(checkedStep);
    return missingFields.length === 0;
  }

  async function completeStep(fields: ListingFields): Promise<void> {
    if (!validateStep(step, fields)) return;
    // The preview shows the server's copy; the other steps also work offline.
    if (!isOnline && (nextStep !== 'preview' || !isDirty)) {
      setStep(nextStep);
      return;
    }
    await runAction(async () => {
      await saveFields(fields);
      textDraft.acknowledgeHandledJobs();
      setIsReviewing(nextStep === 'preview');
      setStep(nextStep);
    });
  }

  async function publishDraft(fields: ListingFields): Promise<void> {
    if (!STEPS.every((checkedStep) => validateStep(checkedStep, fields))) return;
    if (hasUploads) {
      setStep('photos');
      showToast({ tone: 'warning', message: t('photos.unfinished') });
      return;
    }
    await runAction(async () => {
      const { status } = await publishListing(listing.id);
      showToast({ message: t(status === 'held' ? 'editor.sentForReview' : 'editor.published') });
      router.dismissTo(getOwnListingHref(home.id));
    });
  }

  function saveAndExit(fields: ListingFields): Promise<void> {
    return runAction(async () => {
      await saveFields(fields);
      textDraft.acknowledgeHandledJobs();
      showToast({ message: t('editor.draftSaved') });
      if (!hasUploads) allowLeave();
      goBack();
    });
  }

  function renderFooter(): ReactElement {
    const caption = isOnline ? undefined : t('offline');
    if (step !== 'preview') {
      return (
        <ActionBar caption={caption}>
          {previousStep && (
            <Button
              variant="secondary"
              label={t('editor.previous')}
              disabled={isRunning}
              onPress={() => setStep(previousStep)}
            />
          )}
          <Button
            className="flex-1"
            label={t(isReviewing ? 'editor.save' : 'editor.next')}
            loading={isRunning}
            onPress={form.handleSubmit(completeStep, showInvalidStep)}
          />
        </ActionBar>
      );
    }
    return isDraft ? (
      <ActionBar caption={caption ?? t('editor.publishCaption')}>
        <Button
          className="flex-1"
          icon="megaphone"
          label={t('editor.publish')}
          loading={isRunning}
          onPress={form.handleSubmit(publishDraft, showInvalidStep)}
        />
      </ActionBar>
    ) : (
      <ActionBar caption={t('editor.saved')}>
        <Button className="flex-1" label={t('editor.done')} onPress={goBack} />
      </ActionBar>
    );
  }

  return (
    // `key` starts each step at the top of the page.
    <Page
      key={step}
      title={t(isDraft ? 'editor.newTitle' : 'manage.edit')}
      subtitle={home.address}
      parentHref={getHomeHref(home.id)}
      trailing={
        isDraft && (
          <Button
            variant="tinted"
            size="small"
            label={t('editor.saveDraft')}
            disabled={isRunning}
            onPress={form.handleSubmit(saveAndExit, showInvalidStep)}
          />
        )
      }
      pinned={
        isDraft && (
          <StepBar
            stepCount={STEPS.length}
            completedCount={stepIndex + 1}
            labels={STEPS.map((name) => t(`steps.${name}.label`))}
          />
        )
      }
      footer={renderFooter()}
    >
      <SectionHeading
        title={t(`steps.${step}.title`)}
        subtitle={t(`steps.${step}.subtitle`)}
        className="pt-1"
      />
      {step === 'photos' && <PhotosStep listing={listing} uploads={uploads} />}
      {step === 'text' && <TextStep home={home} control={control} textDraft={textDraft} />}
      {step === 'price' && <PriceStep home={home} control={control} />}
      {step === 'details' && <DetailsStep home={home} control={control} />}
      {step === 'preview' && <PreviewStep home={home} listing={listing} onOpenStep={setStep} />}
      {discardSheet}
    </Page>
  );
}
