import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen } from '@/features/auth';

export default function CodeRoute(): ReactElement {
  const { method, identifier } = useLocalSearchParams<{ method?: string; identifier?: string }>();
  if (!identifier || (method !== 'email' && method !== 'phone'))
    return <Redirect href="/welcome" />;
  return <CodeScreen method={method} identifier={identifier} />;
}
