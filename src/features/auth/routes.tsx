import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen } from './CodeScreen';
import { IdentifierScreen } from './IdentifierScreen';
import { PURPOSE_PATHS, type CodePurpose } from './purpose';

export function IdentifierRoute({ purpose }: { purpose: CodePurpose }): ReactElement {
  const { method } = useLocalSearchParams<{ method?: string }>();
  return <IdentifierScreen purpose={purpose} method={method === 'phone' ? 'phone' : 'email'} />;
}

export function CodeRoute({ purpose }: { purpose: CodePurpose }): ReactElement {
  const { method, identifier } = useLocalSearchParams<{ method?: string; identifier?: string }>();
  if (!identifier || (method !== 'email' && method !== 'phone'))
    return <Redirect href={PURPOSE_PATHS[purpose].parent} />;
  return <CodeScreen purpose={purpose} method={method} identifier={identifier} />;
}
