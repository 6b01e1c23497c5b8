import union from 'lodash/union';
import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchFilters } from '@/api';
import { Chip, Notice, SearchField } from '@/ui';

import { findZones } from './findZones';
import { useCityZones } from './useCurrentCity';
import { useFilterSummary } from './useFilterSummary';
import { ZoneResults } from './ZoneResults';

export type LocationFilters = Pick<SearchFilters, 'zoneIds' | 'street' | 'drawnArea' | 'viewport'>;

interface LocationPickerProps {
  value: LocationFilters;
  onChange: (value: LocationFilters) => void;
}

/** Adds zones by name, and shows each part of `value` as a chip that removes it. */
export function LocationPicker({ value, onChange }: LocationPickerProps): ReactElement {
  const { t } = useTranslation('market');
  const summarizeFilters = useFilterSummary();
  const zones = useCityZones();
  const [query, setQuery] = useState('');
  const matchingZones = findZones(zones, query);
  const zoneIds = value.zoneIds ?? [];

  const chips = [
    ...zoneIds.map((zoneId) => ({
      key: zoneId,
      label: summarizeFilters({ zoneIds: [zoneId] }),
      removal: { zoneIds: without(zoneIds, zoneId) },
    })),
    ...(['street', 'drawnArea', 'viewport'] as const)
      .filter((name) => value[name])
      .map((name) => ({
        key: name,
        label: summarizeFilters({ [name]: value[name] }),
        removal: { [name]: null },
      })),
  ];

  function addZone(zoneId: string): void {
    setQuery('');
    onChange({ ...value, zoneIds: union(zoneIds, [zoneId]) });
  }

  return (
    <View className="gap-3">
      <SearchField placeholder={t('zones.add')} value={query} onChangeText={setQuery} />
      <ZoneResults variant="plain" zones={matchingZones} onSelect={addZone} />
      {query.trim() !== '' && matchingZones.length === 0 && (
        <Notice message={t(zones.length > 0 ? 'zones.noMatch' : 'zones.notLoaded')} />
      )}
      {chips.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chips.map(({ key, label, removal }) => (
            <Chip
              key={key}
              selected
              label={label}
              aria-label={t('filters.remove', { label })}
              trailingIcon="close"
              onPress={() => onChange({ ...value, ...removal })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
