import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppraisalJobScreen } from '@/features/appraisal';
import { HomeRoute } from '@/features/homes';

export default function AppraisalJobPage(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return (
    <HomeRoute>{(home) => <AppraisalJobScreen key={jobId} home={home} jobId={jobId} />}</HomeRoute>
  );
}
