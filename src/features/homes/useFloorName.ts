import { useTranslation } from 'react-i18next';

export function useFloorName(): (floor: number) => string {
  const { t } = useTranslation('homes');
  return (floor) => {
    if (floor < 0) return t('floor.basement');
    return floor === 0 ? t('floor.ground') : t('floor.numbered', { count: floor, ordinal: true });
  };
}
