import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoverImage, CoverPrompt, useHomeSummary, type Home } from '@/features/homes';
import { getYearChangeRatio } from '@/features/portfolio';
import { useFormatter } from '@/format';
import { useImageUri } from '@/offline';
import { Badge, Text, Touchable } from '@/ui';

import { AddCoverSheet } from './AddCoverSheet';
import { YearChangeBadge } from './YearChangeBadge';

const MIN_HEIGHT = 176;
/** 60% black gives white text a contrast of 5.7 over a white photo. */
const SCRIM_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0.82)'] as const;

interface HomeCardProps {
  home: Home;
  width: number;
  isSelected: boolean;
  /** Reserves room for the outline that marks the selected card. */
  isSelectable: boolean;
  onPress: () => void;
}

export function HomeCard({
  home,
  width,
  isSelected,
  isSelectable,
  onPress,
}: HomeCardProps): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEuros } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const summary = useHomeSummary(home, { withRooms: false });
  const coverUri = useImageUri(home.coverThumbnailUrl);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasPhoto = home.coverPhotoUrl !== null;
  const value = formatEuros(home.valuation?.value);
  const outlineClass = `rounded-[24px] border-2 p-0.5 ${isSelected ? 'border-accent-graphic' : 'border-page'}`;

  return (
    <View className={isSelectable ? outlineClass : ''} style={{ width }}>
      <Touchable
        feedback="card"
        aria-label={[home.address, summary, value].join(', ')}
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        className="grow justify-end overflow-hidden rounded-card"
        style={{ minHeight: MIN_HEIGHT * Math.max(1, fontScale) }}
      >
        <CoverImage seed={home.id} uri={coverUri} hasPhoto={hasPhoto} />
        <View className="px-3.5 pb-3 pt-12">
          <LinearGradient
            colors={SCRIM_COLORS}
            locations={[0, 0.4, 1]}
            style={StyleSheet.absoluteFill}
          />
          <Text weight="semibold" color="white" numberOfLines={2}>
            {home.address}
          </Text>
          <View className="flex-row items-baseline gap-2">
            <Text variant="footnote" color="white" numberOfLines={1} className="flex-1">
              {summary}
            </Text>
            <Text variant="heading" weight="bold" color="white">
              {value}
            </Text>
          </View>
        </View>
      </Touchable>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 top-0.5 flex-row flex-wrap justify-between gap-x-1"
      >
        <View pointerEvents="none" className="pt-2.5">
          {home.isWaiting ? (
            <Badge label={t('list.waiting')} tone="warning" icon="time" />
          ) : (
            <YearChangeBadge ratio={getYearChangeRatio(home)} />
          )}
        </View>
        {!hasPhoto && (
          <Touchable
            aria-label={t('cover.add')}
            onPress={() => setIsSheetVisible(true)}
            className="py-2.5"
          >
            <CoverPrompt label={t('cover.add')} />
          </Touchable>
        )}
      </View>
      <AddCoverSheet
        home={home}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
