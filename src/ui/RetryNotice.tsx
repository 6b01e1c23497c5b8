import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

interface RetryNoticeProps extends Omit<ComponentProps<typeof Notice>, 'action'> {
  onRetry: () => unknown;
}

/** Reports a failure beside content that remains usable. `ErrorView` replaces the content. */
export function RetryNotice({
  tone = 'warning',
  onRetry,
  ...noticeProps
}: RetryNoticeProps): ReactElement {
  const { t } = useTranslation();
  return <Notice {...noticeProps} tone={tone} action={{ label: t('retry'), onPress: onRetry }} />;
}
