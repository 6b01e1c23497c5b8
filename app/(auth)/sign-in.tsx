import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IdentifierScreen } from '@/features/auth';

export default function SignInRoute(): ReactElement {
  const { method } = useLocalSearchParams<{ method?: string }>();
  return <IdentifierScreen method={method === 'phone' ? 'phone' : 'email'} />;
}
