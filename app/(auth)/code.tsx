import type { ReactElement } from 'react';

import { CodeRoute } from '@/features/auth';

export default function SignInCodeRoute(): ReactElement {
  return <CodeRoute purpose="signIn" />;
}
