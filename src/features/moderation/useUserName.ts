import { useTranslation } from 'react-i18next';

import type { CaseUser } from '@/api';

const SHORT_ID_LENGTH = 6;

/** Returns a function that names any user; null is a deleted account. */
export function useUserName(): (user: CaseUser | null) => string {
  const { t } = useTranslation('moderation');
  return (user) => {
    if (!user) return t('user.deleted');
    return user.displayName ?? t('user.unnamed', { id: user.id.slice(0, SHORT_ID_LENGTH) });
  };
}
