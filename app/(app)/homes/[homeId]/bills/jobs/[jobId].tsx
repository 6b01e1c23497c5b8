import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BillScanScreen } from '@/features/billScan';
import { HomeRoute } from '@/features/homes';

export default function BillScanPage(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return (
    <HomeRoute>{(home) => <BillScanScreen key={jobId} home={home} jobId={jobId} />}</HomeRoute>
  );
}
