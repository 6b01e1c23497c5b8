import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';

import type { Home } from './home';

/** Returns a line such as `Pigneto · 80 m² · 3 rooms`, without its unknown parts. */
export function useHomeSummary({ zone, areaM2, rooms }: Home, { withRooms = true } = {}): string {
  const { t } = useTranslation('homes');
  const { formatArea } = useFormatter();
  const roomCount = withRooms && rooms !== null && t('roomCount', { count: rooms });
  return [zone?.name, formatArea(areaM2), roomCount].filter(Boolean).join(' · ');
}
