import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CaseScreen } from '@/features/moderation';

export default function CasePage(): ReactElement {
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  return <CaseScreen key={caseId} caseId={caseId} />;
}
