import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingStatus } from '@/api';
import { Badge, type IconName, type Tone } from '@/ui';

export const STATUS_STYLES: Record<ListingStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  active: { tone: 'success', icon: 'radio-button-on' },
  held: { tone: 'warning', icon: 'hourglass-outline' },
  removed: { tone: 'danger', icon: 'eye-off' },
  paused: { tone: 'warning', icon: 'pause' },
  under_offer: { tone: 'warning', icon: 'ribbon-outline' },
  sold: { tone: 'accent', icon: 'key' },
  withdrawn: { tone: 'neutral', icon: 'close' },
};

export function StatusBadge({ status }: { status: ListingStatus }): ReactElement {
  const { t } = useTranslation('selling');
  return <Badge label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}
