import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IdentityDocumentType } from '@/api';
import { ConfirmSheet, StepBar } from '@/ui';

import { CapturePage } from './CapturePage';
import { DocumentPage } from './DocumentPage';
import { CAPTURE_STEPS, type Photos } from './documents';
import { ReviewPage } from './ReviewPage';

interface CaptureFlowProps {
  requestedListingId: string | undefined;
  onCancel: () => void;
}

/** The document choice, one step per photo, then the review. Photos stay in memory. */
export function CaptureFlow({ requestedListingId, onCancel }: CaptureFlowProps): ReactElement {
  const { t } = useTranslation('passport');
  const [documentType, setDocumentType] = useState<IdentityDocumentType | null>(null);
  const [photos, setPhotos] = useState<Photos>({});
  const [stepIndex, setStepIndex] = useState(0);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  function discardDocument(): void {
    setIsDiscardSheetOpen(false);
    setPhotos({});
    setDocumentType(null);
  }

  // The header's and the system's back actions return to the previous step.
  usePreventRemove(true, () => {
    if (!documentType) onCancel();
    else if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else if (Object.values(photos).some(Boolean)) setIsDiscardSheetOpen(true);
    else discardDocument();
  });

  if (!documentType) return <DocumentPage onSelect={setDocumentType} />;

  const steps = CAPTURE_STEPS[documentType];
  const step = steps[stepIndex];
  const labels = [...steps.map(({ subject }) => t(`subjects.${subject}.label`)), t('review.label')];
  const progress = (
    <StepBar stepCount={labels.length} completedCount={stepIndex + 1} labels={labels} />
  );

  function openNextIncompleteStep(): void {
    const missingIndex = steps.findIndex(({ kind }) => !photos[kind]);
    setStepIndex(missingIndex === -1 ? steps.length : missingIndex);
  }

  if (!step) {
    return (
      <ReviewPage
        documentType={documentType}
        photos={photos}
        requestedListingId={requestedListingId}
        progress={progress}
        onSelectStep={setStepIndex}
      />
    );
  }
  return (
    <>
      <CapturePage
        key={step.kind}
        subject={step.subject}
        photo={photos[step.kind]}
        progress={progress}
        onPick={(photo) => setPhotos({ ...photos, [step.kind]: photo })}
        onConfirm={openNextIncompleteStep}
      />
      <ConfirmSheet
        destructive
        visible={isDiscardSheetOpen}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={discardDocument}
        onCancel={() => setIsDiscardSheetOpen(false)}
      />
    </>
  );
}
