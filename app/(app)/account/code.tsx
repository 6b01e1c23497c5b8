import type { ReactElement } from 'react';

import { CodeRoute } from '@/features/auth';

export default function AddIdentifierCodeRoute(): ReactElement {
  return <CodeRoute purpose="addIdentifier" />;
}
