import type { Href } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillCategory } from '@/api';
import { getNewBillHref } from '@/features/bills';
import { getJobHref, usePaidAction, type PaidAction } from '@/features/jobs';
import type { FileContent } from '@/platform';
import type { Action } from '@/ui';

import { BillFilePicker } from './BillFilePicker';
import { useBillPhotoStore } from './billPhotos';
import { useBillFile } from './useBillFile';

interface BillScan {
  scanAction: PaidAction;
  manualAction: Action;
}

/** `navigate` opens the started job, or the manual form with `category` preselected. */
export function useBillScan(
  homeId: string,
  navigate: (href: Href) => void,
  category?: BillCategory,
): BillScan {
  const { t } = useTranslation('billScan');
  const { savePhoto } = useBillPhotoStore();
  // Owned here, because the sheet unmounts its picker while offline or closed.
  const billFile = useBillFile();
  const pickedFileRef = useRef<FileContent>(null);
  const manualAction = {
    label: t('addManuallyFree'),
    onPress: () => navigate(getNewBillHref(homeId, category)),
  };

  const scanAction = usePaidAction({
    kind: 'bill',
    homeId,
    alternative: manualAction,
    renderInputPicker: (startJob) => (
      <BillFilePicker
        billFile={billFile}
        onPick={(file) => {
          pickedFileRef.current = file;
          void startJob({ file });
        }}
      />
    ),
    async onStarted(job) {
      const file = pickedFileRef.current;
      if (file?.mimeType.startsWith('image/')) await savePhoto(job.id, file);
      billFile.clearPages();
      navigate(getJobHref(job));
    },
  });

  return { scanAction, manualAction };
}
