import omit from 'lodash/omit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CityResponse } from '@/api';
import { useCurrentCity } from '@/features/searchFilters';
import { BottomSheet, Chip, OptionRow, RowGroup } from '@/ui';

import { FILTER_NAMES_BY_QUESTION } from './questions';
import { useMarketParams } from './useMarketParams';

/** Renders nothing while the server has a single city. */
export function CityPill(): ReactElement | null {
  const { t, i18n } = useTranslation('market');
  const { city: currentCity, cities } = useCurrentCity();
  const { filters, setFilters } = useMarketParams();
  const [isOpen, setIsOpen] = useState(false);

  function getCityName({ name, localName }: CityResponse): string {
    return i18n.language === 'it' ? localName : name;
  }

  function changeCity(cityId: string): void {
    setIsOpen(false);
    if (cityId === currentCity?.id) return;
    setFilters({ ...omit(filters, FILTER_NAMES_BY_QUESTION.location), cityId });
  }

  if (!currentCity || cities.length < 2) return null;
  return (
    <>
      <Chip
        icon="business-outline"
        label={getCityName(currentCity)}
        aria-label={t('city.change', { city: getCityName(currentCity) })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={t('city.title')} onClose={() => setIsOpen(false)}>
        <RowGroup variant="plain">
          {cities.map((city) => (
            <OptionRow
              key={city.id}
              label={getCityName(city)}
              selected={city === currentCity}
              onPress={() => changeCity(city.id)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
