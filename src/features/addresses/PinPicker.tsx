import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListCitiesQuery } from '@/api';
import { usePreferences } from '@/store';
import { Chip, ErrorView, IconButton, Text } from '@/ui';

import type { PickedAddress } from './pickedAddress';
import { PinMap } from './PinMap';

interface PinPickerProps {
  unmatchedText?: string;
  onPick: (address: PickedAddress) => void;
  onClose: () => void;
}

export function PinPicker({ unmatchedText, onPick, onClose }: PinPickerProps): ReactElement {
  const { t } = useTranslation(['addresses', 'common']);
  const { top } = useSafeAreaInsets();
  const { data, isFetching, refetch } = useListCitiesQuery();
  const [cityId, setCityId] = useState(usePreferences().cityId);
  const cities = data?.items ?? [];
  const city = cities.find(({ id }) => id === cityId) ?? cities[0];

  return (
    <View className="flex-1 bg-page">
      {city ? (
        <PinMap key={city.id} city={city} unmatchedText={unmatchedText} onPick={onPick} />
      ) : (
        <View className="flex-1 justify-center">
          {isFetching ? (
            <ActivityIndicator aria-label={t('common:loading')} />
          ) : (
            <ErrorView message={t('pin.loadFailed')} onRetry={() => void refetch()} />
          )}
        </View>
      )}
      <View className="absolute inset-x-4 mt-3 gap-2" style={{ top }} pointerEvents="box-none">
        <View className="flex-row items-center gap-2">
          <IconButton variant="card" icon="close" label={t('common:close')} onPress={onClose} />
          <View className="min-h-10 flex-1 justify-center rounded-full border border-border bg-card px-4 py-1">
            <Text role="heading" variant="label" weight="semibold" className="text-center">
              {t('pin.instruction')}
            </Text>
          </View>
        </View>
        {cities.length > 1 && (
          <View role="radiogroup" className="flex-row flex-wrap gap-2 self-start">
            {cities.map(({ id, localName }) => (
              <Chip
                key={id}
                role="radio"
                label={localName}
                selected={id === city?.id}
                onPress={() => setCityId(id)}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
