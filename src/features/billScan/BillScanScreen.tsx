import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillReadingResponse } from '@/api';
import { getUtilitiesHref } from '@/features/bills';
import type { Home } from '@/features/homes';
import { JobPage } from '@/features/jobs';

import { useBillPhotoUri } from './billPhotos';
import { ConfirmationScreen } from './ConfirmationScreen';
import { ScanProgress } from './ScanProgress';
import { useBillScan } from './useBillScan';

export function BillScanScreen({ home, jobId }: { home: Home; jobId: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const photoUri = useBillPhotoUri(jobId);
  const { scanAction, manualAction } = useBillScan(home.id, router.replace);

  return (
    <>
      <JobPage
        keepsResultListed
        jobId={jobId}
        title={t('kind.bill.running')}
        subtitle={home.address}
        parentHref={getUtilitiesHref(home.id)}
        renderProgress={(job) => <ScanProgress job={job} photoUri={photoUri} />}
        onRetry={scanAction.open}
        alternative={manualAction}
      >
        {({ result }) => (
          <ConfirmationScreen
            home={home}
            jobId={jobId}
            reading={result as BillReadingResponse}
            photoUri={photoUri}
          />
        )}
      </JobPage>
      {scanAction.sheet}
    </>
  );
}
