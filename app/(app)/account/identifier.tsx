import type { ReactElement } from 'react';

import { IdentifierRoute } from '@/features/auth';

export default function AddIdentifierRoute(): ReactElement {
  return <IdentifierRoute purpose="addIdentifier" />;
}
