import round from 'lodash/round';
import { useTranslation } from 'react-i18next';

import type { CityResponse } from '@/api';
import { useFormatter } from '@/format';

interface ReportText {
  /** `240 m` or `1.3 km` */
  formatDistance: (metres: number) => string;
  getCityName: (city: CityResponse) => string;
}

export function useReportText(): ReportText {
  const { t, i18n } = useTranslation('neighbourhood');
  const { formatNumber } = useFormatter();

  function formatDistance(metres: number): string {
    const roundedMetres = Math.max(round(metres, -1), 10);
    return roundedMetres < 1000
      ? t('distance.metres', { value: formatNumber(roundedMetres) })
      : t('distance.kilometres', { value: formatNumber(round(metres / 1000, 1)) });
  }

  return {
    formatDistance,
    getCityName: (city) => (i18n.language === 'it' ? city.localName : city.name),
  };
}
