import type { ReactElement } from 'react';

import { IdentifierRoute } from '@/features/auth';

export default function SignInRoute(): ReactElement {
  return <IdentifierRoute purpose="signIn" />;
}
