import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcknowledgeAiJobMutation, type BillReadingResponse } from '@/api';
import {
  BillForm,
  getBillHref,
  useBillActions,
  useBills,
  type BillFields,
  type InitialBill,
} from '@/features/bills';
import type { Home } from '@/features/homes';
import { Notice } from '@/ui';

import { useBillPhotoStore } from './billPhotos';
import { SourceNote } from './SourceNote';

function buildInitialBill(reading: BillReadingResponse): InitialBill {
  const unit = reading.unit?.value ?? null;
  return {
    category: reading.category?.value ?? null,
    amount: reading.amount.value,
    isCreditNote: reading.isCreditNote,
    periodStart: reading.period?.value.start ?? null,
    periodEnd: reading.period?.value.end ?? null,
    consumption: reading.consumption?.value ?? null,
    // Trends compare bills of one unit, and the form writes cubic metres as m³.
    unit: unit === 'mc' ? 'm³' : unit,
  };
}

interface ConfirmationScreenProps {
  home: Home;
  /** Also the id of the saved bill, so that one reading never becomes two bills. */
  jobId: string;
  reading: BillReadingResponse;
  photoUri: string | null;
}

export function ConfirmationScreen({
  home,
  jobId,
  reading,
  photoUri,
}: ConfirmationScreenProps): ReactElement {
  const { t } = useTranslation('billScan');
  const { records: bills } = useBills(home.id);
  const { create } = useBillActions(home.id);
  const { removePhoto } = useBillPhotoStore();
  const [acknowledgeJob] = useAcknowledgeAiJobMutation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // A bill that was saved offline leaves its job unacknowledged.
  const wasSavedEarlier = !hasSubmitted && bills?.some(({ id }) => id === jobId);

  useEffect(() => {
    if (wasSavedEarlier) void acknowledgeJob({ jobId });
  }, [acknowledgeJob, jobId, wasSavedEarlier]);

  async function saveBill(fields: BillFields): Promise<void> {
    setHasSubmitted(true);
    await create({ id: jobId, method: 'scan', ...fields });
    void acknowledgeJob({ jobId });
    void removePhoto(jobId);
  }

  if (wasSavedEarlier) return <Redirect href={getBillHref(home.id, jobId)} />;
  return (
    <BillForm
      title={t('confirm.title')}
      home={home}
      billId={jobId}
      initialBill={buildInitialBill(reading)}
      header={
        <>
          <Notice tone="accent" icon="sparkles" message={t('confirm.message')} />
          {reading.isCreditNote && <Notice tone="warning" message={t('confirm.creditNote')} />}
        </>
      }
      renderFieldNote={(name, isEmpty) => (
        <SourceNote
          name={name}
          source={reading[name]?.source}
          photoUri={photoUri}
          isEmpty={isEmpty}
        />
      )}
      onSave={saveBill}
      renderActions={() => (
        <Notice
          icon="lock-closed-outline"
          message={t(photoUri ? 'confirm.photoPrivacy' : 'confirm.filePrivacy')}
        />
      )}
    />
  );
}
